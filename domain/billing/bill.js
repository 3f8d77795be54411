import { latest } from '../calendar.js';
import { sum, toAmount } from '../decimal.js';
import { adjustmentsTo } from './adjustments.js';
import { demurrageCharges } from './demurrageCharges.js';
import { handlingCharges } from './handling.js';
import { Problems } from './problems.js';
import { localDatesIn, overlap, periodSpan } from './spans.js';
import { storageCharges } from './storage.js';
import { dateText } from './wording.js';

const CHARGES = { handling: handlingCharges, storage: storageCharges, demurrage: demurrageCharges };

const compare = (a, b) => (a < b ? -1 : a > b ? 1 : 0);
const inReadingOrder = (lines) =>
  lines.sort((a, b) => compare(a.span?.from ?? '', b.span?.from ?? '') || compare(a.label + a.key, b.label + b.key));

function adjustmentsOf(kind, { subjects, invoices, lines }, context) {
  if (!subjects.length && !lines.length) return [];
  return invoices.flatMap((invoice) => {
    const billed = lines.filter((line) => (line.adjustsInvoiceId ?? line.invoiceId) === invoice.id);
    return inReadingOrder(adjustmentsTo(invoice, CHARGES[kind](subjects, periodSpan(invoice), context), billed));
  });
}

function openPeriodProblems({ periodEnd }, today) {
  if (periodEnd <= today) return [];
  const detail = `Charges are counted up to today. It can be finalized from ${dateText(periodEnd)}.`;
  return [{ code: 'period_open', message: 'The period ends after today', detail, blocks: true }];
}

/** For each contract, the last date on which these lines rely on it. */
function contractUse(lines) {
  const use = new Map();
  for (const { contractId, contractUsedOn, span } of lines) {
    if (contractId) use.set(contractId, latest(use.get(contractId), contractUsedOn ?? span.to));
  }
  return use;
}

/**
 * A customer's bill for a period. `work` has an entry for each charge kind that the invoice covers:
 * - `current`: the movements, items or cars that may bear a charge in the period;
 * - `review`: `{subjects, invoices, lines}`: those that may have changed since they were billed, the final invoices
 *   of that kind, and every line that those invoices hold for them.
 */
export function computeBill({ period, work, contracts, commodityOf, timezone, now }) {
  const dateOf = localDatesIn(timezone);
  const problems = new Problems();
  const inOrder = [...contracts].sort((a, b) => compare(a.startDate, b.startDate));
  const context = { contracts: inOrder, commodityOf, timezone, now, dateOf, problems };
  const today = dateOf(now);
  const elapsed = overlap(periodSpan(period), { from: period.periodStart, to: today });
  const kinds = Object.keys(CHARGES).filter((kind) => work[kind]);

  const lines = [
    ...kinds.flatMap((kind) => (elapsed ? inReadingOrder(CHARGES[kind](work[kind].current, elapsed, context)) : [])),
    ...kinds.flatMap((kind) => adjustmentsOf(kind, work[kind].review, context)),
  ];
  return {
    lines,
    total: toAmount(sum(lines.map((line) => line.amount))),
    problems: [...openPeriodProblems(period, today), ...problems.list()],
    contractUse: contractUse(lines),
  };
}

const figuresOf = ({ key, adjustsInvoiceId, qty, rate, amount }) => [key, adjustsInvoiceId, qty, rate, amount].join();

/** Whether two bills charge the same. Their wording may differ: a car can be released, or a commodity renamed. */
export function sameCharges(lines, others) {
  const figures = new Set(lines.map(figuresOf));
  return lines.length === others.length && others.every((line) => figures.has(figuresOf(line)));
}
