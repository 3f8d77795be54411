import { changedSpans, coverageOf } from '../../domain/billing/contractTerms.js';
import { HANDLING_MOVEMENTS } from '../../domain/billing/handling.js';
import { instantsAround, overlap, periodSpan } from '../../domain/billing/spans.js';
import { latest, localDate } from '../../domain/calendar.js';
import { sameCompany } from './records.js';

// These queries may find a little too much: the calculation itself decides what falls in a period.

const IDS_PER_QUERY = 5000;

async function inBatches(ids, query) {
  const batches = [];
  for (let start = 0; start < ids.length; start += IDS_PER_QUERY) {
    batches.push(await query(ids.slice(start, start + IDS_PER_QUERY)).execute());
  }
  return batches.flat();
}

const runAll = async (...queries) => (await Promise.all(queries.map((query) => query.execute()))).flat();

/**
 * For each charge kind, how to find its work:
 * - `during(start, end)`: what may bear a charge between two instants;
 * - `changed(checkpoint, billedUntil)`: what may have changed its charges before an instant, since the checkpoint;
 * - `bySubject(ids)`: all the work of those subjects, and `subjectOf(row)` the other way round.
 */
function findersFor(db, { companyId, customerId }) {
  const ofCustomer = (table) =>
    db.selectFrom(table).where(`${table}.companyId`, '=', companyId).where(`${table}.customerId`, '=', customerId);

  const handled = ofCustomer('movements')
    .innerJoin('shipments', sameCompany('shipments', 'movements.shipmentId', companyId))
    .leftJoin('railcars', sameCompany('railcars', 'movements.railcarId', companyId))
    .where('movements.kind', 'in', HANDLING_MOVEMENTS)
    .select(['shipmentLineId', 'movements.commodityId', 'movements.kind', 'quantity', 'at', 'reference', 'carNumber']);
  const items = ofCustomer('items').select(['rootItemId', 'commodityId', 'lot', 'receivedAt', 'shippedAt', 'direct']);
  const allCars = db.selectFrom('railcars').where('companyId', '=', companyId);
  const cars = allCars
    .where('billedCustomerId', '=', customerId)
    .where('arrivedAt', 'is not', null)
    .select(['id', 'carNumber', 'arrivedAt', 'releasedAt']);
  const stillHere = (query, column, instant) => [query.where(column, 'is', null), query.where(column, '>=', instant)];
  const movedSince = ({ version }) => ofCustomer('movements').where('version', '>', version);

  return {
    handling: {
      subjectOf: (movement) => movement.shipmentLineId,
      during: (start, end) => handled.where('at', '>=', start).where('at', '<', end).execute(),
      bySubject: (ids) => inBatches(ids, (batch) => handled.where('shipmentLineId', 'in', batch)),
      changed: (checkpoint, billedUntil) =>
        movedSince(checkpoint)
          .where('kind', 'in', HANDLING_MOVEMENTS)
          .where('at', '<', billedUntil)
          .select('shipmentLineId')
          .execute(),
    },
    storage: {
      subjectOf: (item) => item.rootItemId,
      during: (start, end) => runAll(...stillHere(items.where('receivedAt', '<', end), 'shippedAt', start)),
      bySubject: (ids) => inBatches(ids, (batch) => items.where('rootItemId', 'in', batch)),
      // A count of any date can bring back goods that were billed as gone.
      changed: (checkpoint, billedUntil) =>
        movedSince(checkpoint)
          .where((eb) => eb('at', '<', billedUntil).or('kind', '=', 'adjust'))
          .select('rootItemId')
          .execute(),
    },
    demurrage: {
      subjectOf: (car) => car.id,
      during: (start, end) => runAll(...stillHere(cars.where('arrivedAt', '<', end), 'releasedAt', start)),
      bySubject: (ids) => inBatches(ids, (batch) => cars.where('id', 'in', batch)),
      // Every customer's, since a car may have been this one's when it was billed. A running clock needs no write.
      changed: ({ version }) =>
        runAll(allCars.where('version', '>', version).select('id'), cars.where('releasedAt', 'is', null)),
    },
  };
}

const NOTHING_BILLED = { subjects: [], invoices: [], lines: [] };

/** Each Finalize squares every earlier invoice of its kinds, so only what changed since the last one needs a look. */
async function reviewOf(db, finder, kind, { companyId, invoices, contracts, timezone }) {
  const finals = invoices.filter(({ number, kinds }) => number && kinds.includes(kind));
  if (!finals.length) return NOTHING_BILLED;
  finals.sort((a, b) => a.number - b.number);
  const { checkpoint } = finals.at(-1);
  const billedTo = latest(...finals.map(({ periodEnd }) => periodEnd));
  const [, billedUntil] = instantsAround({ from: billedTo, to: billedTo }, timezone);

  let changed = await finder.changed(checkpoint, billedUntil);
  for (const span of changedSpans(checkpoint.coverage, coverageOf(contracts))) {
    // Dates before the first period count too: a car's contract is that of its arrival.
    const affected = overlap(span, { from: span.from, to: billedTo });
    if (affected) changed = changed.concat(await finder.during(...instantsAround(affected, timezone)));
  }

  const ids = [...new Set(changed.map(finder.subjectOf))];
  const lines = await inBatches(ids, (batch) =>
    db
      .selectFrom('invoiceLines')
      .where('companyId', '=', companyId)
      .where('subjectId', 'in', batch)
      .select(['invoiceId', 'adjustsInvoiceId', 'kind', 'key', 'subjectId', 'label', 'qty', 'unit', 'rate', 'amount']),
  );
  const finalIds = new Set(finals.map(({ id }) => id));
  return {
    invoices: finals,
    subjects: await finder.bySubject(ids),
    lines: lines.filter((line) => line.kind === kind && finalIds.has(line.invoiceId)),
  };
}

/** The `work` that `computeBill` takes. `account` is `{companyId, customerId, timezone, contracts, invoices}`. */
export async function findBillableWork(db, account, period) {
  const finders = findersFor(db, account);
  const work = {};
  for (const kind of period.kinds) {
    work[kind] = {
      current: await finders[kind].during(...instantsAround(periodSpan(period), account.timezone)),
      review: await reviewOf(db, finders[kind], kind, account),
    };
  }
  return work;
}

/** The date of a customer's first goods or car, or null. */
export async function firstWorkOn(db, { companyId, customerId, timezone }) {
  const first = (table, customerColumn, column) =>
    db
      .selectFrom(table)
      .where('companyId', '=', companyId)
      .where(customerColumn, '=', customerId)
      .select((eb) => eb.fn.min(column).as('at'));
  const rows = await runAll(first('movements', 'customerId', 'at'), first('railcars', 'billedCustomerId', 'arrivedAt'));
  const [earliest] = rows
    .map(({ at }) => at)
    .filter(Boolean)
    .sort();
  return earliest ? localDate(earliest, timezone) : null;
}
