import { defineTable } from './define.js';

export const yards = defineTable({
  noun: 'yard',
  resident: true,
  fields: {
    name: 'text',
    lat: 'number?',
    lng: 'number?',
    serviceDays: 'list',
    cutoffTime: 'text?',
    railroadName: 'text?',
    railroadEmail: 'text?',
  },
});

export const tracks = defineTable({
  noun: 'track',
  resident: true,
  fields: {
    yardId: 'id',
    name: 'text',
    spotCount: 'integer',
    openEnd: 'text',
    lengthFeet: 'integer?',
    sortOrder: 'integer',
    retired: 'boolean',
    lastCheckedAt: 'instant?',
    lastCheckedBy: 'id?',
  },
});

// A spot beyond its track's `spotCount` stays, because history names it.
export const spots = defineTable({
  noun: 'spot',
  resident: true,
  fields: {
    trackId: 'id',
    position: 'integer',
    label: 'text?',
    outOfService: 'boolean',
    commodityKinds: 'list',
    hazmatAllowed: 'boolean',
  },
});

export const blueFlags = defineTable({
  noun: 'blue flag',
  resident: true,
  inPlay: (flag) => flag.removedAt === null,
  fields: {
    yardId: 'id',
    trackId: 'id',
    userId: 'id',
    note: 'text?',
    raisedAt: 'instant',
    removedAt: 'instant?',
    removedBy: 'id?',
    reason: 'text?',
  },
});
