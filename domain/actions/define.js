import { v5 as uuidFromName } from 'uuid';
import { z } from 'zod';
import { addTime, MINUTE } from '../calendar.js';
import { forbidden, invalid } from '../errors.js';
import { can } from '../permissions.js';
import { id, optional } from '../shapes.js';
import { TABLES } from '../tables/index.js';

const ID_NAMESPACE = '7c1f6f0e-3b8a-4d0c-9a55-2e6b1f4d8c37';
export const CLOCK_TOLERANCE = 5 * MINUTE;

export const derivedId = (parent, label) => uuidFromName(`${parent} ${label}`, ID_NAMESPACE);

/** Device and server both derive an action's id from its idempotency key, and so agree on every id that it makes. */
export const actionIdOf = derivedId;

/** The circumstances of one action: who does it, when and where, and what they should be warned of. */
export class Act {
  warnings = [];

  constructor({ id: actionId, user, now }, { at, lat, lng } = {}) {
    Object.assign(this, { id: actionId, user, now, lat: lat ?? null, lng: lng ?? null });
    this.at = at ?? now;
    this.atGiven = Boolean(at);
    this.refuseFuture(this.at, 'at');
  }

  /** The same label always gives the same id, so give each record of an action its own. */
  newId(label) {
    return derivedId(this.id, label);
  }

  warn(code, message) {
    if (!this.warnings.some((warning) => warning.message === message)) this.warnings.push({ code, message });
  }

  can(permission) {
    return can(this.user.role, permission);
  }

  require(permission) {
    if (!this.can(permission)) throw forbidden();
  }

  refuseFuture(instant, field) {
    if (instant > addTime(this.now, CLOCK_TOLERANCE)) throw invalid('That time is in the future', field);
  }
}

/**
 * A write that the app can queue. See "Actions" in docs/architecture.md.
 * `route` is like "POST /spots/:id/place"; the path's id reaches `apply` as `input.id`.
 */
export function defineAction({ route, shape = z.object({}), ...action }) {
  const [method, path] = route.split(' ');
  return { method, path, shape, status: 200, ...action };
}

const asIs = (records, row) => row;

/** POST /things for a plain record. `check(records, row, act)` sees the new row and throws to refuse it. */
export function defineCreate({ table, path = `/${table}`, fields, defaults, check, present = asIs, ...action }) {
  const { noun } = TABLES[table];
  return defineAction({
    route: `POST ${path}`,
    status: 201,
    shape: z.object({ id: optional(id), ...fields }),
    returns: table,
    summary: `Add a ${noun}`,
    describe: (records, input) => `Add ${noun} ${input.name ?? ''}`.trim(),
    apply(records, input, act) {
      const row = records.add(table, { ...defaults, ...input, id: input.id ?? act.newId(table) });
      check?.(records, row, act);
      return present(records, row, act);
    },
    ...action,
  });
}

/** PATCH /things/:id for a plain record. `check(records, row, act, before)` sees the changed row. */
export function defineUpdate({ table, path = `/${table}`, fields, check, present = asIs, ...action }) {
  const { noun } = TABLES[table];
  return defineAction({
    route: `PATCH ${path}/:id`,
    shape: z.object(fields).partial(),
    returns: table,
    summary: `Change a ${noun}`,
    describe: (records, input) => `Change ${noun} ${records.get(table, input.id)?.name ?? ''}`.trim(),
    apply(records, input, act) {
      const before = records.need(table, input.id);
      const row = records.patch(table, input.id, input);
      check?.(records, row, act, before);
      return present(records, row, act);
    },
    ...action,
  });
}

/** DELETE /things/:id. The database refuses it while another record refers to this one. */
export function defineDelete({ table, path = `/${table}`, check, ...action }) {
  const { noun } = TABLES[table];
  return defineAction({
    route: `DELETE ${path}/:id`,
    returns: table,
    summary: `Delete a ${noun}`,
    describe: (records, input) => `Delete ${noun} ${records.get(table, input.id)?.name ?? ''}`.trim(),
    apply(records, input, act) {
      check?.(records, records.need(table, input.id), act);
      return records.remove(table, input.id);
    },
    ...action,
  });
}

/** Refuses `row` when another of `rows` has the same text in `field`, whatever its letter case. */
export function refuseRepeat(rows, row, field, message) {
  const value = row[field].toLowerCase();
  if (rows.some((other) => other.id !== row.id && other[field].toLowerCase() === value)) throw invalid(message, field);
}
