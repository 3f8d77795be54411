import { LRUCache } from 'lru-cache';
import { RecordSet } from '../../../domain/records/RecordSet.js';
import { TABLES } from '../../../domain/tables/index.js';
import { changesBetween, isResident } from './changes.js';

const MAX_ROWS = 150_000;

/** The resident rows of recently active companies. Each use checks them against the company's counter. */
export function createMemory(rows) {
  const companies = new LRUCache({
    maxSize: MAX_ROWS,
    sizeCalculation: ({ set }) => Math.min(set.size + 100, MAX_ROWS),
  });

  async function load(db, companyId) {
    const set = new RecordSet();
    for (const table of Object.keys(TABLES).filter(isResident)) {
      for (const row of await rows.select(db, companyId, { table, onlyInPlay: true })) set.set(table, row.id, row);
    }
    return set;
  }

  async function catchUp(db, companyId, known, { seq, epoch }) {
    if (known?.epoch !== epoch) return null;
    const changes = await changesBetween(db, rows, companyId, known.seq, seq, isResident);
    if (!changes) return null;
    for (const [table, changed] of Object.entries(changes.rows)) {
      for (const row of changed) known.set.set(table, row.id, row.inPlay ? row : undefined);
      for (const id of changes.removed[table] ?? []) known.set.set(table, id, undefined);
    }
    return known.set;
  }

  return {
    /** The company's rows as of `counter`. The caller holds the company's lock. */
    async at(db, companyId, counter) {
      const known = companies.get(companyId);
      if (known?.seq === counter.seq && known.epoch === counter.epoch) return known.set;
      companies.delete(companyId);
      return (await catchUp(db, companyId, known, counter)) ?? load(db, companyId);
    },
    keep: (companyId, set, { seq, epoch }) => companies.set(companyId, { set, seq, epoch }),
    forget: (companyId) => companies.delete(companyId),
  };
}
