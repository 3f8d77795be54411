import { z } from 'zod';
import { decimal, toQuantity } from '../decimal.js';
import { invalid } from '../errors.js';
import { needOpenLocation, warnOverCapacity } from '../goods/locations.js';
import { quantityIn } from '../goods/quantities.js';
import { shipmentView } from '../goods/shipments.js';
import {
  addMovement,
  changeItem,
  completeTasks,
  needLine,
  refuseMoreThanStock,
  sendOut,
  stockFor,
  takeIn,
  timeFor,
} from '../goods/stock.js';
import { flag, id, optional, quantity, quantityOrZero, text, whenAndWhere } from '../shapes.js';
import { defineAction } from './define.js';

const permission = 'goods.work';
const lot = optional(text(60));
const amount = { quantity, inPounds: optional(flag), ...whenAndWhere };
// `carDone` says that the car is now empty, or fully loaded, although its shipment goes on.
const onLine = {
  shipmentLineId: id,
  ...amount,
  railcarId: optional(id),
  carDone: optional(flag),
  allowOver: optional(flag),
};

const shipmentNow = (records, shipmentId) => shipmentView(records, records.need('shipments', shipmentId));

function describeOnLine(verb) {
  return (records, input) => {
    const line = records.get('shipmentLines', input.shipmentLineId);
    const shipment = line && records.get('shipments', line.shipmentId);
    return `${verb} ${input.quantity} on ${shipment?.reference ?? 'a shipment'}`;
  };
}

function refuseOtherGoods(item, { shipment, line }, field) {
  if (item.customerId !== shipment.customerId) throw invalid('Those goods belong to another customer', field);
  if (item.commodityId !== line.commodityId) throw invalid('Those goods are another commodity', field);
  if (item.yardId !== shipment.yardId) throw invalid('Those goods are in another yard', field);
}

export const receiveGoods = defineAction({
  route: 'POST /receive',
  permission,
  summary: 'Receive goods of an inbound line into a location',
  shape: z.object({ ...onLine, locationId: id, lot, newItemId: optional(id) }),
  describe: describeOnLine('Receive'),
  apply(records, input, act) {
    const source = needLine(records, input.shipmentLineId, 'inbound');
    const location = needOpenLocation(records, input.locationId, source.shipment.yardId, 'locationId');
    const item = takeIn(records, source, quantityIn(source.commodity, input), input, act);
    warnOverCapacity(records, location, act);
    return { item, shipment: shipmentNow(records, source.shipment.id), warnings: act.warnings };
  },
});

export const shipGoods = defineAction({
  route: 'POST /ship',
  permission,
  summary: 'Ship goods on an outbound line, from one item or from the oldest first',
  shape: z.object({ ...onLine, itemId: optional(id) }),
  describe: describeOnLine('Ship'),
  apply(records, input, act) {
    const target = needLine(records, input.shipmentLineId, 'outbound');
    const picked = input.itemId && records.need('items', input.itemId);
    if (picked) refuseOtherGoods(picked, target, 'itemId');
    // The server names the oldest items, so that it need not load all of a customer's stock.
    const oldest = input.oldestItemIds?.map((itemId) => records.need('items', itemId));
    const stock = picked ? [picked] : (oldest ?? stockFor(records, target.shipment, target.line));
    const items = sendOut(records, target, stock, quantityIn(target.commodity, input), input, act);
    return { item: items[0], items, shipment: shipmentNow(records, target.shipment.id), warnings: act.warnings };
  },
});

export const transloadGoods = defineAction({
  route: 'POST /transload',
  permission,
  summary: 'Receive and ship in one write, with no storage; the car is the one being unloaded',
  shape: z.object({ ...onLine, outboundLineId: id, lot, newItemId: optional(id) }),
  describe: describeOnLine('Transload'),
  apply(records, input, act) {
    const source = needLine(records, input.shipmentLineId, 'inbound');
    const target = needLine(records, input.outboundLineId, 'outbound', 'outboundLineId');
    const handled = quantityIn(source.commodity, input);
    const received = takeIn(records, source, handled, input, act);
    refuseOtherGoods(received, target, 'outboundLineId');
    const [item] = sendOut(records, target, [received], handled, { allowOver: input.allowOver }, act);
    const [shipment, outbound] = [source, target].map((side) => shipmentNow(records, side.shipment.id));
    return { item, shipment, outbound, warnings: act.warnings };
  },
});

export const moveGoods = defineAction({
  route: 'POST /move',
  permission,
  summary: 'Move goods to another location; moving a part splits the item',
  shape: z.object({ itemId: id, toLocationId: id, ...amount, newItemId: optional(id) }),
  describe: (records, input) =>
    `Move ${input.quantity} to ${records.get('locations', input.toLocationId)?.code ?? 'a location'}`,
  apply(records, input, act) {
    const source = records.need('items', input.itemId);
    const commodity = records.need('commodities', source.commodityId);
    const moved = quantityIn(commodity, input);
    refuseMoreThanStock([source], moved, commodity);
    const location = needOpenLocation(records, input.toLocationId, source.yardId, 'toLocationId');
    if (location.id === source.locationId) throw invalid(`These goods are already at ${location.code}`, 'toLocationId');

    const at = timeFor(source, act);
    const there = { quantity: toQuantity(moved), locationId: location.id };
    const splits = moved.lt(source.quantity);
    if (splits) changeItem(records, source, { quantity: decimal(source.quantity).minus(moved) }, at);
    const item = splits
      ? records.add('items', { ...source, ...there, id: input.newItemId ?? act.newId('item'), movedAt: at })
      : changeItem(records, source, there, at);
    const route = {
      fromLocationId: source.locationId,
      toLocationId: location.id,
      fromItemId: splits ? source.id : null,
    };
    addMovement(records, item, { kind: 'move', quantity: moved, at, ...route }, act);
    completeTasks(records, source.id, 'move', act);
    warnOverCapacity(records, location, act);
    return { item, warnings: act.warnings };
  },
});

export const adjustGoods = defineAction({
  route: 'POST /adjust',
  permission: 'goods.adjust',
  summary: 'Set an item to the quantity that was counted, with a reason',
  shape: z.object({ itemId: id, ...amount, quantity: quantityOrZero, reason: text(500) }),
  describe: (records, input) => `Adjust an item to ${input.quantity}`,
  apply(records, input, act) {
    const before = records.need('items', input.itemId);
    if (before.shippedAt) throw invalid('This item is closed', 'quantity');
    const counted = quantityIn(records.need('commodities', before.commodityId), input);
    if (counted.eq(before.quantity)) throw invalid('That is the quantity already on record', 'quantity');
    const at = timeFor(before, act);
    const item = changeItem(records, before, { quantity: counted }, at);
    const change = { quantity: counted.minus(before.quantity), toLocationId: item.locationId, reason: input.reason };
    addMovement(records, item, { kind: 'adjust', at, ...change }, act);
    warnOverCapacity(records, records.need('locations', item.locationId), act);
    return { item, warnings: act.warnings };
  },
});
