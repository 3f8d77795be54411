import { notFound } from '../../domain/errors.js';
import { TABLES } from '../../domain/tables/index.js';

/** The start of every query for a company's rows. */
export const rowsOf = (db, companyId, table) =>
  db.selectFrom(table).selectAll(table).where(`${table}.companyId`, '=', companyId);

export async function needRow(db, companyId, table, id) {
  const row = await rowsOf(db, companyId, table).where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound(TABLES[table].noun);
  return row;
}

/** Narrows a query to the `filters` that have a value. */
export const matching = (query, filters) =>
  Object.entries(filters).reduce(
    (narrowed, [column, value]) => (value == null ? narrowed : narrowed.where(column, '=', value)),
    query,
  );

/** A join condition. An id is unique only within its company. */
export const sameCompany = (table, column, companyId) => (join) =>
  join.onRef(`${table}.id`, '=', column).on(`${table}.companyId`, '=', companyId);
