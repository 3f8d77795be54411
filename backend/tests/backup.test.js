import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { before, test } from 'node:test';
import { gunzipSync, gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { MIGRATIONS } from '../core/database/migrate.js';
import { readSettings } from '../core/settings.js';
import { backUp } from '../services/backup/backUp.js';
import { restore } from '../services/backup/restore.js';
import { apiClient, createCompany } from './support/company.js';
import { startDemoServer } from './support/demo.js';
import * as support from './support/installation.js';
import { runCommand } from './support/process.js';
import { startServer } from './support/server.js';

const { allRows, fileHashes, newInstallation, ON_POSTGRES, POSTGRES_ONLY, SQLITE_ONLY, withDatabaseOf } = support;

const quietly = () => {};
const newFile = () => path.join(support.temporaryFolder(), 'backup.tar.gz');
const restoreInto = (env, file, options) => restore(readSettings(env), file, { progress: quietly, ...options });

async function backupOf(env) {
  const file = newFile();
  await backUp(readSettings(env), file, quietly);
  return file;
}

/** All that an installation holds, but for the epochs, which a restore changes on purpose. */
async function contentsOf(env) {
  const { counters, ...tables } = await withDatabaseOf(env, allRows);
  return { tables, counters: counters.map(({ epoch, ...counter }) => counter), files: fileHashes(readSettings(env)) };
}

async function usedInstallation() {
  const env = await newInstallation();
  const server = await startServer({ env });
  await createCompany(server, { name: 'Already Here' });
  await server.stop();
  return env;
}

const yard = {};

before(async () => {
  const env = await newInstallation();
  const demo = await startDemoServer({ env });
  try {
    const { admin } = demo.as;
    const signedIn = await demo.connect().post('/auth/sign-in', { email: admin.email, password: admin.password });
    const file = newFile();
    Object.assign(yard, { file, saving: await runCommand(['backup', file], env), contents: await contentsOf(env) });

    // A device goes on working after the backup, and so gets ahead of it.
    await admin.post('/customers', { name: 'Added After The Backup' });
    const { refreshToken } = await demo.connect().post('/auth/refresh', signedIn);
    yard.device = { refreshToken, ...(await admin.get('/sync')) };
  } finally {
    await demo.stop();
  }
});

test('a backup of the running demo yard restores to equal records and files', async () => {
  assert.match(yard.saving.output, /Reading tables: (\d+) of \1\n[^]*Packing files[^]*Saved \d+ rows/);
  assert.equal(fs.statSync(yard.file).mode & 0o077, 0);
  const env = await newInstallation();
  const { code, output } = await runCommand(['restore', yard.file], env);
  assert.equal(code, 0, output);
  assert.ok(yard.contents.tables.railcars.length > 40 && yard.contents.files['secret.key']);
  assert.deepEqual(await contentsOf(env), yard.contents);
});

test(
  'a backup moves the demo yard from PostgreSQL to SQLite, and from SQLite to PostgreSQL',
  POSTGRES_ONLY,
  async () => {
    const [embedded, hosted] = [await newInstallation({ postgres: false }), await newInstallation()];
    await restoreInto(embedded, yard.file);
    assert.deepEqual(await contentsOf(embedded), yard.contents);
    await restoreInto(hosted, await backupOf(embedded));
    assert.deepEqual(await contentsOf(hosted), yard.contents);
    await withDatabaseOf(hosted, ({ db }) => assert.rejects(db.deleteFrom('yards').execute(), /foreign key/));
  },
);

test('after a restore a device stays signed in, and is given everything afresh', async (t) => {
  const env = await newInstallation();
  // Starting a server once leaves the installation empty.
  await (await startServer({ env })).stop();
  await restoreInto(env, yard.file);
  const server = await startServer({ env });
  t.after(server.stop);

  const { accessToken } = await apiClient(server.url).post('/auth/refresh', { refreshToken: yard.device.refreshToken });
  const device = apiClient(server.url, accessToken);
  // Brings the counter back to where the device had it, so that only the epoch tells the two apart.
  await device.post('/customers', { name: 'Added After The Restore' });
  const synced = await device.get(`/sync?since=${yard.device.seq}&epoch=${yard.device.epoch}`);
  assert.deepEqual([synced.from, synced.seq], [null, yard.device.seq]);
  const added = synced.rows.customers.map(({ name }) => name).filter((name) => name.startsWith('Added'));
  assert.deepEqual(added, ['Added After The Restore']);
});

test('a backup taken during writes holds each write wholly or not at all', async (t) => {
  const env = await newInstallation();
  const server = await startServer({ env });
  t.after(server.stop);
  const company = await createCompany(server);
  let writing = true;
  const writer = (async () => {
    while (writing) await company.addCar();
  })();
  const file = newFile();
  await runCommand(['backup', file], env).finally(() => (writing = false));
  await writer;

  const copy = await newInstallation();
  await restoreInto(copy, file);
  const { railcars, railcarEvents, writes, counters } = await withDatabaseOf(copy, allRows);
  assert.ok(railcars.length > 0);
  assert.deepEqual([railcarEvents.length, writes.length], [railcars.length, counters[0].seq]);
});

test('restore refuses a running server, and data that it was not told to replace', async () => {
  const env = await usedInstallation();
  const held = await contentsOf(env);
  const server = await startServer({ env });
  const whileRunning = await runCommand(['restore', yard.file, '--replace'], env).finally(server.stop);
  assert.deepEqual(
    [whileRunning.code, whileRunning.output],
    [1, 'A server is running on this database. Stop it first.\n'],
  );
  await assert.rejects(restoreInto(env, yard.file), /already holds data. Add --replace/);
  assert.deepEqual(await contentsOf(env), held);

  const { setAside } = await restoreInto(env, yard.file, { replace: true });
  assert.deepEqual(await contentsOf(env), yard.contents);
  const kept = await withDatabaseOf({ ...env, DATA_DIR: path.join(env.DATA_DIR, setAside) }, ({ db }) =>
    (ON_POSTGRES ? db.withSchema(setAside) : db).selectFrom('companies').select('name').execute(),
  );
  assert.deepEqual(kept, [{ name: 'Already Here' }]);
});

test('restore replaces an embedded database that no longer opens', SQLITE_ONLY, async () => {
  const env = await usedInstallation();
  fs.writeFileSync(readSettings(env).databaseFile, 'not a database any more'.repeat(500));
  await assert.rejects(restoreInto(env, yard.file), /--replace/);
  await restoreInto(env, yard.file, { replace: true });
  assert.deepEqual(await contentsOf(env), yard.contents);
});

test('a damaged backup, or one from a newer version, changes nothing', async () => {
  const env = await usedInstallation();
  const held = await contentsOf(env);
  const bytes = fs.readFileSync(yard.file);
  const edited = (from, to) => gzipSync(Buffer.from(gunzipSync(bytes).toString('latin1').replace(from, to), 'latin1'));
  const cases = [
    [bytes.subarray(0, -6), /could not be unpacked/],
    [Buffer.from('a shopping list'), /could not be unpacked/],
    [edited('"companies":1', '"companies":2'), /rows of companies are missing/],
    [edited(MIGRATIONS[0], MIGRATIONS[0].replace(/^\d/, '9')), /backup is from a newer version/],
  ];
  for (const [content, message] of cases) {
    const file = newFile();
    fs.writeFileSync(file, content);
    await assert.rejects(restoreInto(env, file, { replace: true }), message);
  }
  assert.deepEqual(await contentsOf(env), held);
});

test('backup refuses wrong settings and an existing file, and takes in tables that it has never heard of', async () => {
  await assert.rejects(backupOf(await newInstallation()), /Set DATA_DIR as it is for the server/);
  const env = await usedInstallation();
  await assert.rejects(backUp(readSettings(env), yard.file, quietly), /already exists/);
  await withDatabaseOf(env, ({ db }) => sql`create table later as select 'row' as name`.execute(db));
  assert.equal((await backUp(readSettings(env), newFile(), quietly)).tables.later, 1);
});
