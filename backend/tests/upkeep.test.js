import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { ACTIONS } from '../../domain/actions/index.js';
import { DAY } from '../../domain/calendar.js';
import { withDatabase } from '../core/database/index.js';
import { appliedMigrations, applyMigrations, MIGRATIONS } from '../core/database/migrate.js';
import { UPGRADE_COPIES } from '../core/database/sqliteUpkeep.js';
import { createCleanup, KEY_DAYS } from '../crud/cleanup.js';
import { apiClient, assertRefusal, createCompany, uniqueEmail } from './support/company.js';
import { openDevice } from './support/device.js';
import { allRows, newInstallation, SQLITE_ONLY, withDatabaseOf } from './support/installation.js';
import { runCommand } from './support/process.js';
import { startServer } from './support/server.js';

const migrationsOf = (database) => appliedMigrations(database, database.db);

test('the embedded database is copied before an upgrade, and only then', SQLITE_ONLY, async () => {
  const env = await newInstallation();
  const older = MIGRATIONS.slice(0, 2);
  await withDatabaseOf(env, (database) =>
    database.db.transaction().execute((trx) => applyMigrations(database, trx, older)),
  );
  for (let start = 0; start < 2; start++) await (await startServer({ env })).stop();

  const folder = path.join(env.DATA_DIR, UPGRADE_COPIES);
  const [copy, ...others] = fs.readdirSync(folder);
  assert.deepEqual(others, []);
  assert.deepEqual(await withDatabase({ databaseFile: path.join(folder, copy) }, migrationsOf), older);
  assert.deepEqual(await withDatabaseOf(env, migrationsOf), MIGRATIONS);
});

test('a database from a newer version is refused', async () => {
  const env = await newInstallation();
  await (await startServer({ env })).stop();
  await withDatabaseOf(env, ({ db }) => db.insertInto('migrations').values({ name: '999-later' }).execute());
  const { code, output } = await runCommand([], { ...env, PORT: '0' });
  assert.match(output, /^The database is from a newer version of Transload Yard .*Install that version/);
  assert.equal(code, 1);
});

test('expired sign-ins, invitations and keys are cleaned up, and the history stays', async (t) => {
  const server = await startServer({ env: { RATE_LIMITS: 'on' } });
  t.after(server.stop);
  const { admin, anyone } = await createCompany(server);
  await admin.post('/users/invite', { email: uniqueEmail(), role: 'crew' }, { 'idempotency-key': 'invite' });
  await anyone.request('POST', '/auth/sign-in', { email: admin.email, password: 'wrong' });
  const cleanUp = createCleanup(server.app.db);

  const fresh = await allRows(server.app.database);
  assert.ok(fresh.attempts.length && fresh.invitations.length && fresh.writes.some(({ reply }) => reply));
  await cleanUp(Date.now());
  assert.deepEqual(await allRows(server.app.database), fresh);

  await cleanUp(Date.now() + (KEY_DAYS + 1) * DAY);
  const { sessions, attempts, invitations, writes } = await allRows(server.app.database);
  assert.deepEqual([sessions, attempts, invitations], [[], [], []]);
  assert.deepEqual(
    writes,
    fresh.writes.map((write) => ({ ...write, fingerprint: null, reply: null })),
  );
});

test('a write that finds no room gets an error, and stays queued until there is', SQLITE_ONLY, async (t) => {
  const server = await startServer({ env: { ...(await newInstallation()), LOG_LEVEL: 'silent' } });
  t.after(server.stop);
  const { admin, yard } = await createCompany(server);
  const { engine } = await openDevice(admin);
  t.after(() => engine.close());
  const track = { yardId: yard.id, name: 'Long', spotCount: 200 };
  // SQLite then reports SQLITE_FULL, just as it does on a full disk.
  const limitPages = (pages) => sql`pragma max_page_count = ${sql.lit(pages)}`.execute(server.app.db);

  await limitPages(1);
  assert.match(
    assertRefusal(await admin.request('POST', '/tracks', track), 503, 'unavailable').message,
    /disk is full/,
  );
  await engine.perform(ACTIONS.addTrack, track);
  await engine.sync();
  assert.deepEqual([engine.unsent.length, (await admin.get('/tracks')).items], [1, []]);

  await limitPages(1_000_000);
  await engine.sync();
  assert.deepEqual([engine.unsent.length, (await admin.get('/tracks')).items[0].spots.length], [0, 200]);
});

test('/health fails when the data folder has gone', async (t) => {
  const server = await startServer();
  t.after(server.stop);
  assert.deepEqual(await apiClient(server.url).get('/health'), { status: 'ok' });
  fs.rmSync(server.app.settings.dataDir, { recursive: true });
  assert.match(
    assertRefusal(await apiClient(server.url).request('GET', '/health'), 503, 'unavailable').message,
    /folder/,
  );
});
