import { decimal } from '../decimal.js';

export const linesOf = (records, shipmentId) =>
  [...records.everBy('shipmentLines', 'shipmentId', shipmentId)].sort((a, b) => a.position - b.position);

export const shipmentView = (records, shipment) => ({ ...shipment, lines: linesOf(records, shipment.id) });

export const isTouched = (line) => decimal(line.handledQty).gt(0);

/** A line that was closed short, or handled over, has nothing left. */
export function leftOn(line) {
  const left = decimal(line.quantity).minus(line.handledQty);
  return line.shortReason || left.lt(0) ? decimal(0) : left;
}

function statusOf(records, shipment, lines) {
  if (lines.length && lines.every((line) => leftOn(line).eq(0))) return 'completed';
  if (lines.some(isTouched)) return 'in_progress';
  return records.everBy('railcars', 'shipmentId', shipment.id).some((car) => car.arrivedAt) ? 'arrived' : 'planned';
}

/** Sets or clears the end of a shipment and of its lines. */
export function setEnd(records, shipmentId, fields) {
  for (const line of linesOf(records, shipmentId)) {
    if (line.endedAt !== fields.endedAt) records.patch('shipmentLines', line.id, { endedAt: fields.endedAt });
  }
  return records.patch('shipments', shipmentId, fields);
}

/** The status follows from the lines and the cars; `at` dates the steps that it newly reaches. */
export function refreshStatus(records, shipmentId, at) {
  const shipment = records.need('shipments', shipmentId);
  if (shipment.status === 'cancelled') return shipment;
  const lines = linesOf(records, shipmentId);
  const status = statusOf(records, shipment, lines);
  if (status === shipment.status) return shipment;
  return setEnd(records, shipmentId, {
    status,
    arrivedAt: status === 'planned' ? null : (shipment.arrivedAt ?? at),
    startedAt: shipment.startedAt ?? (lines.some(isTouched) ? at : null),
    endedAt: status === 'completed' ? at : null,
  });
}

export function followCarArrival(records, { before, car }, act) {
  if (before?.shipmentId === car.shipmentId && before.arrivedAt === car.arrivedAt) return;
  for (const shipmentId of new Set([before?.shipmentId, car.shipmentId])) {
    if (shipmentId && records.get('shipments', shipmentId)) refreshStatus(records, shipmentId, car.arrivedAt ?? act.at);
  }
}

export function warnOfGoodsAboard(records, { car, event }, act) {
  if (event.kind !== 'released' || !car.shipmentId || car.loadState === 'empty') return;
  const shipment = records.get('shipments', car.shipmentId);
  if (shipment?.direction !== 'inbound' || shipment.status === 'cancelled') return;
  if (linesOf(records, shipment.id).some((line) => leftOn(line).gt(0))) {
    act.warn('goods_remain', `${car.carNumber} is not empty: ${shipment.reference} has goods left to unload`);
  }
}
