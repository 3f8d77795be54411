import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiClient, assertRefusal, createCompany, PASSWORD, uniqueEmail } from './support/company.js';
import { startServer, useServer } from './support/server.js';

const server = useServer({ env: { PUBLIC_URL: 'https://yard.example.com' } });

test("a refresh token's parent still works, and an older one ends the sign-in", async () => {
  const { admin, anyone } = await createCompany(server);
  const refresh = ({ refreshToken }) => anyone.request('POST', '/auth/refresh', { refreshToken });
  await refresh(admin);
  const second = await refresh(admin);
  const third = await refresh(second.body);
  assert.deepEqual([second.status, third.status], [200, 200]);
  assertRefusal(await refresh(admin), 401, 'unauthenticated');
  assertRefusal(await refresh(third.body), 401, 'unauthenticated');
  assertRefusal(await apiClient(server.url, third.body.accessToken).request('GET', '/yards'), 401, 'unauthenticated');
});

test('the web app gets its refresh token only as a cookie that scripts cannot read', async () => {
  const { admin, anyone } = await createCompany(server);
  const signIn = { email: admin.email, password: PASSWORD };
  const { body, headers } = await anyone.request('POST', '/auth/sign-in', signIn, { 'x-client': 'web' });
  assert.equal(body.refreshToken, undefined);
  assert.match(headers.get('set-cookie'), /HttpOnly; Secure; SameSite=Strict/);
  const cookie = headers.get('set-cookie').split(';')[0];
  assertRefusal(await anyone.request('POST', '/auth/refresh', {}, { cookie }), 401, 'unauthenticated');
  assert.ok((await anyone.post('/auth/refresh', {}, { cookie, 'x-client': 'web' })).accessToken);
});

test('an invitation works once, is stored unreadably, and never takes over an account', async () => {
  const { admin, anyone } = await createCompany(server);
  const accept = (token, password) =>
    anyone.request('POST', '/auth/accept-invite', { token, name: 'Night Crew', password });
  const invitation = { email: uniqueEmail(), role: 'crew' };
  const { inviteToken, inviteUrl } = await admin.post('/users/invite', invitation, { 'idempotency-key': 'a' });
  assert.ok(inviteUrl.startsWith('https://yard.example.com/app/'));
  assert.equal((await admin.post('/users/invite', invitation, { 'idempotency-key': 'a' })).inviteToken, inviteToken);
  const stored = await server.app.db.selectFrom('writes').select('reply').execute();
  assert.ok(!JSON.stringify(stored).includes(inviteToken));
  assert.equal((await accept(inviteToken, PASSWORD)).body.user.role, 'crew');
  assertRefusal(await accept(inviteToken, PASSWORD), 422, 'invalid');

  const other = (await createCompany(server)).admin;
  const taking = await admin.post('/users/invite', { email: other.email, role: 'viewer' });
  assertRefusal(await accept(taking.inviteToken, 'a-password-of-my-own'), 422, 'invalid');
  const signedIn = await anyone.post('/auth/sign-in', { email: other.email, password: PASSWORD });
  assert.equal(signedIn.user.companyId, other.user.companyId);
});

test('a change of role or a deactivation holds at once, and the last Admin stays', async () => {
  const { admin, addUser } = await createCompany(server);
  const clerk = await addUser('clerk');
  await admin.patch(`/users/${clerk.user.id}`, { role: 'crew' });
  assertRefusal(await clerk.request('POST', '/customers', { name: 'Mill' }), 403, 'forbidden');
  await admin.patch(`/users/${clerk.user.id}`, { active: false });
  assertRefusal(await clerk.request('GET', '/yards'), 401, 'unauthenticated');
  assertRefusal(await admin.request('PATCH', `/users/${admin.user.id}`, { role: 'clerk' }), 422, 'invalid');
});

test('failed sign-ins are limited, also when they come all at once', async (t) => {
  const limited = await startServer({ env: { RATE_LIMITS: 'on' } });
  t.after(limited.stop);
  const { admin, anyone } = await createCompany(limited);
  const guess = () => anyone.request('POST', '/auth/sign-in', { email: admin.email, password: 'a wrong guess' });
  const statuses = (await Promise.all(Array.from({ length: 13 }, guess))).map(({ status }) => status);
  assert.deepEqual(statuses.sort(), [...Array(10).fill(401), ...Array(3).fill(429)]);
});
