import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { addDays, DAY, HOUR, localDate, toInstant } from '../../domain/calendar.js';
import { decimal, sum, toAmount } from '../../domain/decimal.js';
import { at, newAccount, ZONE } from './support/billing.js';
import { createCompany } from './support/company.js';
import { startServer } from './support/server.js';

const server = await startServer();
after(() => server.stop());

// Ten weeks that hold three month ends and the change to summer time.
const FIRST = '2026-01-25';
const DAYS = 70;
const LAST_ROUND = 4;
const FREE_DAYS = 2;

const dateAt = (day) => addDays(FIRST, day);
const instantAt = (hour) => toInstant(Date.parse(at(FIRST, '00:00')) + hour * HOUR);
const dateOf = (hour) => localDate(instantAt(hour), ZONE);

const ascending = (arbitrary, length) =>
  fc.array(arbitrary, { minLength: length, maxLength: length }).map((values) => values.sort((a, b) => a - b));
const hours = (length) => ascending(fc.noBias(fc.integer({ min: 0, max: (DAYS - 1) * 24 })), length);
// A step reaches the server just before the invoice of its round.
const rounds = (length) => ascending(fc.integer({ min: 0, max: LAST_ROUND }), length);
const basis = fc.constantFrom('prorated', 'monthly');

const story = fc.record({
  cuts: fc.uniqueArray(fc.noBias(fc.integer({ min: 1, max: DAYS - 1 })), { minLength: 1, maxLength: LAST_ROUND - 1 }),
  newestFirst: fc.boolean(),
  renewal: fc.integer({ min: 1, max: DAYS - 1 }),
  bases: fc.tuple(basis, basis),
  lots: fc.array(
    fc.record({
      hours: hours(3),
      rounds: rounds(3),
      split: fc.boolean(),
      swapped: fc.boolean(),
      emptied: fc.boolean(),
    }),
    { minLength: 1, maxLength: 3 },
  ),
  cars: fc.array(fc.record({ hours: hours(3), rounds: rounds(3), swapped: fc.boolean() }), { maxLength: 2 }),
});

/** Ten tons come in; four leave, and perhaps the other six. The later shipment may be the first to be reported. */
function lotSteps(account, { hours: [inAt, ...outs], rounds: due, split, swapped, emptied }, index) {
  const [fourAt, sixAt] = swapped ? outs.toReversed() : outs;
  let whole, part;
  const steps = [
    async () => {
      whole = await account.receive(10, instantAt(inAt), `lot ${index}`);
      part = split ? await account.split(whole, 4, instantAt(inAt)) : whole;
    },
    () => account.ship(part, 4, instantAt(fourAt)),
    () => emptied && account.ship(whole, 6, instantAt(sixAt)),
  ];
  const moved = [[inAt, 10], [fourAt, 4], ...(emptied ? [[sixAt, 6]] : [])];
  const facts = { moved, inOn: dateOf(inAt), outOn: emptied ? dateOf(outs[1]) : '9999' };
  return { facts, steps: steps.map((run, step) => ({ run, round: due[step] })) };
}

/** A car arrives and is released, and then its arrival is corrected. */
function carSteps(account, admin, { hours: [early, late, releasedAt], rounds: due, swapped }) {
  const [reported, arrivedAt] = swapped ? [early, late] : [late, early];
  let car;
  const steps = [
    async () => (car = await account.car(instantAt(reported))),
    () => account.release(car, instantAt(releasedAt)),
    () => admin.post(`/railcars/${car.id}/correct`, { arrivedAt: instantAt(arrivedAt), reason: 'Railroad record' }),
  ];
  return { facts: { arrivedAt, releasedAt }, steps: steps.map((run, step) => ({ run, round: due[step] })) };
}

