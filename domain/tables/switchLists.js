import { defineTable } from './define.js';

export const switchLists = defineTable({
  noun: 'switch list',
  resident: true,
  inPlay: (list) => list.status !== 'worked',
  fields: {
    yardId: 'id',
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
  },
});
