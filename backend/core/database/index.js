import { openPostgres } from './postgres.js';
import { openSqlite } from './sqlite.js';

// Both databases give and take the same values: booleans, parsed JSON, and text for ids, instants, dates and decimals.

export const openDatabase = (settings, log) =>
  settings.databaseUrl ? openPostgres(settings.databaseUrl, log) : openSqlite(settings.databaseFile);

const VIOLATIONS = {
  23505: 'unique',
  SQLITE_CONSTRAINT_UNIQUE: 'unique',
  SQLITE_CONSTRAINT_PRIMARYKEY: 'unique',
  23503: 'reference',
  SQLITE_CONSTRAINT_FOREIGNKEY: 'reference',
};

export const violationOf = (error) => VIOLATIONS[error.code] ?? null;

/** Runs several reads against one moment of the database, without holding up writes. */
export const inSnapshot = (db, read) =>
  db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(read);
