import { useState } from 'react';
import { leftOn, linesOf } from '@domain/goods/shipments.js';
import { useCan, useRecords } from '../../hooks/data';
import { ActionRow } from '../kit';
import { progressOf, withCommodities } from './common';
import { HandleSheet } from './HandleSheet';

function workOn(records, { shipmentId, arrivedAt, loadState, inPlay }) {
  const shipment = records.get('shipments', shipmentId);
  if (!shipment?.inPlay || !arrivedAt || !inPlay) return { lines: [] };
  const inbound = shipment.direction === 'inbound';
  const lines =
    loadState === (inbound ? 'empty' : 'loaded')
      ? []
      : linesOf(records, shipmentId).filter((line) => leftOn(line).gt(0));
  return { shipment, verb: inbound ? 'Unload' : 'Load', lines: withCommodities(records, lines) };
}

/** Unload or Load, once for each line of the car's shipment that has something left. */
export function CarGoodsRows({ car }) {
  const { shipment, verb, lines } = useRecords((records) => workOn(records, car), [car]);
  const [handled, setHandled] = useState(null);
  if (!useCan('goods.work')) return null;
  return (
    <>
      {lines.map((line) => (
        <ActionRow
          key={line.id}
          icon="cube-outline"
          tone="green"
          title={`${verb} ${line.commodity.name}`}
          subtitle={progressOf(line, line.commodity)}
          onPress={() => setHandled({ shipment, line })}
        />
      ))}
      {handled ? <HandleSheet {...handled} railcarId={car.id} onClose={() => setHandled(null)} /> : null}
    </>
  );
}
