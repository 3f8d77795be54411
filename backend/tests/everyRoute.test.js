import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { seedDemo } from '../../demo/seed.js';
import { can, PERMISSIONS } from '../../domain/permissions.js';
import { startDemoServer } from './support/demo.js';
import { fileHashes } from './support/installation.js';
import { isNewId, operationsOf, placesIn, send, setAt } from './support/walk/operations.js';
import { rowsOfCompany, worldOf } from './support/walk/world.js';

const UUIDS = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const idsIn = (text) => text.match(UUIDS) ?? [];

let server, operations, ours, theirs;

before(async () => {
  server = await startDemoServer();
  operations = operationsOf(server.app);
  ours = await worldOf(server.app, server, operations, 'ours');
  const other = await seedDemo(server.url, { services: server.services, mailDomain: 'other-reload.example' });
  theirs = await worldOf(server.app, other, operations, 'theirs');
});
after(() => server.stop());

const rowsNow = ({ demo }) => rowsOfCompany(server.app, demo.company.id);

test('only signing in and the server’s own description are open to strangers', async () => {
  for (const operation of operations) {
    if (operation.permission === 'anyone') assert.match(operation.path, /^\/(auth\/|health$|openapi\.json$)/);
    else assert.equal((await send(server.connect(), operation, ours.inputFor(operation))).status, 401, operation.name);
  }
});

test('a viewer changes nothing through any route, and every role is refused what it may not do', async () => {
  const held = await rowsNow(ours);
  for (const operation of operations) {
    for (const role of ['viewer', 'crew', 'clerk']) {
      const isBarred = operation.permission in PERMISSIONS && !can(role, operation.permission);
      if (!isBarred && role !== 'viewer') continue;
      const { status, body } = await send(server.as[role], operation, ours.inputFor(operation));
      if (isBarred) assert.deepEqual([status, body.error.message], [403, 'Not allowed'], `${role}: ${operation.name}`);
      // Outside /auth, a write that lets a viewer in has named the wrong permission.
      else if (!/^(GET |\w+ \/auth\/)/.test(operation.name)) assert.ok(status >= 400, operation.name);
    }
  }
  assert.deepEqual(await rowsNow(ours), held);
});

test('no company reaches another’s records, by path, query or body', async () => {
  const held = { rows: await rowsNow(theirs), files: fileHashes(server.app.settings) };
  const theirIds = new Set(idsIn(JSON.stringify(held.rows)));
  const idPlaces = operations
    .filter(({ permission }) => permission !== 'anyone')
    .flatMap((operation) => placesIn(operation.schema).map((found) => ({ operation, ...found })))
    .filter(({ schema }) => schema.format === 'uuid');
  const leaksIn = (text, sent) => idsIn(text).filter((id) => theirIds.has(id) && id !== sent);

  async function reachFor({ operation, place }, table) {
    const [input, id] = [ours.inputFor(operation, place), theirs.random.pick(theirs.ids[table])];
    const reply = await send(server.as.admin, operation, setAt(input, place, id));
    const what = `${operation.name} with their ${table} as ${place.join('.')} gave ${reply.status} ${reply.text.slice(0, 300)}`;
    assert.ok(reply.status < 500, what);
    if (isNewId(place)) return;
    assert.deepEqual(leaksIn(reply.text, id), [], what);
    if (place[0] === 'params')
      assert.ok(reply.status === 404 || (reply.status === 422 && operation.method !== 'GET'), what);
    if (operation.method !== 'GET') return;
    // A file holds no ids to look for, so the answer must be that for an id which nobody has.
    const unknown = await send(server.as.admin, operation, setAt(input, place, randomUUID()));
    assert.deepEqual([reply.status, reply.text.length], [unknown.status, unknown.text.length], what);
  }

  for (const operation of operations.filter(({ method }) => method === 'GET')) {
    assert.deepEqual(
      leaksIn((await send(server.as.admin, operation, ours.inputFor(operation))).text),
      [],
      operation.name,
    );
  }
  for (const found of idPlaces.filter(({ place }) => !isNewId(place))) {
    for (const table of theirs.tablesFor(found.operation, found.place)) await reachFor(found, table);
  }
  for (const [table, rows] of Object.entries(await rowsNow(ours))) {
    assert.deepEqual(leaksIn(JSON.stringify(rows)), [], `our ${table} refer to their records`);
  }

  // A record of ours may be given the same id as one of theirs, so long as theirs stays as it was.
  for (const found of idPlaces.filter(({ place }) => isNewId(place))) {
    const tables = theirs.tablesFor({ path: `${found.operation.path}/:made` }, ['params', 'made']);
    for (const table of tables) await reachFor(found, table);
  }
  assert.deepEqual(await rowsNow(theirs), held.rows);
  const files = fileHashes(server.app.settings);
  for (const [name, hash] of Object.entries(held.files)) assert.equal(files[name], hash, name);
});
