import { decimal, toAmount, toQuantity } from '../decimal.js';
import { invoiceName } from './vocabulary.js';
import { numberText } from './wording.js';

/** What stands billed for each charge, once earlier adjustments are counted in. */
function billedByKey(lines) {
  const billed = new Map();
  for (const line of lines) {
    const { qty = decimal(0), amount = decimal(0) } = billed.get(line.key) ?? {};
    billed.set(line.key, { ...line, qty: qty.plus(line.qty), amount: amount.plus(line.amount) });
  }
  return billed;
}

const money = (amount) => numberText(toAmount(amount));

/**
 * The lines that bring what was billed for a final invoice's period to what is due for it now.
 * `charges` and `billedLines` must speak of the same subjects.
 */
export function adjustmentsTo(invoice, charges, billedLines) {
  const billed = billedByKey(billedLines);
  const adjustments = [];

  function adjust(base, qty, amount, reason) {
    if (qty.eq(0) && amount.eq(0)) return;
    const working = `Adjustment to ${invoiceName(invoice)}. ${reason}`;
    adjustments.push({
      ...base,
      adjustsInvoiceId: invoice.id,
      qty: toQuantity(qty),
      amount: toAmount(amount),
      working,
    });
  }

  for (const charge of charges) {
    const before = billed.get(charge.key);
    billed.delete(charge.key);
    const reason = before
      ? `${charge.working} comes to ${money(charge.amount)}, less ${money(before.amount)} already billed`
      : `Not billed then: ${charge.working}`;
    const [qty, amount] = ['qty', 'amount'].map((name) => decimal(charge[name]).minus(before?.[name] ?? 0));
    adjust(charge, qty, amount, reason);
  }
  for (const before of billed.values()) {
    const reason = `The ${money(before.amount)} billed for that period is no longer due`;
    adjust(before, before.qty.neg(), before.amount.neg(), reason);
  }
  return adjustments;
}
