import { z } from 'zod';
import { invalid } from '../errors.js';
import { quantityIn } from '../goods/quantities.js';
import { isTouched, leftOn, linesOf, refreshStatus, setEnd, shipmentView } from '../goods/shipments.js';
import { DIRECTIONS, MODES } from '../goods/vocabulary.js';
import { liveCar } from '../rail/layout.js';
import { editDetails, startVisit } from '../rail/visits.js';
import {
  carNumber,
  choice,
  flag,
  id,
  instant,
  integer,
  list,
  longText,
  name,
  optional,
  quantity,
  text,
  whenAndWhere,
} from '../shapes.js';
import { defineAction } from './define.js';

const common = { permission: 'shipments.manage', returns: 'shipments' };
const referenceOf = (records, input) => records.get('shipments', input.id)?.reference ?? 'a shipment';

const editable = {
  mode: choice(MODES),
  reference: name,
  expectedAt: instant,
  notes: optional(longText),
  lines: list(z.object({ id: optional(id), commodityId: id, quantity }), 100).min(1, 'Add a line'),
  carNumbers: optional(list(carNumber, 200)),
};

/** Makes the shipment's lines those given; one with a known id is changed in place. */
function saveLines(records, shipment, lines, act) {
  const existing = linesOf(records, shipment.id);
  for (const line of existing.filter((old) => !lines.some((kept) => kept.id === old.id))) {
    if (isTouched(line)) throw invalid('A line with movements cannot be removed. Close it short instead', 'lines');
    records.remove('shipmentLines', line.id);
  }
  lines.forEach((line, position) => {
    quantityIn(records.need('commodities', line.commodityId), line, `lines.${position}.quantity`);
    const old = existing.find((candidate) => candidate.id === line.id);
    if (old && isTouched(old) && old.commodityId !== line.commodityId) {
      throw invalid('This line has movements, so its commodity stays', `lines.${position}.commodityId`);
    }
    const fresh = { id: line.id ?? act.newId(`line ${position}`), shipmentId: shipment.id, handledQty: '0' };
    if (old) records.patch('shipmentLines', old.id, { ...line, position });
    else records.add('shipmentLines', { ...line, ...fresh, position });
  });
}

/** Links the cars that are on the list already, and makes expected cars of the others. */
function linkCars(records, { id: shipmentId, yardId, direction }, carNumbers, act) {
  for (const number of new Set(carNumbers)) {
    const car = liveCar(records, number);
    if (!car) {
      const loadState = direction === 'inbound' ? 'loaded' : 'empty';
      startVisit(records, { yardId, carNumber: number, arrivedAt: null, shipmentId, loadState }, act);
      continue;
    }
    if (car.yardId !== yardId) throw invalid(`${number} is in another yard`, 'carNumbers');
    const current = car.shipmentId && car.shipmentId !== shipmentId && records.get('shipments', car.shipmentId);
    if (current?.inPlay && car.loadState !== 'empty')
      throw invalid(`${number} belongs to ${current.reference}`, 'carNumbers');
    editDetails(records, car, { shipmentId }, act);
  }
}

function saveParts(records, shipment, { lines, carNumbers }, act) {
  if (lines) saveLines(records, shipment, lines, act);
  linkCars(records, shipment, carNumbers, act);
  return shipmentView(records, refreshStatus(records, shipment.id, act.at));
}

function needOpen(records, shipmentId) {
  const shipment = records.need('shipments', shipmentId);
  if (!shipment.inPlay) throw invalid(`${shipment.reference} is ${shipment.status}`);
  return shipment;
}

