import { useState } from 'react';
import { useRecords } from '../../hooks/data';
import { CarGoodsRows } from '../goods/CarGoodsRows';
import { itemView } from '../goods/common';
import { MoveSheet } from '../goods/ItemSheets';
import { ActionRow } from '../kit';

function MoveRow({ item }) {
  const view = useRecords((records) => itemView(records, item), [item]);
  const [moving, setMoving] = useState(false);
  return (
    <>
      <ActionRow
        icon="move-outline"
        tone="green"
        title={`Move ${view.commodity.name}`}
        subtitle={`Now at ${view.code}`}
        onPress={() => setMoving(true)}
      />
      {moving && <MoveSheet item={view} onClose={() => setMoving(false)} />}
    </>
  );
}

/** The form that does an unload, load or move task's work. Finishing that work closes the task. */
export function TaskWork({ task: { type, linkId } }) {
  const [car, item] = useRecords(
    (records) => ['railcars', 'items'].map((table) => records.get(table, linkId)),
    [linkId],
  );
  if (car && (type === 'unload' || type === 'load')) return <CarGoodsRows car={car} />;
  return item && type === 'move' ? <MoveRow item={item} /> : null;
}
