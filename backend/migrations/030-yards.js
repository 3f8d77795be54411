export async function up(schema) {
  await schema.records('yards', {
    name: 'text',
    lat: 'number?',
    lng: 'number?',
    serviceDays: 'list',
    cutoffTime: 'text?',
    railroadName: 'text?',
    railroadEmail: 'text?',
  });
  await schema.records('tracks', {
    yardId: 'id -> yards',
    name: 'text',
    spotCount: 'integer',
    openEnd: 'text',
    lengthFeet: 'integer?',
    sortOrder: 'integer',
    retired: 'boolean',
    lastCheckedAt: 'instant?',
    lastCheckedBy: 'id? -> users',
  });
  await schema.records('spots', {
    trackId: 'id -> tracks',
    position: 'integer',
    label: 'text?',
    outOfService: 'boolean',
    commodityKinds: 'list',
    hazmatAllowed: 'boolean',
  });
  await schema.companyIndex('spots', ['trackId', 'position'], { unique: true });
  await schema.records('blueFlags', {
    yardId: 'id -> yards',
    trackId: 'id -> tracks',
    userId: 'id -> users',
    note: 'text?',
    raisedAt: 'instant',
    removedAt: 'instant?',
    removedBy: 'id? -> users',
    reason: 'text?',
  });
  await schema.companyIndex('blueFlags', ['yardId', 'raisedAt']);
}
