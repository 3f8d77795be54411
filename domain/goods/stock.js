import { latest } from '../calendar.js';
import { doneBy } from '../crew/tasks.js';
import { decimal, sum, toQuantity } from '../decimal.js';
import { invalid, RuleError } from '../errors.js';
import { changeCar } from '../rail/changeCar.js';
import { amountOf } from './quantities.js';
import { leftOn, refreshStatus } from './shipments.js';

// The steps that receiving, shipping, moving and adjusting are made of. Movements are only ever added.

export function addMovement(records, item, movement, act) {
  const { rootItemId, customerId, commodityId } = item;
  records.add('movements', {
    id: act.newId(`${movement.kind} ${item.id}`),
    itemId: item.id,
    rootItemId,
    customerId,
    commodityId,
    byUserId: act.user.id,
    recordedAt: act.now,
    lat: act.lat,
    lng: act.lng,
    ...movement,
    quantity: toQuantity(movement.quantity),
  });
}

/** When the action happens to this item. With no time given, a device clock that ran a little ahead refuses nothing. */
export function timeFor(item, act) {
  if (!act.atGiven) return latest(act.at, item.movedAt);
  if (act.at < item.receivedAt) throw invalid('These goods had not been received by then', 'at');
  return act.at;
}

/** A quantity of 0 closes the item, at the time of its latest movement. */
export function changeItem(records, item, { quantity, locationId }, at) {
  const movedAt = latest(item.movedAt, at);
  const shippedAt = decimal(quantity).eq(0) ? movedAt : null;
  return records.patch('items', item.id, { quantity: toQuantity(quantity), locationId, movedAt, shippedAt });
}

export function refuseMoreThanStock(items, quantity, { unit }) {
  const stock = sum(items.map((item) => item.quantity));
  if (quantity.gt(stock)) throw invalid(`Only ${amountOf(stock, unit)} in stock`, 'quantity');
}

/** The open items that an outbound line can draw on, oldest first. */
export const stockFor = (records, shipment, line) =>
  records
    .by('items', 'customerId', shipment.customerId)
    .filter((item) => item.commodityId === line.commodityId && item.yardId === shipment.yardId)
    .sort((a, b) => a.receivedAt.localeCompare(b.receivedAt) || a.id.localeCompare(b.id));

/** A line with its shipment and commodity, if goods may go that way on it. */
export function needLine(records, lineId, direction, field = 'shipmentLineId') {
  const line = records.need('shipmentLines', lineId);
  const shipment = records.need('shipments', line.shipmentId);
  if (shipment.direction !== direction) throw invalid(`${shipment.reference} is not ${direction}`, field);
  if (shipment.status === 'cancelled') throw invalid(`${shipment.reference} is cancelled`, field);
  return { line, shipment, commodity: records.need('commodities', line.commodityId) };
}

/** Doing the work completes the open tasks that asked for it. */
export function completeTasks(records, linkId, type, act) {
  for (const task of records.by('tasks', 'linkId', linkId)) {
    if (task.type === type) records.patch('tasks', task.id, doneBy(act));
  }
}

const TASK_TYPE = { inbound: 'unload', outbound: 'load' };

function updateCar(records, shipment, line, { railcarId, carDone }, act) {
  const car = records.need('railcars', railcarId);
  const inbound = shipment.direction === 'inbound';
  const refuse = (problem) => invalid(`${car.carNumber} ${problem}`, 'railcarId');
  if (car.yardId !== shipment.yardId) throw refuse('is in another yard');
  if (!car.arrivedAt) throw refuse('has not arrived yet');
  if (car.departedAt && car.departedAt < act.at) throw refuse('has departed');
  const joins = car.shipmentId !== shipment.id;
  const reloads = !inbound && car.loadState === 'empty';
  if (joins && car.shipmentId && !reloads) throw refuse('belongs to another shipment');

  const done = carDone || shipment.status === 'completed';
  const fields = {
    loadState: done ? (inbound ? 'empty' : 'loaded') : 'part',
    ...(joins && { shipmentId: shipment.id, customerId: shipment.customerId, commodityId: line.commodityId }),
  };
  changeCar(records, car, fields, { kind: inbound ? 'unloaded' : 'loaded' }, act);
  if (done) completeTasks(records, car.id, TASK_TYPE[shipment.direction], act);
}

/** Counts `quantity` against a line, and brings its shipment and car up to date. Gives what a movement says of them. */
export function handleLine(records, { line, shipment, commodity }, quantity, input, act) {
  const left = leftOn(line);
  if (quantity.gt(left) && !input.allowOver) {
    const message = `${shipment.reference} has ${amountOf(left, commodity.unit)} left on this line`;
    throw new RuleError('invalid', message, { fields: { quantity: message }, details: { over: true } });
  }
  records.patch('shipmentLines', line.id, { handledQty: toQuantity(quantity.plus(line.handledQty)) });
  const updated = refreshStatus(records, shipment.id, act.at);
  if (input.railcarId) updateCar(records, updated, line, input, act);
  if (updated.status === 'completed') completeTasks(records, shipment.id, TASK_TYPE[shipment.direction], act);
  return { shipmentId: shipment.id, shipmentLineId: line.id, railcarId: input.railcarId };
}

/** Makes the item of a receipt. `input.locationId` is absent for goods that go straight onto a truck. */
export function takeIn(records, source, quantity, input, act) {
  const { yardId, customerId } = source.shipment;
  const { locationId, lot } = input;
  const link = handleLine(records, source, quantity, input, act);
  const id = input.newItemId ?? act.newId('item');
  const item = records.add('items', {
    id,
    rootItemId: id,
    yardId,
    customerId,
    commodityId: source.commodity.id,
    lot,
    locationId,
    quantity: toQuantity(quantity),
    receivedAt: act.at,
    movedAt: act.at,
    direct: !locationId,
  });
  addMovement(records, item, { kind: 'receive', quantity, toLocationId: locationId, at: act.at, ...link }, act);
  return item;
}

/** Ships `quantity` from `items` in their order, and gives those that it drew on. */
export function sendOut(records, target, items, quantity, input, act) {
  refuseMoreThanStock(items, quantity, target.commodity);
  const link = handleLine(records, target, quantity, input, act);
  const drawn = [];
  let wanted = quantity;
  for (const item of items) {
    if (wanted.eq(0)) break;
    const taken = wanted.lt(item.quantity) ? wanted : decimal(item.quantity);
    const at = timeFor(item, act);
    addMovement(records, item, { kind: 'ship', quantity: taken, fromLocationId: item.locationId, at, ...link }, act);
    drawn.push(changeItem(records, item, { quantity: decimal(item.quantity).minus(taken) }, at));
    wanted = wanted.minus(taken);
  }
  return drawn;
}
