import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { withDatabase } from '../../core/database/index.js';
import { readSettings } from '../../core/settings.js';
import { storedFiles } from '../../services/backup/dataFolder.js';
import { scratchDatabaseUrl, scratchFolder } from './server.js';

export const ON_POSTGRES = Boolean(process.env.TEST_POSTGRES_URL);
/** Options for tests that need one database, or that would only repeat themselves on the other. */
export const POSTGRES_ONLY = { skip: !ON_POSTGRES && 'runs in the postgres stage' };
export const SQLITE_ONLY = { skip: ON_POSTGRES && 'runs in the sqlite stage' };

const folders = [];
process.on('exit', () => folders.forEach((folder) => fs.rmSync(folder, { recursive: true, force: true })));

/** A folder that goes when the process ends. */
export function temporaryFolder() {
  folders.push(scratchFolder());
  return folders.at(-1);
}

/** The environment of a new, empty installation on disk. */
export async function newInstallation({ postgres = ON_POSTGRES } = {}) {
  return { DATA_DIR: temporaryFolder(), DATABASE_URL: postgres ? await scratchDatabaseUrl() : '' };
}

export const withDatabaseOf = (env, use) => withDatabase(readSettings(env), use);

/** Every row of every table, in an order that both databases share. */
export async function allRows({ db, tableNames }) {
  const tables = {};
  for (const table of await tableNames(db)) {
    const rows = await db.selectFrom(table).selectAll().execute();
    const keyed = rows.map((row) => [JSON.stringify(row), row]).sort(([a], [b]) => (a < b ? -1 : 1));
    tables[table] = keyed.map(([, row]) => row);
  }
  return tables;
}

/** The hash of each file in the data folder, apart from the embedded database. */
export function fileHashes(settings) {
  const hashOf = (name) =>
    createHash('sha256')
      .update(fs.readFileSync(path.join(settings.dataDir, name)))
      .digest('hex');
  return Object.fromEntries(storedFiles(settings).map((name) => [name, hashOf(name)]));
}
