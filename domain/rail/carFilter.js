import { matchesCarSearch, parseCarSearch } from '../carNumber.js';
import { carState } from './vocabulary.js';

/** The railcar table's filters, which its export applies too. `state` is a key of CAR_STATES, or absent for any. */
export function carFilter({ state, customerId, commodityId, q }) {
  const search = q ? parseCarSearch(q) : undefined;
  return (car) =>
    (!state || carState(car) === state) &&
    (!customerId || car.customerId === customerId) &&
    (!commodityId || car.commodityId === commodityId) &&
    (!q || matchesCarSearch(car.carNumber, search));
}
