export async function up(schema) {
  await schema.records('tasks', {
    title: 'text',
    type: 'text',
    assigneeId: 'id? -> users',
    dueAt: 'instant?',
    linkType: 'text?',
    linkId: 'id?',
    spotId: 'id? -> spots',
    status: 'text',
    note: 'text?',
    createdBy: 'id -> users',
    createdAt: 'instant',
    completedBy: 'id? -> users',
    completedAt: 'instant?',
    closedByActionId: 'id?',
  });
  await schema.companyIndex('tasks', ['createdAt', 'id']);
  await schema.companyIndex('tasks', ['closedByActionId']);

  await schema.records('inspections', {
    railcarId: 'id -> railcars',
    kind: 'text',
    sealsIntact: 'boolean',
    undamaged: 'boolean',
    placardsRight: 'boolean',
    loadState: 'text?',
    note: 'text?',
    passed: 'boolean',
    at: 'instant',
    byUserId: 'id -> users',
  });
  await schema.companyIndex('inspections', ['railcarId']);

  await schema.records('photos', {
    ownerType: 'text',
    ownerId: 'id',
    file: 'text',
    type: 'text',
    takenAt: 'instant',
    byUserId: 'id -> users',
  });
  await schema.companyIndex('photos', ['ownerId']);
}
