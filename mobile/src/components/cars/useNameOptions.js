import { useRecords } from '../../hooks/data';

/** A table's records as a picker's options, by name. */
export const useNameOptions = (table) =>
  useRecords(
    (records) =>
      records
        .all(table)
        .map((row) => ({ value: row.id, label: row.name }))
        .sort((a, b) => a.label.localeCompare(b.label)),
    [table],
  );
