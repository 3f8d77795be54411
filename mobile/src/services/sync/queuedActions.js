import { Act, actionIdOf } from '../../../../domain/actions/define.js';
import { ACTIONS } from '../../../../domain/actions/index.js';
import { latest } from '../../../../domain/calendar.js';
import { invalidFields } from '../../../../domain/errors.js';

// A queued action is stored as {key, order, name, input, label, createdAt, carsMade}, and gains `seq` when the server
// has done it or `error` when it has refused. Devices keep this format across updates.

const NAMES = new Map(Object.entries(ACTIONS).map(([name, action]) => [action, name]));
const PATH_ID = /:(\w+)/g;

export function queuedAction(action, given, { key, order, now }) {
  // An action happens at the moment of the tap, however late it is sent.
  const parsed = action.shape.safeParse({ ...given, at: given.at ?? now });
  if (!parsed.success) throw invalidFields(parsed.error.issues);
  const input = parsed.data;
  for (const [, name] of action.path.matchAll(PATH_ID)) input[name] = given[name];
  return { key, order, name: NAMES.get(action), input, createdAt: now };
}

export function applyQueued(records, entry, userId, now) {
  const user = records.get('users', userId);
  const act = new Act({ id: actionIdOf(userId, entry.key), user, now: latest(now, entry.createdAt) }, entry.input);
  const action = ACTIONS[entry.name];
  act.require(action.permission);
  return action.apply(records, entry.input, act);
}

export function requestFor({ key, name, input }) {
  const { method, path } = ACTIONS[name];
  const data = { ...input };
  const url = path.replace(PATH_ID, (match, field) => {
    delete data[field];
    return input[field];
  });
  return { method, url, data: method === 'DELETE' ? undefined : data, headers: { 'Idempotency-Key': key } };
}

/** Car number to id, for the cars that an action's journal entries made. */
export const carsMadeIn = (records, touched) =>
  Object.fromEntries(
    touched
      .filter(({ table, before }) => table === 'railcars' && !before)
      .map(({ id }) => [records.get('railcars', id).carNumber, id]),
  );

/** Where the server used a car that it knew in place of one that the device made, points later actions at that car. */
export function adoptServerCars({ carsMade }, reply, later) {
  const changed = new Set();
  for (const car of reply.railcars ?? [reply]) {
    const madeId = carsMade?.[car.carNumber];
    if (!madeId || madeId === car.id) continue;
    for (const entry of later) {
      const text = JSON.stringify(entry.input);
      if (!text.includes(madeId)) continue;
      entry.input = JSON.parse(text.replaceAll(madeId, car.id));
      changed.add(entry);
    }
  }
  return [...changed];
}
