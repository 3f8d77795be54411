import { rowsOf } from './records.js';

export const carEvents = (db, companyId, railcarId) =>
  rowsOf(db, companyId, 'railcarEvents').where('railcarId', '=', railcarId).orderBy('number').execute();

export const carPhotos = (db, companyId, railcarId) =>
  rowsOf(db, companyId, 'photos').where('ownerId', '=', railcarId).orderBy('takenAt').execute();

/** The cars that have been in a yard since an instant. */
export async function visitsSince({ db, companyId, records }, yardId, since) {
  const departed = await rowsOf(db, companyId, 'railcars')
    .where('departedAt', '>=', since)
    .where('yardId', '=', yardId)
    .where('voided', '=', false)
    .execute();
  return [...departed, ...records.by('railcars', 'yardId', yardId).filter((car) => car.arrivedAt)];
}

/** The events that put a car onto a spot or took one off. A move between spots does neither. */
export async function spotEventsSince({ db, companyId }, yardId, since) {
  const events = await db
    .selectFrom('railcarEvents')
    .select(['at', 'fromSpotId', 'toSpotId'])
    .where('companyId', '=', companyId)
    .where('yardId', '=', yardId)
    .where('at', '>=', since)
    .execute();
  return events.filter((event) => Boolean(event.fromSpotId) !== Boolean(event.toSpotId));
}
