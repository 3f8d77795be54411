import { sum } from '../decimal.js';
import { invalid } from '../errors.js';
import { amountOf } from './quantities.js';

const collator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

/** R-2 comes before R-10. */
export const compareCodes = collator.compare;

export const locationsOf = (records, yardId) =>
  [...records.by('locations', 'yardId', yardId)].sort((a, b) => compareCodes(a.code, b.code));

/** What counts against a location's capacity: only the items in its own unit. */
export const filledAt = (records, location) =>
  sum(
    records
      .by('items', 'locationId', location.id)
      .filter((item) => records.get('commodities', item.commodityId)?.unit === location.capacityUnit)
      .map((item) => item.quantity),
  );

export function needOpenLocation(records, locationId, yardId, field) {
  const location = records.need('locations', locationId);
  if (location.yardId !== yardId) throw invalid(`${location.code} is in another yard`, field);
  if (location.retired) throw invalid(`${location.code} is no longer in use`, field);
  return location;
}

export function warnOverCapacity(records, location, act) {
  if (location.capacity === null) return;
  const filled = filledAt(records, location);
  if (filled.lte(location.capacity)) return;
  const capacity = amountOf(location.capacity, location.capacityUnit);
  act.warn('over_capacity', `${location.code} is over capacity: ${filled.toFixed()} of ${capacity}`);
}

/** A location with room that holds the same goods, or else the first empty location. */
export function suggestLocation(records, { yardId, customerId }, commodityId) {
  const open = locationsOf(records, yardId).filter((location) => !location.retired);
  const hasRoom = (location) => location.capacity === null || filledAt(records, location).lt(location.capacity);
  const itemsAt = (location) => records.by('items', 'locationId', location.id);
  const holdsSame = (location) =>
    itemsAt(location).some((item) => item.customerId === customerId && item.commodityId === commodityId);
  return (
    open.find((location) => holdsSame(location) && hasRoom(location)) ??
    open.find((location) => !itemsAt(location).length) ??
    open[0]
  );
}
