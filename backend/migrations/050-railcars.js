export async function up(schema) {
  await schema.records('railcars', {
    yardId: 'id -> yards',
    carNumber: 'text',
    status: 'text',
    spotId: 'id? -> spots',
    standingSpotId: 'id? -> spots',
    trackId: 'id?',
    locationUnknown: 'boolean',
    etaAt: 'instant?',
    arrivedAt: 'instant?',
    arrivedOn: 'date?',
    arrivalTyped: 'boolean',
    placedAt: 'instant?',
    movedAt: 'instant?',
    releasedAt: 'instant?',
    departedAt: 'instant?',
    shipmentId: 'id? -> shipments',
    customerId: 'id? -> customers',
    billedCustomerId: 'id? -> customers',
    commodityId: 'id? -> commodities',
    carType: 'text?',
    lengthFeet: 'integer?',
    loadState: 'text?',
    seals: 'text?',
    unNumber: 'text?',
    dueOutDate: 'date?',
    holdKind: 'text?',
    holdReason: 'text?',
    notes: 'text?',
    voided: 'boolean',
    createdAt: 'instant',
    eventCount: 'integer',
    lastActionId: 'id',
  });
  // These back up the rules: one car on a spot, and one live visit of a number.
  await schema.companyIndex('railcars', ['spotId'], { unique: true, where: '"spotId" is not null' });
  await schema.companyIndex('railcars', ['standingSpotId'], { unique: true, where: '"standingSpotId" is not null' });
  await schema.companyIndex('railcars', ['inPlay', 'carNumber'], { unique: true, where: '"inPlay" = true' });
  await schema.companyIndex('railcars', ['carNumber']);
  await schema.companyIndex('railcars', ['createdAt', 'id']);
  await schema.companyIndex('railcars', ['customerId', 'createdAt', 'id']);
  const lastDigits = '(substr("carNumber", length("carNumber") - 2))';
  await schema.companyIndex('railcars', [lastDigits, 'createdAt', 'id'], { suffix: 'lastDigits' });
  await schema.companyIndex('railcars', ['shipmentId'], { where: '"shipmentId" is not null' });
  await schema.companyIndex('railcars', ['departedAt'], { where: '"departedAt" is not null' });

  await schema.records('railcarEvents', {
    railcarId: 'id -> railcars',
    carNumber: 'text',
    yardId: 'id',
    number: 'integer',
    actionId: 'id',
    kind: 'text',
    at: 'instant',
    recordedAt: 'instant',
    byUserId: 'id',
    fromSpotId: 'id?',
    toSpotId: 'id?',
    lat: 'number?',
    lng: 'number?',
    reason: 'text?',
    undoesActionId: 'id?',
    before: 'object?',
    after: 'object',
  });
  await schema.companyIndex('railcarEvents', ['railcarId', 'number'], { unique: true });
  await schema.companyIndex('railcarEvents', ['actionId']);
  await schema.companyIndex('railcarEvents', ['yardId', 'at', 'id']);
}
