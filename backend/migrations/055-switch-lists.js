export async function up(schema) {
  await schema.records('switchLists', {
    yardId: 'id -> yards',
    serviceDate: 'date',
    status: 'text',
    note: 'text?',
    lines: 'list',
    blueFlags: 'list',
    createdAt: 'instant',
    sentAt: 'instant?',
    mail: 'object?',
    workedAt: 'instant?',
    workedBy: 'id?',
  });
  await schema.companyIndex('switchLists', ['inPlay']);
  await schema.companyIndex('switchLists', ['yardId', 'serviceDate', 'id']);
}
