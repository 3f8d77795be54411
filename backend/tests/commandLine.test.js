import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { test } from 'node:test';
import { VERSION } from '../core/version.js';
import { apiClient, assertRefusal, createCompany, PASSWORD } from './support/company.js';
import { eventually } from './support/eventually.js';
import { newInstallation, SQLITE_ONLY } from './support/installation.js';
import { runCommand, startProcess } from './support/process.js';
import { startServer } from './support/server.js';

test('--help and --version answer, and mistakes get one plain message', SQLITE_ONLY, async (t) => {
  const env = await newInstallation();
  const occupant = await startServer();
  t.after(occupant.stop);
  const cases = [
    [['--version'], {}, 0, new RegExp(`^${VERSION}\n$`)],
    [['--help'], {}, 0, /backup \[FILE\][^]*restore FILE[^]*reset-password EMAIL/],
    [['bakcup'], {}, 1, /^There is no command "bakcup"/],
    [['restore'], {}, 1, /^Wrong arguments for "restore"/],
    [[], { TRUST_PROXY: 'true' }, 1, /^The setting TRUST_PROXY is not valid: Give IP addresses/],
    [[], { PORT: new URL(occupant.url).port, LOG_LEVEL: 'warn' }, 1, /^Port \d+ is in use. Set PORT to another.\n$/],
  ];
  for (const [args, settings, code, message] of cases) {
    const result = await runCommand(args, { ...env, ...settings });
    assert.match(result.output, message);
    assert.equal(result.code, code);
  }
});

test('reset-password gives a new password and ends the old sign-ins', async (t) => {
  const env = await newInstallation();
  const server = await startServer({ env });
  t.after(server.stop);
  const { admin, anyone } = await createCompany(server);

  const { output } = await runCommand(['reset-password', admin.email.toUpperCase()], env);
  const [, password] = /New password: (\S+)/.exec(output);
  await anyone.post('/auth/sign-in', { email: admin.email, password });
  assertRefusal(
    await anyone.request('POST', '/auth/sign-in', { email: admin.email, password: PASSWORD }),
    401,
    'unauthenticated',
  );
  assertRefusal(await admin.request('GET', '/yards'), 401, 'unauthenticated');
  assert.deepEqual(await runCommand(['reset-password', 'nobody@example.com'], env), {
    code: 1,
    output: 'No account has the address nobody@example.com\n',
  });
});

test('SIGTERM lets a request in hand finish, and the log has request ids and no secrets', async (t) => {
  const server = await startProcess({ ...(await newInstallation()), LOG_LEVEL: 'debug' });
  t.after(() => server.stop('SIGKILL'));
  const { admin } = await createCompany(server);
  const { inviteToken } = await admin.post('/users/invite', { email: 'crew@example.com', role: 'crew' });
  await apiClient(server.url).request('GET', `/app/invite?token=${inviteToken}`);

  const headers = {
    authorization: `Bearer ${admin.token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const slow = http.request(`${server.url}/customers`, { method: 'POST', headers });
  await once(slow, 'continue');
  const exitCode = server.stop();
  await eventually(() => assert.rejects(apiClient(server.url).get('/health')));
  const [reply] = await once(slow.end(JSON.stringify({ name: 'Last Customer' })), 'response');
  assert.equal(reply.resume().statusCode, 201);
  assert.equal(await exitCode, 0);

  const lines = server
    .output()
    .match(/^\{.*/gm)
    .map((line) => JSON.parse(line));
  const { path, status, userId } = lines.find(({ reqId }) => reqId === reply.headers['x-request-id']);
  assert.deepEqual([path, status, userId], ['/customers', 201, admin.user.id]);
  for (const secret of [PASSWORD, admin.token, admin.refreshToken, inviteToken]) {
    assert.ok(!server.output().includes(secret));
  }
});