/** What a period owes, counted one day at a time and without the product's calculation. */
function owed([from, to], lots, cars, termsOn) {
  const within = (date) => from <= date && date <= to;
  const due = { handling: [], storage: [], demurrage: [] };
  for (const { moved, inOn, outOn } of lots) {
    for (const [hour, tons] of moved)
      if (within(dateOf(hour))) due.handling.push(tons * termsOn(dateOf(hour)).handling);
    const [monthsPaid, daysByLine] = [new Set(), new Map()];
    for (let date = inOn; date <= to && (date === inOn || date < outOn); date = addDays(date, 1)) {
      const [month, { storageBasis, storageRate }] = [date.slice(0, 7), termsOn(date)];
      const line = `${month} ${storageRate}`;
      if (storageBasis === 'prorated' && within(date)) daysByLine.set(line, (daysByLine.get(line) ?? 0) + 1);
      if (storageBasis === 'monthly' && within(date) && !monthsPaid.has(month)) due.storage.push(storageRate);
      if (storageBasis === 'monthly') monthsPaid.add(month);
    }
    for (const [line, days] of daysByLine) {
      const [year, month, rate] = line.split(/[- ]/);
      due.storage.push(toAmount(decimal(rate * days).div(new Date(Date.UTC(year, month, 0)).getUTCDate())));
    }
  }
  for (const { arrivedAt, releasedAt } of cars) {
    for (let hour = arrivedAt + (FREE_DAYS * DAY) / HOUR; hour < releasedAt; hour += 24) {
      if (within(dateOf(hour))) due.demurrage.push(termsOn(dateOf(arrivedAt)).demurrageRate);
    }
  }
  return Object.values(due).map((amounts) => toAmount(sum(amounts)));
}

test('however a span is cut, and however late its work arrives, each day and movement is billed once', async () => {
  const company = await createCompany(server, { timezone: ZONE });
  let adjustments = 0;

  async function check({ cuts, newestFirst, renewal, bases, ...work }) {
    const account = await newAccount(company);
    const terms = [
      { endDate: dateAt(renewal - 1), storageBasis: bases[0], storageRate: 100, demurrageRate: 50, handling: 3 },
      { startDate: dateAt(renewal), storageBasis: bases[1], storageRate: 130, demurrageRate: 70, handling: 7 },
    ];
    for (const { handling, ...rest } of terms) {
      await account.contract({ ...rest, freeDays: FREE_DAYS, rates: [account.rate(handling)] });
    }
    const lots = work.lots.map((lot, index) => lotSteps(account, lot, index));
    const cars = work.cars.map((car) => carSteps(account, company.admin, car));
    const steps = [...lots, ...cars].flatMap((subject) => subject.steps);

    const starts = [0, ...cuts.toSorted((a, b) => a - b), DAYS];
    const periods = starts.slice(1).map((next, index) => [dateAt(starts[index]), dateAt(next - 1)]);
    if (newestFirst) periods.reverse();
    // One more invoice takes whatever arrived after the last of them.
    periods.push([dateAt(DAYS), dateAt(DAYS)]);

    const invoices = [];
    for (const [round, period] of periods.entries()) {
      const isLast = round === periods.length - 1;
      for (const step of steps) if (step.round === round || (isLast && step.round > round)) await step.run();
      invoices.push(await account.issue(period));
    }

    const lines = invoices.flatMap((invoice) => invoice.lines);
    const termsOn = (date) => terms[date < dateAt(renewal) ? 0 : 1];
    const [lotFacts, carFacts] = [lots, cars].map((subjects) => subjects.map(({ facts }) => facts));
    invoices.forEach(({ id }, index) => {
      const billed = ['handling', 'storage', 'demurrage'].map((kind) => {
        const own = lines.filter((line) => line.kind === kind && (line.adjustsInvoiceId ?? line.invoiceId) === id);
        return toAmount(sum(own.map((line) => line.amount)));
      });
      assert.deepEqual(billed, owed(periods[index], lotFacts, carFacts, termsOn), periods[index].join(' to '));
    });
    const next = await account.preview([dateAt(DAYS + 1), dateAt(DAYS + 1)]);
    assert.deepEqual(
      next.lines.filter((line) => line.adjustsInvoiceId),
      [],
    );
    adjustments += lines.filter((line) => line.adjustsInvoiceId).length;
  }

  await fc.assert(fc.asyncProperty(story, check), { seed: 2026, numRuns: 25 });
  assert.ok(adjustments > 25, 'the stories should include plenty of late work');
});
