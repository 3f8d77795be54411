import assert from 'node:assert/strict';
import { createHash, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { randomToken } from '../core/secrets.js';
import { issueResetToken } from '../crud/passwords.js';
import { apiClient, assertRefusal, createCompany, PASSWORD, uniqueEmail } from './support/company.js';
import { startIdentityProvider } from './support/identityProvider.js';
import { startServer, useServer } from './support/server.js';

const server = useServer({ env: { SSO_ALLOW_LOOPBACK: 'on' } });

async function companyWithLogin(t) {
  const { admin, anyone, addUser } = await createCompany(server);
  const provider = await startIdentityProvider(await admin.get('/company-login'));
  t.after(provider.close);
  const loginName = randomUUID();
  const save = (more) => admin.request('PUT', '/company-login', { loginName, ...provider.settings, ...more });
  assert.equal((await save()).status, 200);

  async function visit(login, { as = anyone, path = '/auth/sso/start', device = 'web' } = {}) {
    const codeVerifier = randomToken();
    const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
    const { authorizationUrl } = await as.post(path, { loginName, device, codeChallenge });
    return { ...(await provider.logIn(authorizationUrl, login)), codeVerifier };
  }

  async function invite(login, claims) {
    const invited = await admin.post('/users/invite', { email: uniqueEmail(), role: 'crew' });
    provider.people.set(login, { email: invited.user.email.toUpperCase(), name: 'Day Crew', ...claims });
    return invited;
  }

  const signIn = async (login) => anyone.request('POST', '/auth/sso', await visit(login));
  return { admin, anyone, addUser, provider, loginName, save, visit, invite, signIn };
}

test('an invited person joins, and is known by subject from then on', async (t) => {
  const { admin, anyone, provider, invite, signIn } = await companyWithLogin(t);
  const { user, inviteToken } = await invite('day');
  const { body } = await signIn('day');
  assert.deepEqual([body.user.id, body.user.name, body.user.role], [user.id, 'Day Crew', 'crew']);
  assert.equal((await apiClient(server.url, body.accessToken).get('/yards')).items.length, 1);

  const late = await anyone.request('POST', '/auth/accept-invite', {
    token: inviteToken,
    name: 'X',
    password: PASSWORD,
  });
  assertRefusal(late, 422, 'invalid');
  provider.people.set('namesake', { email: user.email });
  assertRefusal(await signIn('namesake'), 422, 'invalid');

  provider.people.set('day', { email: 'renamed@example.com' });
  assert.equal((await signIn('day')).body.user.id, user.id);
  await admin.patch(`/users/${user.id}`, { active: false });
  assertRefusal(await signIn('day'), 401, 'unauthenticated');
});

test("one company's provider cannot claim another's Admin, nor its own", async (t) => {
  const other = await createCompany(server);
  const { admin, anyone, provider, signIn } = await companyWithLogin(t);
  const othersInvitation = await other.admin.post('/users/invite', { email: uniqueEmail(), role: 'admin' });
  for (const email of [other.admin.email, othersInvitation.user.email, admin.email]) {
    provider.people.set('claimant', { email, email_verified: true });
    assertRefusal(await signIn('claimant'), 422, 'invalid');
  }

  // Inviting that address gives a user of the inviting company, and leaves the real one alone.
  await admin.post('/users/invite', { email: other.admin.email, role: 'viewer' });
  provider.people.set('claimant', { email: other.admin.email });
  const { user } = (await signIn('claimant')).body;
  assert.equal(user.companyId, admin.user.companyId);
  assert.notEqual(user.authSubject, other.admin.user.authSubject);
  const real = await anyone.post('/auth/sign-in', { email: other.admin.email, password: PASSWORD });
  assert.equal(real.user.companyId, other.company.id);
});

test('an unverified address, or a withdrawn invitation, opens nothing', async (t) => {
  const { admin, invite, signIn } = await companyWithLogin(t);
  await invite('unverified', { email_verified: false });
  assertRefusal(await signIn('unverified'), 422, 'invalid');
  await admin.patch(`/users/${(await invite('withdrawn')).user.id}`, { active: false });
  assertRefusal(await signIn('withdrawn'), 422, 'invalid');
});

test('a code works once, and only with the verifier and state of its own visit', async (t) => {
  const { anyone, invite, visit } = await companyWithLogin(t);
  await invite('day');
  const [first, second] = [await visit('day'), await visit('day')];
  const finish = (answer) => anyone.request('POST', '/auth/sso', answer);
  for (const change of [{ codeVerifier: second.codeVerifier }, { state: second.state }, { state: 'nonsense' }]) {
    assertRefusal(await finish({ ...first, ...change }), 422, 'invalid');
  }
  assert.equal((await finish(first)).status, 200);
  assertRefusal(await finish(first), 422, 'invalid');
});

test('someone with a password links a work account, which then belongs to nobody else', async (t) => {
  const { admin, anyone, addUser, loginName, visit, signIn } = await companyWithLogin(t);
  const viewer = await addUser('viewer');
  const linking = (as) => visit('desk', { as, path: '/auth/sso/link/start' });
  const answer = await linking(viewer);
  assertRefusal(await admin.request('POST', '/auth/sso/link', answer), 422, 'invalid');
  assertRefusal(await anyone.request('POST', '/auth/sso', answer), 422, 'invalid');
  await viewer.post('/auth/sso/link', answer);

  assert.deepEqual(await viewer.get('/auth/ways-in'), {
    hasPassword: true,
    companyLogin: { loginName, isLinked: true },
  });
  assert.equal((await signIn('desk')).body.user.id, viewer.user.id);
  assertRefusal(await admin.request('POST', '/auth/sso/link', await linking(admin)), 422, 'invalid');
});

test("an answer is passed on to the device only from its own provider's return address", async (t) => {
  const { admin, visit } = await companyWithLogin(t);
  const { redirectUri } = await admin.get('/company-login');
  const back = (url, { state }) =>
    fetch(`${url}?${new URLSearchParams({ code: 'a&b', state })}`, { redirect: 'manual' });
  const [web, phone] = [await visit('day'), await visit('day', { device: 'phone' })];
  assert.equal(
    (await back(redirectUri, web)).headers.get('location'),
    `${server.url}/app/company-login?state=${web.state}&code=a%26b`,
  );
  assert.match((await back(redirectUri, phone)).headers.get('location'), /^transloadyard:\/\/return\?state=phone/);
  assert.equal((await back(`${server.url}/auth/return/${randomUUID()}`, web)).status, 422);
});

test('the secret is stored sealed, never shown, and does not follow a changed client', async (t) => {
  const { admin, provider, save, invite, signIn } = await companyWithLogin(t);
  const stored = await Promise.all(
    ['loginProviders', 'writes'].map((table) => server.app.db.selectFrom(table).selectAll().execute()),
  );
  assert.ok(!JSON.stringify([stored, await admin.get('/company-login')]).includes(provider.settings.clientSecret));

  await save({ clientSecret: '' });
  await invite('day');
  assert.equal((await signIn('day')).status, 200);
  assert.equal((await save({ clientSecret: '', clientId: 'another' })).body.provider.hasSecret, false);
});

test('setup refuses a taken name, an address that is no provider, and loopback by default', async (t) => {
  const [first, second] = [await companyWithLogin(t), await companyWithLogin(t)];
  assertRefusal(await second.save({ loginName: first.loginName }), 422, 'invalid', 'loginName');
  assertRefusal(await second.save({ issuer: server.url }), 422, 'invalid', 'issuer');

  const strict = await startServer();
  t.after(strict.stop);
  const { admin } = await createCompany(strict);
  const issuer = first.provider.settings.issuer.replace('http:', 'https:');
  const reply = await admin.request('PUT', '/company-login', { loginName: 'yard', clientId: 'yard', issuer });
  assert.equal(assertRefusal(reply, 422, 'invalid', 'issuer').message, 'Use a public https address');
});

test('someone without a password can set one only once company login is off', async (t) => {
  const { admin, anyone, invite, signIn } = await companyWithLogin(t);
  const { email, id } = (await invite('day')).user;
  await signIn('day');
  assert.equal(await issueResetToken(server.app, email), null);

  await admin.delete('/company-login');
  await anyone.post('/auth/reset-password', { token: await issueResetToken(server.app, email), password: PASSWORD });
  assert.equal((await anyone.post('/auth/sign-in', { email, password: PASSWORD })).user.id, id);
});
