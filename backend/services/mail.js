import nodemailer from 'nodemailer';

const TIMEOUT_MS = 20_000;

/** Talks to the operator's SMTP server. Features queue their mail in the outbox instead of calling this. */
export function createMailTransport({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
    disableFileAccess: true,
    disableUrlAccess: true,
  });

  // An address given as an object is one mailbox; as a string, a comma in it would add recipients.
  const mailbox = (address) => address && { name: '', address };

  return {
    send: ({ to, replyTo, subject, text, attachments }) =>
      transport.sendMail({ from: mailFrom, to: mailbox(to), replyTo: mailbox(replyTo), subject, text, attachments }),
    close: () => transport.close(),
  };
}
