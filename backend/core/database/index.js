import { existsSync } from 'node:fs';
import { appliedMigrations } from './migrate.js';
import { openPostgres } from './postgres.js';
import { openSqlite } from './sqlite.js';

// Both databases give and take the same values: booleans, parsed JSON, and text for ids, instants, dates and decimals.

export const openDatabase = (settings, log) =>
  settings.databaseUrl ? openPostgres(settings.databaseUrl, log) : openSqlite(settings.databaseFile);

/** For commands: opens the database, gives it to `use`, and closes it. */
export async function withDatabase(settings, use) {
  const database = openDatabase(settings, console);
  try {
    return await use(database);
  } finally {
    await database.close();
  }
}

/** Like `withDatabase`, for a command that would be pointless on a new database: wrong settings must not look like success. */
export async function withExistingDatabase(settings, use) {
  const missing = new Error('There is no database here. Set DATA_DIR and DATABASE_URL as they are for the server.');
  if (!settings.databaseUrl && !existsSync(settings.databaseFile)) throw missing;
  return withDatabase(settings, async (database) => {
    if (!(await appliedMigrations(database, database.db)).length) throw missing;
    return use(database);
  });
}

const VIOLATIONS = {
  23505: 'unique',
  SQLITE_CONSTRAINT_UNIQUE: 'unique',
  SQLITE_CONSTRAINT_PRIMARYKEY: 'unique',
  23503: 'reference',
  SQLITE_CONSTRAINT_FOREIGNKEY: 'reference',
};

export const violationOf = (error) => VIOLATIONS[error.code] ?? null;

const OUT_OF_SPACE = new Set(['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100']);

export const isOutOfSpace = (error) => OUT_OF_SPACE.has(error.code);

/** Runs several reads against one moment of the database, without holding up writes. */
export const inSnapshot = (db, read) =>
  db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(read);
