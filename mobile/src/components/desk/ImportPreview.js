import { useState } from 'react';
import { departCar, releaseCar } from '@domain/actions/railcars';
import { DATE_ORDERS, IMPORT_OUTCOMES } from '@domain/lists/columns';
import { perform } from '../../hooks/data';
import { plural } from '../../utils/format';
import { Banner, Button, Card, Chips, ChipsField, DataList, ListCard, Pill, Stack, Text, useIsWide } from '../kit';
import { ImportColumns } from './ImportColumns';

const PROPOSALS = { release: { action: releaseCar, label: 'Release' }, depart: { action: departCar, label: 'Depart' } };
const needsALook = (row) => row.hasNotes || row.outcome === 'error' || row.outcome === 'skipped';

function HowItWasRead({ preview, onChoose }) {
  const { columns, sheets, sheet, dateQuestion, dateOrder, ignored, ignoredCount } = preview;
  const [open, setOpen] = useState(false);
  const used = columns.filter((column) => column.field).length;
  const summary = [
    columns.length
      ? `${used} of ${plural(columns.length, 'column')} used.`
      : 'Read as plain text, for car numbers only.',
    ignoredCount > 0 && `${plural(ignoredCount, 'line')} with no car passed over.`,
  ];
  const orders = Object.entries(DATE_ORDERS).map(([value, label]) => ({
    value,
    label: dateQuestion?.[value] ?? label,
  }));
  const more = columns.length > 0 || ignoredCount > 0;
  const toggle = {
    label: open ? 'Hide' : columns.length ? 'Check the columns' : 'Show',
    onPress: () => setOpen(!open),
  };
  return (
    <Card title="How the list was read" action={more && toggle}>
      <Text>{summary.filter(Boolean).join(' ')}</Text>
      {sheets.length > 1 ? (
        <ChipsField
          label="Several sheets hold cars. Import them one at a time."
          options={sheets.map((name) => ({ value: name, label: name }))}
          value={sheet}
          onChange={(name) => onChoose({ sheet: name, mapping: undefined })}
        />
      ) : null}
      {dateQuestion || dateOrder ? (
        <ChipsField
          label={dateQuestion ? `Which date is ${dateQuestion.text}?` : 'Order of dates'}
          error={dateQuestion ? 'Choose one to go on. The whole list is read that way.' : undefined}
          options={orders}
          value={dateOrder}
          onChange={(order) => onChoose({ dateOrder: order })}
        />
      ) : null}
      {open ? <ImportColumns columns={columns} onChange={(mapping) => onChoose({ mapping })} /> : null}
      {open && ignoredCount > 0 ? (
        <Stack gap="xs">
          <Text variant="label">Passed over</Text>
          {ignored.map(({ line, text }) => (
            <Text key={line} variant="secondary">{`Line ${line}: ${text}`}</Text>
          ))}
        </Stack>
      ) : null}
    </Card>
  );
}

/** Every row of a list with what importing does to it. Without `onChoose`, the import has been made. */
export function ImportPreview({ preview, onChoose }) {
  const wide = useIsWide();
  const [filter, setFilter] = useState('all');
  const [accepted, setAccepted] = useState([]);
  const rows = preview.rows.map((row, id) => ({ ...row, id }));
  const filters = [
    { value: 'all', label: 'All', rows },
    { value: 'look', label: 'To look at', rows: rows.filter(needsALook) },
    ...Object.entries(IMPORT_OUTCOMES).map(([value, { label }]) => ({
      value,
      label,
      rows: rows.filter((row) => row.outcome === value),
    })),
  ].filter((each) => each.rows.length > 0);
  const shown = filters.find((each) => each.value === filter) ?? filters[0];

  function proposalButton({ proposal, carNumber }) {
    if (!proposal) return null;
    const { action, label } = PROPOSALS[proposal.verb];
    const key = `${proposal.verb} ${carNumber}`;
    if (accepted.includes(key)) return <Pill label="Accepted" tone="green" />;
    async function accept() {
      await perform(action, { id: proposal.railcarId, at: proposal.at });
      setAccepted((keys) => [...keys, key]);
    }
    return <Button small variant="secondary" title={label} onPress={accept} />;
  }

  const { created, updated, error } = preview.counts;
  const header = (
    <>
      {onChoose ? (
        <HowItWasRead preview={preview} onChoose={onChoose} />
      ) : (
        <Banner
          tone={error ? 'amber' : 'green'}
          icon="checkmark-circle"
          title={`Imported: ${created} new, ${updated} updated`}
          message={error ? `${plural(error, 'row')} had an error. Correct the list and import it again.` : undefined}
        />
      )}
      <Chips
        label="Show"
        scroll={!wide}
        options={filters.map(({ value, label, rows: some }) => ({ value, label, count: some.length }))}
        value={shown.value}
        onChange={setFilter}
      />
    </>
  );
  const reason = (row) => <Text tone={row.hasNotes ? 'amber' : undefined}>{row.message}</Text>;
  return (
    <DataList
      items={shown.rows}
      header={header}
      columns={[
        { key: 'carNumber', title: 'Car', width: 170 },
        { key: 'line', title: 'Line', width: 70 },
        { key: 'outcome', title: 'Result', width: 130, render: (row) => <Pill {...IMPORT_OUTCOMES[row.outcome]} /> },
        { key: 'message', title: 'Reason', render: reason },
        rows.some((row) => row.proposal) && {
          key: 'proposal',
          title: '',
          width: 130,
          controls: true,
          render: proposalButton,
        },
      ]}
      renderCard={(row) => (
        <ListCard
          title={row.carNumber || 'No number'}
          subtitle={`Line ${row.line}`}
          pills={[IMPORT_OUTCOMES[row.outcome]]}
          footer={proposalButton(row)}
        >
          {reason(row)}
        </ListCard>
      )}
    />
  );
}
