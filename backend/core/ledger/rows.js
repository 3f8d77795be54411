import { CompiledQuery, sql } from 'kysely';
import { TABLES } from '../../../domain/tables/index.js';

// The SQL that every write runs, written out because building it each time would cost more than running it.

const ROWS_PER_INSERT = 100;
const VALUES_PER_SELECT = 500;
const TABLE_NAMES = Object.keys(TABLES);

export function* chunksOf(list, size) {
  for (let start = 0; start < list.length; start += size) yield list.slice(start, start + size);
}

/** A partial index on rows in play serves a query only when the condition is written out like this. */
export const IN_PLAY = sql.raw('"inPlay" = true');

/** The net effect of a journal, as table to `[{id, before, after}]` in the order that the rows were first touched. */
export function netChanges(journal, set) {
  const tables = new Map();
  for (const { table, id, before } of journal) {
    if (!tables.has(table)) tables.set(table, new Map());
    const rows = tables.get(table);
    if (!rows.has(id)) rows.set(id, { id, before, after: set.get(table, id) });
  }
  return new Map([...tables].map(([table, rows]) => [table, [...rows.values()]]));
}

export function createRows({ placeholder }) {
  const texts = new Map();

  /** Runs SQL whose parameters are written "?". `write` makes its text, once for each `key`. */
  async function run(db, key, write, parameters) {
    if (!texts.has(key)) {
      let number = 0;
      texts.set(
        key,
        write().replace(/\?/g, () => placeholder(++number)),
      );
    }
    return (await db.executeQuery(CompiledQuery.raw(texts.get(key), parameters))).rows;
  }

  const query = (db, text, parameters) => run(db, text, () => text, parameters);

  function insert(db, table, rows) {
    const columns = Object.keys(rows[0]);
    const write = () => {
      const values = Array(rows.length).fill(`(${columns.map(() => '?')})`);
      return `insert into "${table}" (${columns.map((column) => `"${column}"`)}) values ${values}`;
    };
    const parameters = [];
    for (const row of rows) for (const column of columns) parameters.push(row[column]);
    return run(db, `${table} ${rows.length}`, write, parameters);
  }

  function update(db, table, row, columns) {
    const text = `update "${table}" set ${columns.map((column) => `"${column}" = ?`)} where "companyId" = ? and id = ?`;
    return query(db, text, [...columns.map((column) => row[column]), row.companyId, row.id]);
  }

  async function saveTable(db, table, changes) {
    const { exclusive = [] } = TABLES[table];
    const updates = changes.filter(({ before, after }) => before && after);
    // Unique indexes are checked row by row, so rows that swap values first let go of them.
    for (const { before, after } of updates.length > 1 ? updates : []) {
      const held = exclusive.filter((column) => before[column] !== null && before[column] !== after[column]);
      const released = Object.fromEntries(held.map((column) => [column, null]));
      if (held.length) await update(db, table, { ...before, ...released }, held);
    }
    for (const { before, after } of updates) {
      const columns = Object.keys(after).filter((column) => after[column] !== before[column]);
      if (columns.length) await update(db, table, after, columns);
    }
    const added = changes.filter(({ before, after }) => !before && after).map(({ after }) => after);
    for (const rows of chunksOf(added, ROWS_PER_INSERT)) await insert(db, table, rows);
  }

  return {
    query,
    insert,

    /** A company's rows whose `field` is one of `values`; with no field, all of them. */
    async select(db, companyId, { table, field, values, onlyInPlay }) {
      const all = `select * from "${table}" where "companyId" = ?${onlyInPlay ? ' and "inPlay" = true' : ''}`;
      if (!field) return query(db, all, [companyId]);
      const rows = [];
      for (const chunk of chunksOf(values, VALUES_PER_SELECT)) {
        const text = `${all} and "${field}" in (${chunk.map(() => '?')})`;
        for (const row of await query(db, text, [companyId, ...chunk])) rows.push(row);
      }
      return rows;
    },

    async save(db, changes) {
      const tables = TABLE_NAMES.filter((table) => changes.has(table));
      for (const table of tables) await saveTable(db, table, changes.get(table));
      for (const table of tables.reverse()) {
        for (const { id, before, after } of changes.get(table)) {
          if (!before || after) continue;
          await query(db, `delete from "${table}" where "companyId" = ? and id = ?`, [before.companyId, id]);
        }
      }
    },
  };
}
