import { invalid } from '../errors.js';
import { contractSpan, gapsIn, mergeSpans } from './spans.js';
import { dateText } from './wording.js';

export const FIXED_TERMS = ['storageRate', 'storageBasis', 'freeDays', 'demurrageRate'];

const FIXED = 'A final invoice has used this contract, so its rates are fixed. End it and add a new one';

const sameRate = (a, b) => ['commodityId', 'unit', 'direction', 'handlingRate'].every((name) => a[name] === b[name]);

/** Once billed, a contract can only gain rates, start earlier, and end on or after the last date billed under it. */
export function refuseChangeToBilled(before, contract) {
  if (!before?.billedThrough) return;
  const changed = FIXED_TERMS.find((name) => before[name] !== contract[name]);
  if (changed) throw invalid(FIXED, changed);
  if (!before.rates.every((rate) => contract.rates.some((kept) => sameRate(rate, kept)))) throw invalid(FIXED, 'rates');
  if (contract.startDate > before.startDate) {
    throw invalid('A final invoice has used this contract, so it cannot start later', 'startDate');
  }
  if (contract.endDate && contract.endDate < before.billedThrough) {
    throw invalid(`Already billed up to ${dateText(before.billedThrough)}. End it on or after that date`, 'endDate');
  }
}

/**
 * The terms that decide whether a date bears a charge at all, as a final invoice remembers them.
 * Rates are left out: they matter only to a charge, and a charge fixes them.
 */
export const coverageOf = (contracts) =>
  contracts.map((contract) => ({
    ...contractSpan(contract),
    terms: [contract.id, contract.storageBasis, contract.freeDays].join(),
  }));

/** The dates that are under other terms in one coverage than in the other. */
export function changedSpans(then, now) {
  const onlyIn = (one, other) =>
    one.flatMap((span) => {
      const alike = other.filter(({ terms }) => terms === span.terms);
      return gapsIn(span, alike);
    });
  return mergeSpans([...onlyIn(then, now), ...onlyIn(now, then)]);
}
