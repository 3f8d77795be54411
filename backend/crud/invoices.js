import { changeInvoice } from '../../domain/actions/invoices.js';
import { derivedId } from '../../domain/actions/define.js';
import { computeBill, sameCharges } from '../../domain/billing/bill.js';
import { describeLine, partiesOf } from '../../domain/billing/content.js';
import { coverageOf } from '../../domain/billing/contractTerms.js';
import { gapWarnings, overlapMessage } from '../../domain/billing/periods.js';
import { numberText } from '../../domain/billing/wording.js';
import { latest } from '../../domain/calendar.js';
import { invalid } from '../../domain/errors.js';
import { chunksOf } from '../core/ledger/rows.js';
import { findBillableWork, firstWorkOn } from './billableWork.js';

const MOST_LINES = 50_000;
const LINES_PER_INSERT = 1000;
const LINE_FIELDS = [
  'kind',
  'key',
  'subjectId',
  'adjustsInvoiceId',
  'label',
  'working',
  'qty',
  'unit',
  'rate',
  'amount',
];

const numbered = (lines) =>
  lines.map((line, position) => ({
    position,
    ...Object.fromEntries(LINE_FIELDS.map((name) => [name, line[name] ?? null])),
  }));

async function billFor(tx, period) {
  const { db, companyId, now } = tx;
  const { commodities, ...account } = await tx.run((records) => {
    const { id: customerId } = records.need('customers', period.customerId);
    return {
      companyId,
      customerId,
      timezone: records.company.timezone,
      contracts: records.by('contracts', 'customerId', customerId),
      invoices: records.by('invoices', 'customerId', customerId).filter(({ id }) => id !== period.id),
      commodities: new Map(records.all('commodities').map((commodity) => [commodity.id, commodity])),
    };
  });
  const { contracts, invoices, timezone } = account;
  const work = await findBillableWork(db, account, period);
  const bill = computeBill({ period, work, contracts, commodityOf: (id) => commodities.get(id), timezone, now });
  if (bill.lines.length > MOST_LINES) {
    throw invalid(`That makes over ${numberText(String(MOST_LINES))} lines. Choose a shorter period`, 'periodEnd');
  }
  const warnings = gapWarnings(period, invoices, await firstWorkOn(db, account));
  return { ...bill, lines: numbered(bill.lines), warnings, contracts, invoices };
}

const presentLine = (line) => ({ ...line, description: describeLine(line) });

export async function previewInvoice(tx, period) {
  const { lines, total, problems, warnings, invoices } = await billFor(tx, period);
  const message = overlapMessage(period, invoices);
  const overlaps = message ? [{ code: 'overlap', message, detail: null, blocks: true }] : [];
  return { lines: lines.map(presentLine), total, problems: [...overlaps, ...problems], warnings };
}

async function linesOf({ db, companyId }, invoiceId) {
  const lines = await db
    .selectFrom('invoiceLines')
    .where('companyId', '=', companyId)
    .where('invoiceId', '=', invoiceId)
    .select(['invoiceId', 'position', ...LINE_FIELDS])
    .orderBy('position')
    .execute();
  return lines.map((line) => ({ id: derivedId(invoiceId, line.position), ...presentLine(line) }));
}

export async function invoiceWithLines(tx, invoiceId) {
  const invoice = await tx.run((records) => records.need('invoices', invoiceId));
  return { ...invoice, lines: await linesOf(tx, invoiceId) };
}

/** `{invoice, company, customer}`: all that a PDF, a mail or the accounting package needs. */
export async function invoiceWithParties(tx, invoiceId) {
  const invoice = await invoiceWithLines(tx, invoiceId);
  return tx.run((records) => ({
    invoice,
    company: records.company,
    customer: records.need('customers', invoice.customerId),
  }));
}

export const deleteLines = ({ db, companyId }, invoiceId) =>
  db.deleteFrom('invoiceLines').where('companyId', '=', companyId).where('invoiceId', '=', invoiceId).execute();

async function storeBill(tx, invoiceId, { lines, total, problems, warnings }) {
  const { db, companyId } = tx;
  await deleteLines(tx, invoiceId);
  for (const chunk of chunksOf(lines, LINES_PER_INSERT)) {
    const rows = chunk.map((line) => ({ companyId, invoiceId, ...line }));
    await db.insertInto('invoiceLines').values(rows).execute();
  }
  await tx.run((records) => changeInvoice(records, invoiceId, { total, problems, warnings }));
}

export async function fillDraft(tx, draft) {
  await storeBill(tx, draft.id, await billFor(tx, draft));
  return invoiceWithLines(tx, draft.id);
}

async function nextNumber({ db, companyId }) {
  const { last } = await db
    .selectFrom('invoices')
    .where('companyId', '=', companyId)
    .select((eb) => eb.fn.max('number').as('last'))
    .executeTakeFirstOrThrow();
  return (last ?? 0) + 1;
}

/** Recomputes a draft and gives the final invoice. A refusal is returned, not thrown, so the draft keeps its new lines. */
export async function finalizeDraft(tx, draft) {
  const bill = await billFor(tx, draft);
  const unchanged = sameCharges(await linesOf(tx, draft.id), bill.lines);
  await storeBill(tx, draft.id, bill);

  const blocker = bill.problems.find(({ blocks }) => blocks);
  if (blocker) return invalid(blocker.message);
  if (!unchanged) return invalid('The charges have changed. Check the new lines, then finalize again');

  const number = await nextNumber(tx);
  await tx.run((records) => {
    for (const [id, usedOn] of bill.contractUse) {
      records.patch('contracts', id, { billedThrough: latest(records.need('contracts', id).billedThrough, usedOn) });
    }
    changeInvoice(records, draft.id, {
      number,
      finalizedAt: tx.now,
      parties: partiesOf(records.company, records.need('customers', draft.customerId)),
      checkpoint: { version: tx.seq, coverage: coverageOf(bill.contracts) },
    });
  });
  return invoiceWithLines(tx, draft.id);
}
