import fs from 'node:fs';
import { Migrator } from 'kysely';
import { schemaBuilder } from './schemaBuilder.js';

const FOLDER = new URL('../../migrations/', import.meta.url);

/** Every file of backend/migrations, by name. Each exports `up(schema, db)`. */
async function loadMigrations(database) {
  const files = fs.readdirSync(FOLDER).filter((file) => file.endsWith('.js'));
  const entries = files.map(async (file) => {
    const { up } = await import(new URL(file, FOLDER));
    return [file.replace(/\.js$/, ''), { up: (db) => up(schemaBuilder(db, database.textType), db) }];
  });
  return Object.fromEntries(await Promise.all(entries));
}

export async function migrate(database) {
  const provider = { getMigrations: () => loadMigrations(database) };
  const { error } = await new Migrator({ db: database.db, provider }).migrateToLatest();
  if (error) throw error;
}
