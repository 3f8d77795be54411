export async function up(schema) {
  await schema.records('areas', { yardId: 'id -> yards', name: 'text', kind: 'text' });
  await schema.records('locations', {
    yardId: 'id -> yards',
    areaId: 'id -> areas',
    code: 'text',
    capacity: 'decimal?',
    capacityUnit: 'text?',
  });
  await schema.records('items', {
    yardId: 'id -> yards',
    customerId: 'id -> customers',
    commodityId: 'id -> commodities',
    lot: 'text?',
    locationId: 'id? -> locations',
    quantity: 'decimal',
    receivedAt: 'instant',
    shippedAt: 'instant?',
    rootItemId: 'id',
    direct: 'boolean',
  });
  await schema.records('movements', {
    itemId: 'id -> items',
    rootItemId: 'id',
    customerId: 'id',
    commodityId: 'id',
    kind: 'text',
    quantity: 'decimal',
    fromLocationId: 'id? -> locations',
    toLocationId: 'id? -> locations',
    shipmentId: 'id? -> shipments',
    shipmentLineId: 'id? -> shipmentLines',
    railcarId: 'id? -> railcars',
    byUserId: 'id',
    at: 'instant',
    recordedAt: 'instant',
    lat: 'number?',
    lng: 'number?',
  });
}
