import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { accountByEmail } from '../crud/accounts.js';
import { resetPassword } from '../crud/passwords.js';
import { startPasswordSession } from '../crud/sessions.js';
import { apiClient, assertRefusal, createCompany, PASSWORD, uniqueEmail } from './support/company.js';
import { startServer, useServer } from './support/server.js';
import { startSmtpServer } from './support/smtp.js';

const NEW_PASSWORD = 'gondola-frog-switch-12';

const smtp = await startSmtpServer();
const server = useServer({ env: { ...smtp.env, PUBLIC_URL: 'https://yard.example.com' } });
after(smtp.close);

const post = (path, body, on = server) => apiClient(on.url).request('POST', `/auth/${path}`, body);
const signIn = (email, password) => post('sign-in', { email, password });

async function mailedToken(email, nth) {
  await post('forgot-password', { email });
  const { text } = await smtp.messageTo(email, nth);
  return /https:\/\/yard\.example\.com\/app\/reset-password\?token=(\S+)/.exec(text)[1];
}

async function assertSignedOut({ token, refreshToken }) {
  assertRefusal(await apiClient(server.url, token).request('GET', '/yards'), 401, 'unauthenticated');
  assertRefusal(await post('refresh', { refreshToken }), 401, 'unauthenticated');
}

test('an invitation is e-mailed once, with the link that the Admin sees', async () => {
  const { admin } = await createCompany(server, { name: 'Aciérie\r\nBcc: other@example.com' });
  const invite = (email) => admin.post('/users/invite', { email, role: 'crew' }, { 'idempotency-key': email });
  const [email, later] = [uniqueEmail(), uniqueEmail()];
  const { inviteUrl, isMailed } = await invite(email);
  await invite(email);
  await invite(later);
  await smtp.messageTo(later);

  const message = await smtp.messageTo(email);
  assert.ok(isMailed && message.text.includes(inviteUrl));
  assert.match(message.subject, /Aciérie/);
  assert.deepEqual([message.recipients, smtp.messagesTo(email).length], [[email], 1]);
});

test('changing a password needs the old one, and ends the other sign-ins', async () => {
  const { admin } = await createCompany(server);
  const other = (await signIn(admin.email, PASSWORD)).body;
  const change = (currentPassword, password) =>
    admin.request('POST', '/auth/change-password', { currentPassword, password });
  assertRefusal(await change('wrong', NEW_PASSWORD), 422, 'invalid', 'currentPassword');
  assertRefusal(await change(PASSWORD, 'short'), 422, 'invalid', 'password');
  assert.equal((await change(PASSWORD, NEW_PASSWORD)).status, 200);

  await admin.get('/yards');
  await assertSignedOut({ ...other, token: other.accessToken });
  assert.deepEqual(
    [(await signIn(admin.email, PASSWORD)).status, (await signIn(admin.email, NEW_PASSWORD)).status],
    [401, 200],
  );
});

test('a reset link works once, and ends every sign-in and every other link', async () => {
  const { admin } = await createCompany(server);
  const [first, second] = [await mailedToken(admin.email, 1), await mailedToken(admin.email, 2)];
  await admin.get('/yards');
  const reset = (token) => post('reset-password', { token, password: NEW_PASSWORD });
  assert.deepEqual((await Promise.all([reset(second), reset(second)])).map(({ status }) => status).sort(), [200, 422]);
  assertRefusal(await reset(first), 422, 'invalid');
  await assertSignedOut(admin);
  assert.equal((await signIn(admin.email, NEW_PASSWORD)).status, 200);
});

test('an old link is refused', async () => {
  const { admin } = await createCompany(server);
  const token = await mailedToken(admin.email);
  await server.app.db.updateTable('oneTimeTokens').set({ expiresAt: new Date().toISOString() }).execute();
  assertRefusal(await post('reset-password', { token, password: NEW_PASSWORD }), 422, 'invalid');
});

test('asking for a link tells nothing about the address, and is limited', async (t) => {
  const limited = await startServer({ env: { ...smtp.env, RATE_LIMITS: 'on' } });
  t.after(limited.stop);
  const [known, unknown] = [(await createCompany(limited)).admin.email, uniqueEmail()];
  for (const expected of [200, 200, 200, 429]) {
    for (const email of [unknown, known])
      assert.equal((await post('forgot-password', { email }, limited)).status, expected);
  }
  await smtp.messageTo(known, 3);
  assert.deepEqual(smtp.messagesTo(unknown), []);
});

test('without SMTP the reply says whom to ask', async (t) => {
  const mute = await startServer();
  t.after(mute.stop);
  const reply = await post('forgot-password', { email: uniqueEmail() }, mute);
  assert.match(assertRefusal(reply, 422, 'invalid').message, /whoever runs/);
});

test("the operator's reset also stops a sign-in whose old password had just been checked", async () => {
  const { admin } = await createCompany(server);
  const { db } = server.app;
  const checked = await accountByEmail(db, admin.email);
  await resetPassword(db, { email: admin.email, password: NEW_PASSWORD });
  await assert.rejects(startPasswordSession(db, checked), { code: 'unauthenticated' });
  await assertSignedOut(admin);
  assert.equal((await signIn(admin.email, NEW_PASSWORD)).status, 200);
  await assert.rejects(resetPassword(db, { email: uniqueEmail(), password: NEW_PASSWORD }), /No account/);
});

test('reactivating someone does not bring their old sign-ins back', async () => {
  const { admin, addUser } = await createCompany(server);
  const crew = await addUser('crew');
  for (const active of [false, true]) await admin.patch(`/users/${crew.user.id}`, { active });
  await assertSignedOut(crew);
  assert.equal((await signIn(crew.email, PASSWORD)).status, 200);
});
