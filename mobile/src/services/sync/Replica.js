import { Draft } from '../../../../domain/records/Draft.js';
import { RecordSet } from '../../../../domain/records/RecordSet.js';

/** The server's records as last heard of, with the device's pending actions applied on top. */
export class Replica {
  seq = null;
  epoch = null;
  /** Table to id to row: the server's rows alone. */
  served = new Map();
  #unshown = [];

  constructor(companyId) {
    this.records = new Draft(new RecordSet(), companyId, 0);
  }

  #serve(table, id, row) {
    if (!this.served.has(table)) this.served.set(table, new Map());
    if (row) this.served.get(table).set(id, row);
    else this.served.get(table).delete(id);
    this.#unshown.push([table, id, row]);
  }

  /** Takes in changes that continue from here, or a whole snapshot. False when there is a gap. */
  receive({ from, seq, epoch, rows, removed }) {
    const current = epoch === this.epoch;
    if (from !== null && current && seq <= this.seq) return true;
    if (!rows || (from !== null && !(current && from <= this.seq))) return false;
    if (from === null) {
      for (const [table, held] of this.served) for (const id of [...held.keys()]) this.#serve(table, id, undefined);
    }
    for (const table in rows) for (const row of rows[table]) this.#serve(table, row.id, row);
    for (const table in removed) for (const id of removed[table]) this.#serve(table, id, undefined);
    Object.assign(this, { seq, epoch });
    return true;
  }

  /** Holds a row that a screen fetched, so that actions can work on it. One newer than the rest would count twice. */
  remember(table, row) {
    const wanted = !this.served.get(table)?.has(row.id) && row.version <= this.seq;
    if (wanted) this.#serve(table, row.id, row);
    return wanted;
  }

  /** Applies `rule(records)`; one that throws leaves nothing behind. Gives its result and its journal entries. */
  attempt(rule) {
    const start = this.records.journal.length;
    try {
      return { result: rule(this.records), touched: this.records.journal.slice(start) };
    } catch (error) {
      this.records.rollBack(start);
      return { error, touched: [] };
    }
  }

  /** Takes back every pending action, and shows what the server has sent since. */
  reset() {
    this.records.rollBack();
    for (const [table, id, row] of this.#unshown.splice(0)) this.records.set.set(table, id, row);
  }
}
