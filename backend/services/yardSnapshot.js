import { Draft } from '../../domain/records/Draft.js';
import { RecordSet } from '../../domain/records/RecordSet.js';

const TABLES_READ = [
  'companies',
  'users',
  'customers',
  'commodities',
  'contracts',
  'yards',
  'tracks',
  'spots',
  'blueFlags',
  'railcars',
];

/** The rail records at one moment, for slow work that must not hold the company's lock. */
export function snapshotOf(records) {
  const set = new RecordSet();
  for (const table of TABLES_READ) for (const row of records.all(table)) set.set(table, row.id, row);
  return new Draft(set, records.company.id);
}
