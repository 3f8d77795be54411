import { defineTable } from './define.js';

export const shipments = defineTable({
  noun: 'shipment',
  inPlay: ({ status }) => status !== 'completed' && status !== 'cancelled',
  fields: {
    yardId: 'id',
    customerId: 'id',
    direction: 'text',
    mode: 'text',
    reference: 'text',
    expectedAt: 'instant',
    status: 'text',
    createdBy: 'id',
  },
});

export const shipmentLines = defineTable({
  noun: 'shipment line',
  fields: { shipmentId: 'id', position: 'integer', commodityId: 'id', quantity: 'decimal', handledQty: 'decimal' },
});
