import { Draft } from '../../../domain/records/Draft.js';
import { TABLES } from '../../../domain/tables/index.js';

/** Thrown when a rule reads rows that are not in memory. The caller loads them and runs the rule again. */
export class NotLoaded {
  constructor(wanted) {
    this.wanted = wanted;
  }
}

const keyOf = (table, field, value, onlyInPlay) => `${table} ${field} ${onlyInPlay} ${value}`;

/** A draft over the resident rows that knows what else has been loaded, so that its answers are always the database's. */
export class LoadingDraft extends Draft {
  #loaded = new Set();
  #borrowed = [];

  #require(table, field, value, onlyInPlay) {
    if ((onlyInPlay && TABLES[table].resident) || (field && value == null)) return;
    if (this.#loaded.has(keyOf(table, field, value, onlyInPlay))) return;
    throw new NotLoaded({ table, field, values: [value], onlyInPlay });
  }

  get(table, id) {
    const row = super.get(table, id);
    if (!row) this.#require(table, 'id', id, false);
    return row;
  }

  all(table) {
    this.#require(table, null, null, true);
    return super.all(table);
  }

  by(table, field, value) {
    this.#require(table, field, value, true);
    return super.by(table, field, value);
  }

  everBy(table, field, value) {
    this.#require(table, field, value, false);
    return super.everBy(table, field, value);
  }

  /** Takes in the answer to `wanted`. */
  borrow({ table, field = null, values = [null], onlyInPlay = false }, rows) {
    for (const value of values) this.#loaded.add(keyOf(table, field, value, onlyInPlay));
    for (const row of rows) {
      if (this.set.get(table, row.id)) continue;
      this.set.set(table, row.id, row);
      this.#borrowed.push({ table, id: row.id });
    }
  }

  /** Leaves only resident rows in the set. */
  tidy() {
    for (const { table, id } of [...this.#borrowed, ...this.journal]) {
      if (!TABLES[table].resident || !this.set.get(table, id)?.inPlay) this.set.set(table, id, undefined);
    }
  }
}
