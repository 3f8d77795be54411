import { addTime, HOUR, toInstant } from '../../../domain/calendar.js';
import { createCompany } from './company.js';

const START = toInstant(Date.now());

/** An instant that is the same at each call, so that a test can compare with it. */
export const ago = (hours) => addTime(START, -hours * HOUR);

/** One company for a file's tests, each of which works on tracks and cars of its own. */
export async function createRailYard(server) {
  const company = await createCompany(server);
  const { admin } = company;
  const attempt = (path, body = {}, who = admin) => who.request('POST', path, body);
  return {
    ...company,
    attempt,
    tryPlace: (spot, car, more) => attempt(`/spots/${spot.id}/place`, { railcarId: car.id, ...more }),
    step: (verb, car, body = {}) => admin.post(`/railcars/${car.id}/${verb}`, body),
    tryStep: (verb, car, body, who) => attempt(`/railcars/${car.id}/${verb}`, body, who),
    undo: (reply) => admin.post(`/actions/${reply.actionId}/undo`, {}),
    tryUndo: (reply) => attempt(`/actions/${reply.actionId}/undo`),
    reload: (car) => admin.get(`/railcars/${car.id}`),
    eventsOf: async (car) => (await admin.get(`/railcars/${car.id}/events`)).items,
  };
}
