import fs from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { sql } from 'kysely';

export const UPGRADE_COPIES = 'before-upgrade';

/** What migrating, backing up and restoring need of SQLite. postgresUpkeep.js has the same for PostgreSQL. */
export const sqliteUpkeep = (writer) => ({
  async tableNames(db) {
    const { rows } =
      await sql`select name from sqlite_schema where type = 'table' and name not glob 'sqlite_*'`.execute(db);
    return rows.map(({ name }) => name);
  },

  // A write transaction already has the whole file to itself.
  async lockSchema() {},

  /** Gives the copy's path. */
  copyBeforeUpgrade() {
    const folder = path.join(path.dirname(writer.name), UPGRADE_COPIES);
    const copy = path.join(folder, `${new Date().toISOString().replaceAll(':', '-')}.sqlite`);
    fs.mkdirSync(folder, { recursive: true });
    writer.prepare('vacuum into ?').run(copy);
    return copy;
  },

  /** Every row of a table, `size` at a time. */
  async *scan(trx, table, size) {
    for (let last = 0; ;) {
      const query = sql`select rowid as _row, * from ${sql.table(table)} where rowid > ${last} order by rowid limit ${size}`;
      const { rows } = await query.execute(trx);
      if (!rows.length) return;
      last = rows.at(-1)._row;
      yield rows.map(({ _row, ...row }) => row);
    }
  },

  /** Lets `load` insert rows in any order, and checks their references afterwards. */
  async inAnyOrder(trx, load) {
    await sql`pragma defer_foreign_keys = on`.execute(trx);
    await load();
  },
});

/** Whether another process has the file open. A file too damaged to open is not in use. */
export function isSqliteInUse(file) {
  if (!fs.existsSync(file)) return false;
  const probe = new Database(file, { timeout: 0 });
  try {
    probe.exec('pragma locking_mode = exclusive; begin exclusive');
    return false;
  } catch (error) {
    return error.code === 'SQLITE_BUSY';
  } finally {
    probe.close();
  }
}
