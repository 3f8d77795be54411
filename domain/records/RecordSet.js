const NONE = Object.freeze([]);

/** Rows by id, with a list that keeps its identity until they change, so that screens can skip rendering. */
class Group {
  rows = new Map();
  #list = NONE;

  get list() {
    return (this.#list ??= [...this.rows.values()]);
  }

  set(id, row) {
    if (row) this.rows.set(id, row);
    else this.rows.delete(id);
    this.#list = null;
  }
}

/** Groups rows by `keyOf`, leaving out those whose key is null. */
class Index {
  #groups = new Map();

  constructor(keyOf, rows) {
    this.keyOf = keyOf;
    for (const row of rows) this.replace(undefined, row);
  }

  get(key) {
    return this.#groups.get(key)?.list ?? NONE;
  }

  replace(before, after) {
    const [from, to] = [before && this.keyOf(before), after && this.keyOf(after)];
    if (from != null && from !== to) {
      const group = this.#groups.get(from);
      group.set(before.id, undefined);
      if (!group.rows.size) this.#groups.delete(from);
    }
    if (to == null) return;
    if (!this.#groups.has(to)) this.#groups.set(to, new Group());
    this.#groups.get(to).set(after.id, after);
  }
}

/** One company's records in memory. Rows are never changed in place. An index is built when it is first asked for. */
export class RecordSet {
  #tables = new Map();

  #table(name) {
    if (!this.#tables.has(name)) this.#tables.set(name, { rows: new Map(), indexes: new Map() });
    return this.#tables.get(name);
  }

  #index(table, name, keyOf) {
    const { rows, indexes } = this.#table(table);
    if (!indexes.has(name)) indexes.set(name, new Index(keyOf, rows.values()));
    return indexes.get(name);
  }

  get size() {
    let size = 0;
    for (const { rows } of this.#tables.values()) size += rows.size;
    return size;
  }

  get(table, id) {
    return this.#table(table).rows.get(id);
  }

  /** Every row in play, in no set order. */
  all(table) {
    return this.#index(table, '', (row) => row.inPlay).get(true);
  }

  /** The rows in play whose `field` is `value`. Null matches nothing. */
  by(table, field, value) {
    return this.#index(table, field, (row) => (row.inPlay ? row[field] : null)).get(value);
  }

  /** Like `by`, with the rows that are out of play too. */
  everBy(table, field, value) {
    return this.#index(table, `ever ${field}`, (row) => row[field]).get(value);
  }

  /** Stores a row, or removes it when `row` is undefined. */
  set(table, id, row) {
    const { rows, indexes } = this.#table(table);
    const before = rows.get(id);
    if (row) rows.set(id, row);
    else rows.delete(id);
    for (const index of indexes.values()) index.replace(before, row);
  }
}
