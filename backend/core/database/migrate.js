import fs from 'node:fs';
import { sql } from 'kysely';
import { schemaBuilder } from './schemaBuilder.js';

const FOLDER = new URL('../../migrations/', import.meta.url);
export const MIGRATIONS_TABLE = 'migrations';

/** The files of backend/migrations, in order. Each exports `up(schema, db)`. */
export const MIGRATIONS = fs
  .readdirSync(FOLDER)
  .filter((file) => file.endsWith('.js'))
  .map((file) => file.replace(/\.js$/, ''))
  .sort();

export async function appliedMigrations(database, db) {
  if (!(await database.tableNames(db)).includes(MIGRATIONS_TABLE)) return [];
  const rows = await db.selectFrom(MIGRATIONS_TABLE).select('name').orderBy('name').execute();
  return rows.map(({ name }) => name);
}

/** `what` is the database or backup that has had `applied`. */
export function refuseNewer(applied, what) {
  const unknown = applied.find((name) => !MIGRATIONS.includes(name));
  if (!unknown) return;
  throw new Error(
    `${what} is from a newer version of Transload Yard (it has "${unknown}"). Install that version or a later one.`,
  );
}

/** Applies those of `names` that are missing, inside the transaction `trx`. Gives the ones that it applied. */
export async function applyMigrations(database, trx, names = MIGRATIONS) {
  await database.lockSchema(trx);
  await sql`create table if not exists ${sql.table(MIGRATIONS_TABLE)} (name text primary key)`.execute(trx);
  const applied = await appliedMigrations(database, trx);
  refuseNewer(applied, 'The database');
  const missing = names.filter((name) => !applied.includes(name));
  for (const name of missing) {
    const { up } = await import(new URL(`${name}.js`, FOLDER));
    await up(schemaBuilder(trx, database.textType), trx);
    await trx.insertInto(MIGRATIONS_TABLE).values({ name }).execute();
  }
  return missing;
}

/** Brings the database up to date, wholly or not at all. Processes that start together take turns. */
export async function migrate(database, log) {
  const applied = await appliedMigrations(database, database.db);
  refuseNewer(applied, 'The database');
  if (applied.length === MIGRATIONS.length) return;
  const copy = applied.length ? database.copyBeforeUpgrade() : undefined;
  const migrations = await database.db.transaction().execute((trx) => applyMigrations(database, trx));
  if (migrations.length) log.info({ migrations, copy }, 'database migrated');
}
