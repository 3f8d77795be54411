import { defineTable, never } from './define.js';

export const areas = defineTable({
  noun: 'area',
  resident: true,
  fields: { yardId: 'id', name: 'text', kind: 'text' },
});

export const locations = defineTable({
  noun: 'location',
  resident: true,
  fields: { yardId: 'id', areaId: 'id', code: 'text', capacity: 'decimal?', capacityUnit: 'text?', retired: 'boolean' },
});

export const items = defineTable({
  noun: 'item',
  inPlay: (item) => item.shippedAt === null,
  deviceLimit: 3000,
  fields: {
    yardId: 'id',
    customerId: 'id',
    commodityId: 'id',
    lot: 'text?',
    locationId: 'id?',
    quantity: 'decimal',
    receivedAt: 'instant',
    shippedAt: 'instant?',
    // The latest time among its movements.
    movedAt: 'instant?',
    // The item as first received; its own id for that one.
    rootItemId: 'id',
    // Went from car to truck, and bears no storage.
    direct: 'boolean',
  },
});

export const movements = defineTable({
  noun: 'movement',
  inPlay: never,
  fields: {
    itemId: 'id',
    // On a split, the item that the goods left.
    fromItemId: 'id?',
    reason: 'text?',
    rootItemId: 'id',
    customerId: 'id',
    commodityId: 'id',
    kind: 'text',
    quantity: 'decimal',
    fromLocationId: 'id?',
    toLocationId: 'id?',
    shipmentId: 'id?',
    shipmentLineId: 'id?',
    railcarId: 'id?',
    byUserId: 'id',
    at: 'instant',
    recordedAt: 'instant',
    lat: 'number?',
    lng: 'number?',
  },
});
