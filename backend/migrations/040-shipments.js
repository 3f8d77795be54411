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
    notes: 'text?',
    checklist: 'list',
    createdAt: 'instant?',
    arrivedAt: 'instant?',
    startedAt: 'instant?',
    endedAt: 'instant?',
  });
  await schema.records('shipmentLines', {
    shipmentId: 'id -> shipments',
    position: 'integer',
    commodityId: 'id -> commodities',
    quantity: 'decimal',
    handledQty: 'decimal',
    shortReason: 'text?',
    endedAt: 'instant?',
  });
  await schema.records('documents', {
    shipmentId: 'id -> shipments',
    kind: 'text',
    name: 'text',
    file: 'text',
    createdAt: 'instant',
  });
  await schema.companyIndex('documents', ['shipmentId']);
  await schema.companyIndex('shipments', ['expectedAt', 'id']);
  await schema.companyIndex('shipments', ['status', 'expectedAt', 'id']);
  await schema.companyIndex('shipmentLines', ['shipmentId']);
}
