import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { withDatabase } from '../../core/database/index.js';
import { applyMigrations, refuseNewer } from '../../core/database/migrate.js';
import { isPostgresInUse, moveTablesTo } from '../../core/database/postgresUpkeep.js';
import { isSqliteInUse } from '../../core/database/sqliteUpkeep.js';
import { createRows } from '../../core/ledger/rows.js';
import { FILES, FORMAT, tableFile, unpackArchive } from './archive.js';
import { liveEntries, SET_ASIDE, STAGING, timestamp } from './dataFolder.js';

const ROWS_AN_INSERT = 100;

/** A server that was started once, and never used, counts as empty. */
async function isUnused({ db, tableNames }) {
  const tables = await tableNames(db);
  if (!tables.includes('accounts')) return tables.length === 0;
  return !(await db.selectFrom('accounts').select('id').limit(1).executeTakeFirst());
}

async function refuseOverwrite(settings, replace) {
  const { databaseUrl, databaseFile } = settings;
  const running = databaseUrl
    ? await withDatabase(settings, ({ db }) => isPostgresInUse(db))
    : isSqliteInUse(databaseFile);
  if (running) throw new Error('A server is running on this database. Stop it first.');
  if (replace) return;
  // The data folder may hold an embedded database even when DATABASE_URL names another. One that will not open is kept too.
  const embeddedIsUnused = () => withDatabase({ databaseFile }, isUnused).catch(() => false);
  if (
    (databaseUrl && !(await withDatabase(settings, isUnused))) ||
    (fs.existsSync(databaseFile) && !(await embeddedIsUnused()))
  ) {
    throw new Error('This installation already holds data. Add --replace to set that aside and restore over it.');
  }
}

async function loadTable(rows, trx, file, table) {
  let count = 0;
  const batch = [];
  for await (const line of createInterface({ input: fs.createReadStream(file) })) {
    batch.push(JSON.parse(line));
    if (++count % ROWS_AN_INSERT === 0) await rows.insert(trx, table, batch.splice(0));
  }
  if (batch.length) await rows.insert(trx, table, batch);
  return count;
}

/** Builds the tables as they were at the backup, fills them, and then upgrades them like any older database. */
async function loadTables(database, trx, { folder, manifest, progress }) {
  const rows = createRows(database);
  await applyMigrations(database, trx, manifest.migrations);
  const tables = (await database.tableNames(trx)).filter((table) => table in manifest.tables);
  await database.inAnyOrder(trx, async () => {
    for (const [index, table] of tables.entries()) {
      // A migration may have put in starting rows, which the backup holds too.
      await trx.deleteFrom(table).execute();
      const count = await loadTable(rows, trx, path.join(folder, tableFile(table)), table);
      if (count !== manifest.tables[table]) throw new Error(`The backup is damaged: rows of ${table} are missing.`);
      progress('Loading tables', index + 1, tables.length);
    }
  });
  await applyMigrations(database, trx);
  // A new epoch tells devices that what they hold may be ahead of the server, so they fetch everything again.
  await trx.updateTable('counters').set({ epoch: randomUUID() }).execute();
}

function moveAll(names, from, to) {
  for (const name of names) {
    fs.mkdirSync(to, { recursive: true });
    fs.renameSync(path.join(from, name), path.join(to, name));
  }
}

/**
 * Restores a backup from either database into a stopped installation. Nothing there is deleted: its files move to the
 * folder, and its PostgreSQL tables to the schema, that `setAside` names. Gives the manifest with `setAside`.
 */
export async function restore(settings, file, { replace, progress }) {
  const { dataDir, databaseUrl } = settings;
  await refuseOverwrite(settings, replace);
  fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const folder = fs.mkdtempSync(path.join(dataDir, STAGING));
  try {
    progress('Unpacking', 0, 1);
    const manifest = await unpackArchive(file, folder);
    if (manifest.format !== FORMAT) throw new Error(`${file} is not a backup that this version can read.`);
    refuseNewer(manifest.migrations, 'The backup');

    const setAside = SET_ASIDE + timestamp();
    const files = path.join(folder, FILES);
    const databaseFile = path.join(files, path.basename(settings.databaseFile));
    await withDatabase({ databaseUrl, databaseFile }, (database) =>
      database.db.transaction().execute(async (trx) => {
        await database.lockSchema(trx);
        if (databaseUrl && (await database.tableNames(trx)).length) await moveTablesTo(trx, setAside);
        await loadTables(database, trx, { folder, manifest, progress });
      }),
    );
    moveAll(liveEntries(settings), dataDir, path.join(dataDir, setAside));
    moveAll(fs.readdirSync(files), files, dataDir);
    return { ...manifest, setAside };
  } finally {
    fs.rmSync(folder, { recursive: true, force: true });
  }
}
