import { defineTable, never } from './define.js';

export const tasks = defineTable({
  noun: 'task',
  resident: true,
  inPlay: ({ status }) => status === 'open' || status === 'in_progress',
  fields: {
    title: 'text',
    type: 'text',
    assigneeId: 'id?',
    dueAt: 'instant?',
    linkType: 'text?',
    linkId: 'id?',
    // Where the linked car is to go.
    spotId: 'id?',
    status: 'text',
    note: 'text?',
    createdBy: 'id',
    createdAt: 'instant',
    completedBy: 'id?',
    completedAt: 'instant?',
    closedByActionId: 'id?',
  },
});

export const inspections = defineTable({
  noun: 'inspection',
  inPlay: never,
  fields: {
    railcarId: 'id',
    kind: 'text',
    sealsIntact: 'boolean',
    undamaged: 'boolean',
    placardsRight: 'boolean',
    loadState: 'text?',
    note: 'text?',
    passed: 'boolean',
    at: 'instant',
    byUserId: 'id',
  },
});

export const photos = defineTable({
  noun: 'photo',
  inPlay: never,
  fields: { ownerType: 'text', ownerId: 'id', file: 'text', type: 'text', takenAt: 'instant', byUserId: 'id' },
});
