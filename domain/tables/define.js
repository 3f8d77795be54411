const BLANKS = { boolean: false, list: Object.freeze([]) };

/**
 * Declares a kind of record. Each also has `id`, `companyId`, `version` and `inPlay`.
 * - `fields`: name to type (id, text, integer, number, decimal, boolean, date, instant, list, object); "?" allows null.
 * - `inPlay(row)`: whether devices keep the row for work without signal. It may not depend on the time.
 * - `resident`: the server keeps the rows in play in memory too. Right for small tables that many actions read.
 * - `deviceLimit`: devices get only this many of the most recently changed rows.
 * - `exclusive`: fields under a unique index whose values rows can swap in one write.
 */
export function defineTable({ fields, inPlay = () => true, ...options }) {
  const blank = Object.fromEntries(Object.entries(fields).map(([name, type]) => [name, BLANKS[type] ?? null]));
  return { fields, blank, inPlay, ...options };
}

export const never = () => false;
