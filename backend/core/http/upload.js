import { invalid, invalidFields, RuleError } from '../../../domain/errors.js';

/** Reads a route's multipart `form` and its one file. Gives `{fields, bytes, filename}`; `tooLarge` is a message. */
export async function receiveUpload(request, { maxBytes, tooLarge }) {
  let part, bytes;
  try {
    part = await request.file({ limits: { fileSize: maxBytes } });
    bytes = await part?.toBuffer();
  } catch (error) {
    // Any other fault is in the form itself, and is refused below.
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw new RuleError('too_large', tooLarge);
  }
  if (!bytes) throw invalid('Send a multipart form that ends with the file', 'file');
  if (part.file.truncated) throw new RuleError('too_large', tooLarge);

  const values = Object.entries(part.fields).map(([name, { value }]) => [name, value]);
  const parsed = request.routeOptions.config.form.safeParse(Object.fromEntries(values));
  if (!parsed.success) throw invalidFields(parsed.error.issues);
  return { fields: parsed.data, bytes, filename: part.filename };
}
