export async function up(schema) {
  await schema.records('areas', { yardId: 'id -> yards', name: 'text', kind: 'text' });
  await schema.records('locations', {
    yardId: 'id -> yards',
    areaId: 'id -> areas',
    code: 'text',
    capacity: 'decimal?',
    capacityUnit: 'text?',
    retired: 'boolean',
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
    movedAt: 'instant?',
    rootItemId: 'id',
    direct: 'boolean',
  });
  await schema.records('movements', {
    itemId: 'id -> items',
    fromItemId: 'id? -> items',
    reason: 'text?',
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
  await schema.records('containers', {
    shipmentId: 'id -> shipments',
    isoNumber: 'text',
    sizeType: 'text',
    status: 'text',
    locationId: 'id? -> locations',
  });
  await schema.companyIndex('containers', ['shipmentId']);
  await schema.companyIndex('containers', ['isoNumber']);
  await schema.companyIndex('items', ['locationId', 'inPlay']);
  await schema.companyIndex('items', ['customerId', 'inPlay', 'commodityId', 'receivedAt', 'id']);
  // With the searched columns, so that a search reads only the rows that match.
  await schema.companyIndex('items', [
    'inPlay',
    'receivedAt',
    'id',
    'yardId',
    'lot',
    'customerId',
    'commodityId',
    'locationId',
  ]);
  await schema.companyIndex('items', ['inPlay', 'version']);
  await schema.companyIndex('movements', ['rootItemId']);
}
