import { sql } from 'kysely';
import { invalid } from '../../domain/errors.js';

const encode = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');

function decode(cursor, columns) {
  const fits = (value, index) =>
    columns[index].numeric ? Number.isInteger(value) && Math.abs(value) < 2 ** 31 : /^[^\0]*$/.test(value.toString());
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    if (values.length === columns.length && values.every(fits)) {
      return values.map((value, index) => (columns[index].numeric ? value : String(value)));
    }
  } catch {
    // Refused below, like any other cursor that we did not hand out.
  }
  throw invalid('That cursor is not from this list', 'cursor');
}

/**
 * One page of a Kysely select, as `{items, nextCursor}`. Pages follow the sort key, so a late one costs no more than the
 * first. `orderBy` lists selected columns that are never null and together unique; write a whole-number one as
 * `{name, numeric: true}`.
 */
export async function pageOf(query, { orderBy, descending = false }, { cursor, limit }) {
  const columns = orderBy.map((column) => (column.name ? column : { name: column }));
  let page = query.limit(limit + 1);
  for (const { name } of columns) page = page.orderBy(name, descending ? 'desc' : 'asc');
  if (cursor) {
    const [names, values] = [sql.join(columns.map(({ name }) => sql.ref(name))), sql.join(decode(cursor, columns))];
    page = page.where(sql`(${names}) ${sql.raw(descending ? '<' : '>')} (${values})`);
  }
  const rows = await page.execute();
  const items = rows.slice(0, limit);
  const keyOf = (row) => columns.map(({ name }) => row[name.split('.').pop()]);
  return { items, nextCursor: rows.length > limit ? encode(keyOf(items.at(-1))) : null };
}

export const unpaged = (items) => ({ items, nextCursor: null });

/** A condition that `column` contains `text`, whatever the letter case, with no character of it special. */
export const contains = (column, text) =>
  sql`lower(${sql.ref(column)}) like lower(${`%${text.replace(/[\\%_]/g, '\\$&')}%`}) escape '\\'`;
