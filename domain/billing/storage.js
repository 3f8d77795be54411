import { addDays, latest } from '../calendar.js';
import { decimal, toAmount } from '../decimal.js';
import { contractSpan, END_OF_TIME, gapsIn, holds, lengthOf, monthsOf, overlap } from './spans.js';
import { dateText, monthText, rateText, spanText } from './wording.js';

/** An item as it was received stays until the last of its splits is gone, so the yard's own moves cost nothing. */
function staysOf(items, { dateOf }) {
  const stays = new Map();
  for (const item of items) {
    if (item.direct) continue;
    const outOn = item.shippedAt ? dateOf(item.shippedAt) : END_OF_TIME;
    const known = stays.get(item.rootItemId);
    if (known) known.outOn = latest(known.outOn, outOn);
    else stays.set(item.rootItemId, { item, inOn: dateOf(item.receivedAt), outOn });
  }
  return stays.values();
}

/** The day in counts, the day out does not, and one day is the least. */
const occupiedSpan = ({ inOn, outOn }) => ({
  from: inOn,
  to: outOn === END_OF_TIME ? outOn : latest(inOn, addDays(outOn, -1)),
});

function prorated(month, { contract, days }) {
  const [count, inMonth] = [lengthOf(days), lengthOf(month)];
  return {
    contract,
    days,
    qty: String(count),
    unit: 'day',
    amount: toAmount(decimal(contract.storageRate).times(count).div(inMonth)),
    basis: `${count} of ${inMonth} days (${spanText(days)})`,
  };
}

const wholeMonth = (month, { contract, days }) => ({
  contract,
  days: { from: days.from, to: days.from },
  qty: '1',
  unit: 'month',
  amount: toAmount(contract.storageRate),
  basis: `month of ${monthText(month.from)}`,
});

/** What the days occupied in one calendar month cost within `span`. Each contract bills the days that it covers. */
function monthCosts(month, occupied, span, contracts) {
  const costs = [];
  let monthIsCharged = false;
  for (const contract of contracts) {
    const days = overlap(occupied, contractSpan(contract));
    if (!days) continue;
    if (contract.storageBasis === 'prorated') {
      const inSpan = overlap(days, span);
      if (inSpan) costs.push(prorated(month, { contract, days: inSpan }));
    } else if (!monthIsCharged) {
      monthIsCharged = true;
      if (holds(span, days.from)) costs.push(wholeMonth(month, { contract, days }));
    }
  }
  return costs;
}

function chargeOf({ item, inOn, outOn }, month, { contract, days, basis, qty, unit, amount }, { commodityOf }) {
  const stayed = `In ${dateText(inOn)}${outOn === END_OF_TIME ? '' : `, out ${dateText(outOn)}`}`;
  return {
    kind: 'storage',
    key: `${item.rootItemId} ${month.from} ${contract.id}`,
    subjectId: item.rootItemId,
    contractId: contract.id,
    span: days,
    label: `Storage of ${commodityOf(item.commodityId).name}${item.lot ? `, lot ${item.lot}` : ''}`,
    working: `${stayed}; ${basis} at ${rateText(contract.storageRate, 'month')}`,
    qty,
    unit,
    rate: contract.storageRate,
    amount,
  };
}

/** An item is `{rootItemId, commodityId, lot, receivedAt, shippedAt, direct}`. */
export function storageCharges(items, span, context) {
  const months = monthsOf(span);
  const uncovered = gapsIn(span, context.contracts.map(contractSpan));
  const charges = [];
  for (const stay of staysOf(items, context)) {
    const occupied = occupiedSpan(stay);
    for (const gap of uncovered) {
      const days = overlap(gap, occupied);
      if (days) context.problems.uncoveredStorage(days);
    }
    for (const month of months) {
      const days = overlap(month, occupied);
      if (!days) continue;
      for (const cost of monthCosts(month, days, span, context.contracts)) {
        charges.push(chargeOf(stay, month, cost, context));
      }
    }
  }
  return charges;
}
