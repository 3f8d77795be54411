import { addContainer, updateContainer } from '../../domain/actions/containers.js';
import * as actions from '../../domain/actions/shipments.js';
import { shipmentView } from '../../domain/goods/shipments.js';
import { CONTAINER_STATUSES, DIRECTIONS, SHIPMENT_STATUSES } from '../../domain/goods/vocabulary.js';
import { choice, id, optional, text } from '../../domain/shapes.js';
import { listShipments } from '../crud/goods.js';
import { pageQuery, pageShape, recordShape } from '../schemas/common.js';

const shipment = recordShape('shipments').extend({ lines: recordShape('shipmentLines').array() });

const filters = {
  yardId: optional(id),
  customerId: optional(id),
  direction: optional(choice(DIRECTIONS)),
  status: optional(choice(SHIPMENT_STATUSES)),
  q: optional(text()),
};

export default function shipmentRoutes(api) {
  api.read(
    '/shipments',
    {
      summary: 'List shipments, latest expected first',
      query: { ...filters, ...pageQuery },
      reply: pageShape(shipment),
    },
    listShipments,
  );
  api.view(
    '/shipments/:id',
    { summary: 'One shipment with its lines, cars and containers', reply: shipment },
    (tx, input) =>
      tx.run((records) => ({
        ...shipmentView(records, records.need('shipments', input.id)),
        railcars: records.everBy('railcars', 'shipmentId', input.id),
        containers: records.everBy('containers', 'shipmentId', input.id),
      })),
  );
  for (const action of [...Object.values(actions), addContainer, updateContainer]) api.action(action);
  api.records('containers', {
    filters: { shipmentId: optional(id), status: optional(choice(CONTAINER_STATUSES)) },
    orderBy: ['isoNumber', 'id'],
  });
}
