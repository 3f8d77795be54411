import { TABLES } from '../../../domain/tables/index.js';

// What changed in a company between two values of its counter. Devices and the server's own memory catch up with it.

const MAX_WRITES = 2000;
const MAX_ROWS = 20_000;

/** `{rows, removed, actionIds}`, or null when starting afresh is the shorter way. */
export async function changesBetween(db, rows, companyId, from, to, wantsTable = () => true) {
  if (from > to || to - from > MAX_WRITES) return null;
  const writes = await rows.query(
    db,
    'select "actionId", changed from writes where "companyId" = ? and seq > ? and seq <= ?',
    [companyId, from, to],
  );
  const ids = new Map();
  let count = 0;
  for (const { changed } of writes) {
    for (const table of Object.keys(changed).filter(wantsTable)) {
      if (!ids.has(table)) ids.set(table, new Set());
      for (const id of changed[table]) ids.get(table).add(id);
      count += changed[table].length;
    }
  }
  if (writes.length < to - from || count > MAX_ROWS) return null;

  const changes = { rows: {}, removed: {}, actionIds: writes.map((write) => write.actionId) };
  for (const [table, wanted] of ids) {
    changes.rows[table] = await rows.select(db, companyId, { table, field: 'id', values: [...wanted] });
    for (const row of changes.rows[table]) wanted.delete(row.id);
    if (wanted.size) changes.removed[table] = [...wanted];
  }
  return changes;
}

export const isResident = (table) => Boolean(TABLES[table].resident);
