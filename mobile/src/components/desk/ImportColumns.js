import { LIST_FIELDS } from '@domain/lists/columns';
import { Grid, SelectField } from '../kit';

const FIELD_OPTIONS = Object.entries(LIST_FIELDS).map(([value, label]) => ({ value, label }));

/** What each column of the list is read as. `onChange` gets `{field: column}`. */
export function ImportColumns({ columns, onChange }) {
  function choose(changed, field) {
    const others = columns.flatMap((column, index) =>
      column.field && index !== changed ? [[column.field, index]] : [],
    );
    onChange(Object.fromEntries(field ? [...others, [field, changed]] : others));
  }

  return (
    <Grid columns={1}>
      {columns.map(({ heading, field, samples }, index) => (
        <SelectField
          key={index}
          label={heading || `Column ${index + 1}`}
          hint={samples.filter(Boolean).slice(0, 2).join(', ') || 'Empty'}
          placeholder="Not imported"
          options={FIELD_OPTIONS}
          value={field}
          onChange={(chosen) => choose(index, chosen)}
        />
      ))}
    </Grid>
  );
}
