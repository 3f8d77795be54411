import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { at, newAccount } from './support/billing.js';
import { assertRefusal, createCompany, uniqueEmail } from './support/company.js';
import { startServer } from './support/server.js';
import { startSmtpServer } from './support/smtp.js';

const smtp = await startSmtpServer();
const server = await startServer({ env: smtp.env });
after(() => server.stop().then(smtp.close));
const company = await createCompany(server);
const { admin } = company;
const JANUARY = ['2026-01-01', '2026-01-31'];

async function billedAccount(owner = company) {
  const account = await newAccount(owner, { name: `Łódź Stal ${crypto.randomUUID()}` });
  await account.contract();
  await account.receive(1, at('2026-01-22'));
  return account;
}

async function settled(id) {
  for (let tries = 0; tries < 1000; tries++) {
    const invoice = await admin.get(`/invoices/${id}`);
    if (invoice.mail.state !== 'queued') return invoice;
    await setTimeout(20);
  }
  assert.fail('the e-mail stayed queued');
}

test('a final invoice is mailed once with its PDF, however often the request is repeated', async () => {
  const { id } = await (await billedAccount()).issue(JANUARY);
  const to = uniqueEmail();
  const send = () => admin.post(`/invoices/${id}/email`, { to }, { 'idempotency-key': id });
  await Promise.all([send(), send()]);
  const invoice = await settled(id);
  await send();
  assert.deepEqual([invoice.status, invoice.mail.state, Boolean(invoice.sentAt)], ['sent', 'sent', true]);

  const [message, ...repeats] = smtp.messagesTo(to);
  assert.deepEqual([repeats, message.replyTo.text], [[], admin.email]);
  assert.match(message.text, /Bill to: Łódź Stal/);
  assert.match(message.attachments[0].filename, /^INV-\d+\.pdf$/);
  assert.equal(message.attachments[0].content.toString('latin1', 0, 5), '%PDF-');
  assert.deepEqual(await server.app.db.selectFrom('outbox').selectAll().execute(), []);
});

test("the mail server's refusal shows on the invoice, which can then be sent again", async () => {
  const { id } = await (await billedAccount()).issue(JANUARY);
  const to = uniqueEmail();
  smtp.refuse(to);
  await admin.post(`/invoices/${id}/email`, { to });
  const failed = await settled(id);
  assert.deepEqual([failed.status, failed.sentAt, failed.mail.state], ['final', null, 'failed']);
  assert.match(failed.mail.error, /No such mailbox/);

  smtp.accept(to);
  await admin.post(`/invoices/${id}/email`, { to });
  assert.equal((await settled(id)).status, 'sent');
});

test('a mailed draft does not count as sent, and needs an address', async () => {
  const { id } = await (await billedAccount()).draft(JANUARY);
  assertRefusal(await admin.request('POST', `/invoices/${id}/email`, {}), 422, 'invalid', 'to');
  await admin.post(`/invoices/${id}/email`, { to: uniqueEmail() });
  assert.equal((await settled(id)).mail.state, 'sent');
  assert.equal((await admin.post(`/invoices/${id}/finalize`)).status, 'final');
});

test('after a stop, waiting mail is sent, and mail that was being sent is not repeated', async () => {
  const { db, secrets, outbox } = server.app;
  const [waiting, interrupted] = [uniqueEmail(), uniqueEmail()];
  const row = (to, queuedAt, claimedAt) => {
    const sealed = secrets.seal(JSON.stringify({ to, subject: 'Left behind', text: 'Hello' }));
    return { id: crypto.randomUUID(), kind: 'plain', sealed, queuedAt, claimedAt };
  };
  const rows = [row(interrupted, at('2026-01-01'), at('2026-01-01')), row(waiting, at('2026-01-02'), null)];
  await outbox.stop();
  await db.insertInto('outbox').values(rows).execute();
  outbox.start();
  await smtp.messageTo(waiting);
  assert.deepEqual(smtp.messagesTo(interrupted), []);
});

test('with no mail server, Email is refused and the invoice can be marked as sent', async (t) => {
  const plain = await startServer();
  t.after(() => plain.stop());
  const other = await createCompany(plain);
  const { id } = await (await billedAccount(other)).issue(JANUARY);
  assertRefusal(await other.admin.request('POST', `/invoices/${id}/email`, { to: uniqueEmail() }), 422, 'invalid');
  const { canEmail, mail } = await other.admin.get(`/invoices/${id}`);
  assert.deepEqual([canEmail, mail], [false, null]);
  assert.equal((await other.admin.post(`/invoices/${id}/mark-sent`)).status, 'sent');
});
