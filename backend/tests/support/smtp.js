import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * A real SMTP server on a free loopback port. Give `env` to the server under test.
 * `messages` holds what arrived, as mailparser reads it, each with the envelope's `recipients`.
 */
export async function startSmtpServer() {
  const messages = [];
  const refusals = new Map();
  const arrivals = new EventEmitter();

  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, done) => done(refusals.get(address)),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((message) => {
        messages.push({ ...message, recipients: envelope.rcptTo.map(({ address }) => address) });
        done();
        arrivals.emit('message');
      }, done);
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const messagesTo = (address) => messages.filter(({ recipients }) => recipients.includes(address));

  return {
    env: { SMTP_URL: `smtp://127.0.0.1:${server.server.address().port}`, MAIL_FROM: 'yard@example.com' },
    messages,
    messagesTo,
    /** Waits for the nth message to an address. */
    async messageTo(address, nth = 1) {
      const signal = AbortSignal.timeout(20_000);
      while (messagesTo(address).length < nth) await once(arrivals, 'message', { signal });
      return messagesTo(address)[nth - 1];
    },
    refuse(address, { responseCode = 550, reason = 'No such mailbox' } = {}) {
      refusals.set(address, Object.assign(new Error(reason), { responseCode }));
    },
    accept: (address) => refusals.delete(address),
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
