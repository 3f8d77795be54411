import { email, integer, latitude, list, longitude, name, optional, timeOfDay } from '../shapes.js';
import { defineCreate, defineUpdate, refuseRepeat } from './define.js';

const yard = {
  table: 'yards',
  permission: 'setup.manage',
  fields: {
    name,
    lat: optional(latitude),
    lng: optional(longitude),
    serviceDays: list(integer(1, 7), 7).optional(),
    cutoffTime: optional(timeOfDay),
    railroadName: optional(name),
    railroadEmail: optional(email),
  },
  check: (records, row) => refuseRepeat(records.all('yards'), row, 'name', 'Another yard has that name'),
};

export const addYard = defineCreate(yard);
export const updateYard = defineUpdate(yard);
