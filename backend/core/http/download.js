/** Answers with a file to save. Anything but plain letters and digits in its name becomes a hyphen. */
export const sendDownload = (reply, { name, type, content }) =>
  reply
    .type(type)
    .header('content-disposition', `attachment; filename="${name.replace(/[^\w.]+/g, '-')}"`)
    .send(content);