export const addShipment = defineAction({
  ...common,
  route: 'POST /shipments',
  status: 201,
  summary: 'Add a shipment with its lines; `carNumbers` become its cars',
  shape: z.object({ id: optional(id), yardId: id, customerId: id, direction: choice(DIRECTIONS), ...editable }),
  describe: (records, input) => `Add shipment ${input.reference}`,
  apply(records, input, act) {
    records.need('yards', input.yardId);
    const customer = records.need('customers', input.customerId);
    if (customer.active === false) throw invalid(`${customer.name} is deactivated`, 'customerId');
    const made = {
      id: input.id ?? act.newId('shipment'),
      status: 'planned',
      createdBy: act.user.id,
      createdAt: act.now,
      checklist: customer.checklist.map((step) => ({ text: step, done: false })),
    };
    return saveParts(records, records.add('shipments', { ...input, ...made }), input, act);
  },
});

export const updateShipment = defineAction({
  ...common,
  route: 'PATCH /shipments/:id',
  summary: 'Change an open shipment; `lines` replaces its lines and `carNumbers` adds cars',
  shape: z.object(editable).partial(),
  describe: (records, input) => `Change ${referenceOf(records, input)}`,
  apply(records, input, act) {
    needOpen(records, input.id);
    return saveParts(records, records.patch('shipments', input.id, input), input, act);
  },
});

export const cancelShipment = defineAction({
  ...common,
  route: 'POST /shipments/:id/cancel',
  summary: 'Cancel a shipment that has no movements; it keeps its cars',
  describe: (records, input) => `Cancel ${referenceOf(records, input)}`,
  apply(records, input, act) {
    const { reference } = needOpen(records, input.id);
    if (linesOf(records, input.id).some(isTouched))
      throw invalid(`${reference} has movements, so it cannot be cancelled`);
    return shipmentView(records, setEnd(records, input.id, { status: 'cancelled', endedAt: act.at }));
  },
});

export const deleteShipment = defineAction({
  ...common,
  route: 'DELETE /shipments/:id',
  summary: 'Delete your own draft shipment; an Admin can delete any draft',
  describe: (records, input) => `Delete ${referenceOf(records, input)}`,
  apply(records, input, act) {
    const shipment = records.need('shipments', input.id);
    if (shipment.createdBy !== act.user.id) act.require('setup.manage');
    if (shipment.status !== 'planned') throw invalid('Only a planned shipment can be deleted');
    for (const car of records.everBy('railcars', 'shipmentId', shipment.id))
      editDetails(records, car, { shipmentId: null }, act);
    for (const table of ['containers', 'documents', 'shipmentLines']) {
      for (const row of records.everBy(table, 'shipmentId', shipment.id)) records.remove(table, row.id);
    }
    return records.remove('shipments', shipment.id);
  },
});

export const closeLineShort = defineAction({
  ...common,
  route: 'POST /shipment-lines/:id/close',
  permission: 'goods.work',
  summary: 'Close a line short, with a reason',
  shape: z.object({ reason: text(500), ...whenAndWhere }),
  describe: () => 'Close a shipment line short',
  apply(records, input, act) {
    const line = records.need('shipmentLines', input.id);
    needOpen(records, line.shipmentId);
    if (leftOn(line).eq(0)) throw invalid('Nothing is left on this line');
    records.patch('shipmentLines', line.id, { shortReason: input.reason });
    return shipmentView(records, refreshStatus(records, line.shipmentId, act.at));
  },
});

export const tickChecklist = defineAction({
  ...common,
  route: 'POST /shipments/:id/checklist',
  permission: 'goods.work',
  summary: "Tick or untick a step of a shipment's checklist, counted from 0",
  shape: z.object({ step: integer(0, 100), done: flag }),
  describe: (records, input) => `Tick the checklist of ${referenceOf(records, input)}`,
  apply(records, { id: shipmentId, step, done }) {
    const { checklist } = records.need('shipments', shipmentId);
    if (!checklist[step]) throw invalid('The checklist has no such step', 'step');
    const ticked = checklist.map((each, index) => (index === step ? { ...each, done } : each));
    return records.patch('shipments', shipmentId, { checklist: ticked });
  },
});
