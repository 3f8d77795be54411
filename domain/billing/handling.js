import { sum, toAmount, toQuantity } from '../decimal.js';
import { coversDate } from '../demurrage.js';
import { holds } from './spans.js';
import { countText, listText, rateText, spanText } from './wording.js';

const HANDLED = {
  receive: { direction: 'inbound', verb: 'received' },
  ship: { direction: 'outbound', verb: 'shipped' },
};

export const HANDLING_MOVEMENTS = Object.keys(HANDLED);

const rateFor = (contract, commodity, direction) =>
  contract?.rates.find(
    (rate) =>
      rate.commodityId === commodity.id && rate.unit === commodity.unit && (rate.direction ?? direction) === direction,
  )?.handlingRate;

function groupMovements(movements, span, { contracts, dateOf }) {
  const groups = new Map();
  for (const movement of movements) {
    const date = dateOf(movement.at);
    if (!holds(span, date)) continue;
    const contract = contracts.find((candidate) => coversDate(candidate, date));
    const key = `${movement.shipmentLineId} ${movement.kind} ${contract?.id}`;
    if (!groups.has(key)) groups.set(key, { key, contract, members: [], dates: [] });
    groups.get(key).members.push(movement);
    groups.get(key).dates.push(date);
  }
  return groups.values();
}

/**
 * One charge for what was handled on a shipment line under one contract.
 * A movement is `{shipmentLineId, commodityId, kind, quantity, at, reference, carNumber}`.
 */
export function handlingCharges(movements, span, context) {
  const charges = [];
  for (const { key, contract, members, dates } of groupMovements(movements, span, context)) {
    const [{ shipmentLineId, commodityId, kind, reference }] = members;
    const commodity = context.commodityOf(commodityId);
    const { direction, verb } = HANDLED[kind];
    const handled = { from: dates.sort()[0], to: dates.at(-1) };
    const quantity = sum(members.map((movement) => movement.quantity));
    const rate = rateFor(contract, commodity, direction);
    if (rate === undefined) {
      context.problems.missingRate({ commodity, direction, contract, quantity, span: handled });
      continue;
    }
    const qty = toQuantity(quantity);
    const cars = [...new Set(members.map((movement) => movement.carNumber).filter(Boolean))].sort();
    charges.push({
      kind: 'handling',
      key,
      subjectId: shipmentLineId,
      contractId: contract.id,
      span: handled,
      label: `Handling of ${commodity.name}, shipment ${reference}`,
      working:
        `${countText(qty, commodity.unit)} ${verb} ${spanText(handled)}` +
        `${cars.length ? ` (${listText(cars)})` : ''} at ${rateText(rate, commodity.unit)}`,
      qty,
      unit: commodity.unit,
      rate,
      amount: toAmount(quantity.times(rate)),
    });
  }
  return charges;
}
