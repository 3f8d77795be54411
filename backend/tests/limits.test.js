import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import { test } from 'node:test';
import { MAX_LIST } from '../../domain/shapes.js';
import { BODY_BYTES, NESTING, PER_MINUTE } from '../core/http/limits.js';
import { apiClient, assertRefusal, createCompany } from './support/company.js';
import { eventually } from './support/eventually.js';
import { SQLITE_ONLY } from './support/installation.js';
import { startServer, useServer } from './support/server.js';

const server = useServer();

async function ownServer(t, env) {
  const started = await startServer({ env });
  t.after(started.stop);
  return started;
}

/** The statuses of `count` requests, sent without a socket so that they can seem to come from anywhere. */
async function statusesOf({ app }, count, request) {
  const statuses = new Set();
  for (let sent = 0; sent < count; sent++) statuses.add((await app.inject(request)).statusCode);
  return [...statuses];
}

test('nothing but the web app may run as a page, and HTTPS is insisted on only where it is used', async (t) => {
  const { admin } = await createCompany(server);
  for (const path of ['/yards', '/nowhere']) {
    const { headers } = await admin.request('GET', path);
    assert.match(headers.get('content-security-policy'), /default-src 'none'.*sandbox/);
    assert.equal(headers.get('x-content-type-options'), 'nosniff');
    assert.equal(headers.get('cache-control'), 'no-store');
    assert.equal(headers.get('strict-transport-security'), null);
  }
  const secure = await ownServer(t, { PUBLIC_URL: 'https://yard.example.com' });
  assert.match((await fetch(`${secure.url}/health`)).headers.get('strict-transport-security'), /^max-age=/);
});

test('too large a body, too deep a nesting, too long a text and too long a list are each refused clearly', async () => {
  const { admin } = await createCompany(server);
  const addCustomer = (fields) => admin.request('POST', '/customers', { name: 'Limits', ...fields });
  assertRefusal(await addCustomer({ notes: 'x'.repeat(BODY_BYTES) }), 413, 'too_large');
  const nested = JSON.parse('['.repeat(NESTING) + ']'.repeat(NESTING));
  assert.match(assertRefusal(await addCustomer({ nested }), 422, 'invalid').message, /nest at most/);
  assertRefusal(await addCustomer({ notes: 'x'.repeat(4001) }), 422, 'invalid', 'notes');
  const railcarIds = Array(MAX_LIST + 1).fill(admin.user.id);
  assertRefusal(await admin.request('POST', '/railcars/release', { railcarIds }), 422, 'invalid', 'railcarIds');
  assertRefusal(await admin.request('GET', '/railcars/%E0%A4%A'), 422, 'invalid');
});

test('an address that has used up its allowance does not hold up the crew behind it', SQLITE_ONLY, async (t) => {
  const limited = await ownServer(t, { RATE_LIMITS: 'on' });
  const company = await createCompany(limited);
  assert.deepEqual(await statusesOf(limited, PER_MINUTE.address + 1, '/yards'), [401, 429]);
  const refused = await company.anyone.request('GET', '/yards');
  assertRefusal(refused, 429, 'rate_limited');
  assert.ok(refused.headers.get('retry-after') > 0);
  await company.anyone.get('/health');

  // More than a whole address is allowed, from one device at that address.
  const asDevice = { url: '/yards', headers: { authorization: `Bearer ${company.admin.token}` } };
  assert.deepEqual(await statusesOf(limited, PER_MINUTE.address + 1, asDevice), [200]);
  await Promise.all(Array.from({ length: 100 }, () => company.addCar()));
});

test('X-Forwarded-For is believed only from a proxy that the settings name', SQLITE_ONLY, async (t) => {
  const signUp = (address) => ({ method: 'POST', url: '/auth/sign-up', headers: { 'x-forwarded-for': address } });
  for (const [TRUST_PROXY, fromAnotherAddress] of [
    ['', 429],
    ['127.0.0.1', 422],
  ]) {
    const limited = await ownServer(t, { RATE_LIMITS: 'on', TRUST_PROXY });
    assert.deepEqual(await statusesOf(limited, PER_MINUTE.signUp + 1, signUp('192.0.2.1')), [422, 429]);
    assert.deepEqual(await statusesOf(limited, 1, signUp('192.0.2.2')), [fromAnotherAddress]);
  }
});

test('a connection past the limit is told so, and is welcome once there is room', SQLITE_ONLY, async (t) => {
  const small = await ownServer(t, { MAX_CONNECTIONS: '1' });
  const occupant = net.connect(new URL(small.url).port, '127.0.0.1');
  await once(small.app.server, 'connection');
  const refusal = assertRefusal(await apiClient(small.url).request('GET', '/health'), 503, 'unavailable');
  assert.match(refusal.message, /too many connections/);
  occupant.destroy();
  await eventually(() => apiClient(small.url).get('/health'));
});
