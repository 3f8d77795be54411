import { invalid, notFound } from '../errors.js';
import { TABLES } from '../tables/index.js';

/** What an action sees: it reads and changes a RecordSet, and keeps a journal so that the changes can be taken back. */
export class Draft {
  journal = [];

  constructor(set, companyId, version) {
    Object.assign(this, { set, companyId, version });
  }

  get company() {
    return this.get('companies', this.companyId);
  }

  get(table, id) {
    return this.set.get(table, id);
  }

  need(table, id) {
    const row = this.get(table, id);
    if (!row) throw notFound(TABLES[table].noun);
    return row;
  }

  all(table) {
    return this.set.all(table);
  }

  by(table, field, value) {
    return this.set.by(table, field, value);
  }

  everBy(table, field, value) {
    return this.set.everBy(table, field, value);
  }

  /** Fields that are left out start blank; names that the table lacks are ignored, so an input can be spread in. */
  add(table, fields) {
    if (this.set.get(table, fields.id)) throw invalid('That id is already in use', 'id');
    return this.#write(table, { id: fields.id, companyId: this.companyId, ...TABLES[table].blank }, fields);
  }

  patch(table, id, fields) {
    return this.#write(table, this.need(table, id), fields);
  }

  remove(table, id) {
    const before = this.need(table, id);
    this.journal.push({ table, id, before });
    this.set.set(table, id, undefined);
    return before;
  }

  /** Takes back everything after the first `length` journal entries. */
  rollBack(length = 0) {
    while (this.journal.length > length) {
      const { table, id, before } = this.journal.pop();
      this.set.set(table, id, before);
    }
  }

  #write(table, base, fields) {
    const { blank, inPlay } = TABLES[table];
    const row = { ...base, version: this.version };
    for (const name in fields) if (name in blank && fields[name] !== undefined) row[name] = fields[name];
    row.inPlay = Boolean(inPlay(row));
    this.journal.push({ table, id: row.id, before: this.set.get(table, row.id) });
    this.set.set(table, row.id, row);
    return row;
  }
}
