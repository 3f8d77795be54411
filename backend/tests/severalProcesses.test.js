import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { findPostgres, startScratchCluster } from '../../scripts/lib/postgres.js';
import { at, newAccount } from './support/billing.js';
import { apiClient, assertRefusal, createCompany, PASSWORD } from './support/company.js';
import { eventually } from './support/eventually.js';
import { POSTGRES_ONLY, temporaryFolder } from './support/installation.js';
import { listenAs } from './support/live.js';
import { startProcess } from './support/process.js';

const RACERS = 20;

describe(
  'two processes on one PostgreSQL',
  findPostgres() ? POSTGRES_ONLY : { skip: 'PostgreSQL is not installed' },
  () => {
    let cluster, servers, company, sides;

    before(async () => {
      // A cluster of its own, as one test stops it.
      cluster = await startScratchCluster();
      const env = { DATA_DIR: temporaryFolder(), DATABASE_URL: cluster.url, RATE_LIMITS: 'on' };
      servers = await Promise.all([startProcess(env), startProcess(env)]);
      company = await createCompany(servers[0]);
      sides = servers.map(({ url }) => apiClient(url, company.admin.token));
    });
    after(async () => {
      await Promise.all(servers.map((server) => server.stop()));
      cluster.remove();
    });

    const race = (request) =>
      Promise.all(Array.from({ length: RACERS }, (_, index) => sides[index % 2].request(...request(index))));

    function winnerOf(replies, status, code) {
      const [winner, ...losers] = replies.toSorted((a, b) => a.status - b.status);
      assert.ok(winner.status < 300, JSON.stringify(winner.body));
      for (const loser of losers) assertRefusal(loser, status, code);
      return winner.body;
    }

    const hearsOf = (device, car) => device.heard(({ rows }) => rows?.railcars?.some(({ id }) => id === car.id));

    test('starting together migrates once', () => {
      assert.equal(servers.filter((server) => server.output().includes('database migrated')).length, 1);
    });

    test('a race for a spot has one winner', async () => {
      const track = await company.addTrack(1);
      const replies = await race((index) => [
        'POST',
        `/spots/${track.spots[0].id}/place`,
        { carNumber: `RACX ${index + 1}` },
      ]);
      assert.deepEqual(await company.numbersOn(track), [winnerOf(replies, 409, 'spot_taken').carNumber]);
      assert.equal((await sides[1].get('/railcars?q=RACX')).items.length, 1);
    });

    test('a race for an item has one winner', async () => {
      const account = await newAccount(company);
      const item = await account.receive(11);
      const { locationId } = await account.split(item, 1);
      winnerOf(
        await race(() => ['POST', '/move', { itemId: item.id, toLocationId: locationId, quantity: 7 }]),
        422,
        'invalid',
      );
      for (const side of sides) assert.equal((await side.get(`/inventory/${item.id}`)).quantity, '3');
    });

    test('races to draft and to finalize an invoice each have one winner', async () => {
      const account = await newAccount(company);
      await account.contract();
      await account.receive(5, at('2026-01-05'));
      const period = account.period(['2026-01-01', '2026-01-31']);
      const draft = winnerOf(await race(() => ['POST', '/invoices', period]), 422, 'invalid');
      const final = winnerOf(await race(() => ['POST', `/invoices/${draft.id}/finalize`]), 422, 'invalid');
      assert.deepEqual(
        (await sides[1].get('/invoices')).items.map(({ number }) => number),
        [final.number],
      );
    });

    test('one key sent to both does the work once', async () => {
      const replies = await race(() => ['POST', '/customers', { name: 'Sent Twice' }, { 'idempotency-key': 'both' }]);
      for (const { status, body } of replies) assert.deepEqual([status, body], [201, replies[0].body]);
    });

    test('a sign-in and its limit on guesses hold across both', async () => {
      const { email, refreshToken } = await company.addUser('crew');
      const [first, second] = servers.map(({ url }) => apiClient(url));
      const renewed = await second.post('/auth/refresh', { refreshToken });
      await first.post('/auth/sign-out', renewed);
      assertRefusal(await apiClient(second.url, renewed.accessToken).request('GET', '/yards'), 401, 'unauthenticated');

      const guesses = await race(() => ['POST', '/auth/sign-in', { email, password: 'a wrong guess' }]);
      assert.equal(guesses.filter(({ status }) => status === 401).length, 10);
      assertRefusal(await second.request('POST', '/auth/sign-in', { email, password: PASSWORD }), 429, 'rate_limited');
    });

    test('a change through one reaches a device connected to the other, also after the database restarts', async () => {
      const device = await listenAs(sides[1]);
      await hearsOf(device, await company.addCar());

      await cluster.stop();
      assertRefusal(await sides[0].request('GET', '/health'), 503, 'unavailable');
      assert.ok((await sides[0].request('POST', '/customers', { name: 'Kept In The Queue' })).status >= 500);
      await cluster.start();

      for (const side of sides) await eventually(() => side.get('/health'));
      await hearsOf(device, await company.addCar());
      await hearsOf(device, await company.addCar());
    });
  },
);
