import { toQuantity } from '../decimal.js';
import { mergeSpans } from './spans.js';
import { countText, dateText, listText, spanText } from './wording.js';

/** Collects what could not be billed. `list()` gives `{code, message, detail, blocks}`, root causes first. */
export class Problems {
  #uncovered = new Map();
  #missingRates = new Map();
  #cars = new Map();

  uncoveredStorage(span) {
    this.#uncovered.set(`${span.from} ${span.to}`, span);
  }

  missingRate({ commodity, direction, contract, quantity, span }) {
    const key = `${commodity.id} ${direction} ${contract?.id}`;
    const known = this.#missingRates.get(key);
    const total = known ? known.quantity.plus(quantity) : quantity;
    const dates = [...(known?.dates ?? []), span.from, span.to].sort();
    this.#missingRates.set(key, { commodity, direction, contract, quantity: total, dates: [dates[0], dates.at(-1)] });
  }

  unbillableCar({ id, carNumber }, arrivedOn) {
    this.#cars.set(id, `${carNumber} (arrived ${dateText(arrivedOn)})`);
  }

  list() {
    return [...this.#storageProblems(), ...[...this.#missingRates.values()].map(rateProblem), ...this.#carProblems()];
  }

  #storageProblems() {
    const spans = mergeSpans([...this.#uncovered.values()]);
    if (!spans.length) return [];
    const message = `No contract covers the goods on hand ${listText(spans.map(spanText))}`;
    return [{ code: 'no_contract', message, detail: 'Add or extend a contract for those dates.', blocks: true }];
  }

  #carProblems() {
    if (!this.#cars.size) return [];
    const cars = listText([...this.#cars.values()].sort(), 20);
    const detail = `No contract covers the arrival of ${cars}. Once one does, its demurrage is billed.`;
    return [{ code: 'car_not_billable', message: 'Not billable: no contract', detail, blocks: false }];
  }
}

function rateProblem({ commodity, direction, contract, quantity, dates: [from, to] }) {
  const handled = `${countText(toQuantity(quantity), commodity.unit)} of ${commodity.name}, ${direction}`;
  const remedy = contract
    ? `Add the rate to the contract that starts on ${dateText(contract.startDate)}.`
    : 'No contract covers those dates.';
  const detail = `${handled}, ${spanText({ from, to })}. ${remedy}`;
  return { code: 'no_rate', message: 'No rate for commodity', detail, blocks: true };
}
