import { containerNumberProblem } from '../goods/containerNumber.js';
import { needOpenLocation } from '../goods/locations.js';
import { CONTAINER_STATUSES } from '../goods/vocabulary.js';
import { choice, id, optional, text } from '../shapes.js';
import { defineCreate, defineUpdate, refuseRepeat } from './define.js';

const isoNumber = text(20)
  .transform((value) => value.toUpperCase().replace(/[\s-]/g, ''))
  .superRefine((value, context) => {
    const message = containerNumberProblem(value);
    if (message) context.addIssue({ code: 'custom', message });
  });

const fields = {
  isoNumber,
  sizeType: text(20),
  status: choice(CONTAINER_STATUSES).optional(),
  locationId: optional(id),
};

function check(records, container) {
  const { yardId } = records.need('shipments', container.shipmentId);
  if (!container.inPlay) return;
  if (container.locationId) needOpenLocation(records, container.locationId, yardId, 'locationId');
  const namesakes = records.by('containers', 'isoNumber', container.isoNumber);
  refuseRepeat(namesakes, container, 'isoNumber', 'That container is already in the yard');
}

const common = { table: 'containers', permission: 'goods.work', check };

export const addContainer = defineCreate({
  ...common,
  fields: { shipmentId: id, ...fields },
  defaults: { status: 'in_yard' },
});

export const updateContainer = defineUpdate({ ...common, fields });
