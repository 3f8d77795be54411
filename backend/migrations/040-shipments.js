export async function up(schema) {
  await schema.records('shipments', {
    yardId: 'id -> yards',
    customerId: 'id -> customers',
    direction: 'text',
    mode: 'text',
    reference: 'text',
    expectedAt: 'instant',
    status: 'text',
    createdBy: 'id -> users',
  });
  await schema.records('shipmentLines', {
    shipmentId: 'id -> shipments',
    position: 'integer',
    commodityId: 'id -> commodities',
    quantity: 'decimal',
    handledQty: 'decimal',
  });
  await schema.companyIndex('shipmentLines', ['shipmentId']);
}
