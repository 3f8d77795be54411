import { sql } from 'kysely';

export const LISTENER_NAME = 'transload-yard listener';
const SCHEMA_LOCK = 7_401_266;

const rowsOf = async (db, query) => (await query.execute(db)).rows;

/** What migrating, backing up and restoring need of PostgreSQL. sqliteUpkeep.js has the same for SQLite. */
export const postgresUpkeep = {
  async tableNames(db) {
    const rows = await rowsOf(db, sql`select tablename from pg_tables where schemaname = current_schema() order by 1`);
    return rows.map(({ tablename }) => tablename);
  },

  lockSchema: (trx) => sql`select pg_advisory_xact_lock(${sql.lit(SCHEMA_LOCK)})`.execute(trx),

  // Whoever runs the database server takes its backups.
  copyBeforeUpgrade() {},

  async *scan(trx, table, size) {
    await sql`declare scan no scroll cursor for select * from ${sql.table(table)}`.execute(trx);
    for (let rows; (rows = await rowsOf(trx, sql`fetch ${sql.lit(size)} from scan`)).length;) yield rows;
    await sql`close scan`.execute(trx);
  },

  async inAnyOrder(trx, load) {
    const references = await rowsOf(
      trx,
      sql`select conrelid::regclass::text as "table", conname as name, pg_get_constraintdef(oid) as definition
        from pg_constraint where contype = 'f' and connamespace = to_regnamespace(quote_ident(current_schema()))`,
    );
    for (const { table, name } of references) {
      await sql`alter table ${sql.raw(table)} drop constraint ${sql.id(name)}`.execute(trx);
    }
    await load();
    for (const { table, name, definition } of references) {
      await sql`alter table ${sql.raw(table)} add constraint ${sql.id(name)} ${sql.raw(definition)}`.execute(trx);
    }
  },
};

/** Whether a server is running on this database: each keeps one connection for live updates. */
export async function isPostgresInUse(db) {
  const servers = sql`select 1 from pg_stat_activity where datname = current_database() and application_name = ${LISTENER_NAME}`;
  return (await rowsOf(db, servers)).length > 0;
}

export async function moveTablesTo(trx, schema) {
  await sql`create schema ${sql.id(schema)}`.execute(trx);
  for (const table of await postgresUpkeep.tableNames(trx)) {
    await sql`alter table ${sql.table(table)} set schema ${sql.id(schema)}`.execute(trx);
  }
}
