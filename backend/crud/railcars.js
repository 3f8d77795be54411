import { sql } from 'kysely';
import { parseCarSearch } from '../../domain/carNumber.js';
import { carView } from '../../domain/rail/views.js';
import { IN_PLAY } from '../core/ledger/rows.js';
import { pageOf } from '../core/paging.js';
import { matching, rowsOf } from './records.js';

// Written as in its index, which keeps a search by digits from reading every visit.
const LAST_DIGITS = sql`substr("carNumber", length("carNumber") - 2)`;

/** `matchesCarSearch` in SQL. */
function searched(query, text) {
  const search = parseCarSearch(text);
  if (!search) return query.where((row) => row.lit(false));
  const { mark, digits } = search;
  const patterns = [`${mark}% %${digits}`];
  if (digits.startsWith('0')) patterns.push(`${mark}% ${digits.replace(/^0+/, '')}`);
  if (mark) patterns.push(`${mark}% ${digits}%`);
  const narrowed = !mark && Number(digits) >= 100 ? query.where(LAST_DIGITS, '=', digits.slice(-3)) : query;
  return narrowed.where((row) => row.or(patterns.map((pattern) => row('carNumber', 'like', pattern))));
}

/** Newest visit first, unless sorted otherwise. Sorting by a time leaves out the cars that lack it. */
export async function listCars(tx, { q, sort, direction, cursor, limit, ...filters }) {
  let query = matching(rowsOf(tx.db, tx.companyId, 'railcars').where('voided', '=', false), filters);
  if (filters.status && filters.status !== 'departed') query = query.where(IN_PLAY);
  if (q) query = searched(query, q);
  if (sort) query = query.where(sort, 'is not', null);
  const order = { orderBy: [sort ?? 'createdAt', 'id'], descending: direction !== 'asc' };
  const page = await pageOf(query, order, { cursor, limit });
  return { ...page, items: page.items.map((car) => carView(tx.records, car, tx.now)) };
}
