import { defineTable, never } from './define.js';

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
    notes: 'text?',
    // The customer's steps as they were when the shipment was made, each `{text, done}`.
    checklist: 'list',
    createdAt: 'instant?',
    arrivedAt: 'instant?',
    startedAt: 'instant?',
    endedAt: 'instant?',
  },
});

export const shipmentLines = defineTable({
  noun: 'shipment line',
  inPlay: (line) => line.endedAt === null,
  fields: {
    shipmentId: 'id',
    position: 'integer',
    commodityId: 'id',
    quantity: 'decimal',
    handledQty: 'decimal',
    shortReason: 'text?',
    // Its shipment's, so that both leave the devices together.
    endedAt: 'instant?',
  },
});

export const containers = defineTable({
  noun: 'container',
  inPlay: ({ status }) => status !== 'out',
  fields: { shipmentId: 'id', isoNumber: 'text', sizeType: 'text', status: 'text', locationId: 'id?' },
});

export const documents = defineTable({
  noun: 'document',
  inPlay: never,
  fields: { shipmentId: 'id', kind: 'text', name: 'text', file: 'text', createdAt: 'instant' },
});
