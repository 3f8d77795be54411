import { UNITS } from '../commodities.js';
import { decimal, toQuantity } from '../decimal.js';
import { invalid } from '../errors.js';

const POUNDS_PER_TON = 2000;

/** Like "12 bundles". */
export const amountOf = (quantity, unit) =>
  `${toQuantity(quantity)} ${decimal(quantity).eq(1) ? UNITS[unit].label : UNITS[unit].plural}`;

/** The typed quantity in its commodity's unit. Nothing is rounded. */
export function quantityIn({ unit }, { quantity, inPounds }, field = 'quantity') {
  if (inPounds && unit !== 'ton') throw invalid('Only goods counted in tons can be typed in pounds', field);
  const value = inPounds ? decimal(quantity).div(POUNDS_PER_TON) : decimal(quantity);
  if (!value.round(4).eq(value)) throw invalid('Use whole pounds', field);
  if (UNITS[unit].whole && !value.round(0).eq(value)) throw invalid(`Enter whole ${UNITS[unit].plural}`, field);
  return value;
}
