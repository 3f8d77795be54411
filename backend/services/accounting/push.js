import { changeInvoice } from '../../../domain/actions/invoices.js';
import { invoiceName } from '../../../domain/billing/vocabulary.js';
import { localDate } from '../../../domain/calendar.js';
import { withLock } from '../../core/locks.js';
import { invoicesBeingPushed, liveConnection, notesOn } from '../../crud/accounting.js';
import { invoiceWithParties } from '../../crud/invoices.js';
import { needRow } from '../../crud/records.js';
import { AccountingError } from './accountingError.js';

const NOT_CONNECTED = 'An Admin must connect QuickBooks in Settings, Accounting.';

function reasonFor(error) {
  if (!(error instanceof AccountingError)) return 'Something went wrong on the server. Try again.';
  return error.outcome === 'reconnect' ? `${error.message} An Admin must reconnect it in Settings.` : error.message;
}

/** Sends invoices that are marked `pushing`. docs/connections.md says why none is ever made twice. */
export function createPushes(app, connections) {
  const { db, ledger, log } = app;
  const running = new Map();

  async function outgoing({ companyId, id }) {
    const { invoice, company } = await ledger.read(companyId, (tx) => invoiceWithParties(tx, id));
    const date = localDate(invoice.finalizedAt, company.timezone);
    return { ...invoice, number: invoiceName(invoice), date, currency: company.currency };
  }

  async function customerRef(connection, books, { companyId, customerId, currency }) {
    const customer = await needRow(db, companyId, 'customers', customerId);
    const accountingRef = await books.matchCustomer(customer, currency);
    if (customer.accountingRef) return accountingRef;
    await ledger.write({ companyId, name: 'match customer' }, async (tx) => {
      if ((await liveConnection(tx.db, companyId))?.booksId !== connection.booksId) return;
      await tx.run((records) => {
        if (!records.need('customers', customerId).accountingRef)
          records.patch('customers', customerId, { accountingRef });
      });
    });
    return accountingRef;
  }

  async function newRequest(connection, books, invoice) {
    const rules = await books.invoicingRules(invoice.currency);
    const references = {
      rules,
      taxCode: connection.taxCode,
      customerRef: await customerRef(connection, books, invoice),
    };
    const items = notesOn(db, connection, 'item');
    const itemRefs = {};
    for (const { kind } of invoice.lines) {
      itemRefs[kind] ??=
        (await items.get(kind)) ?? (await items.add(kind, await books.matchItem(kind, connection.incomeAccountId)));
    }
    return books.invoiceRequest(invoice, { ...references, itemRefs });
  }

  async function deliver(connection, invoice) {
    const books = connections.booksOf(connection);
    const found = await books.findInvoice(invoice);
    if (found) return found;

    const requests = notesOn(db, connection, 'request');
    const request =
      (await requests.get(invoice.id)) ??
      (await requests.add(invoice.id, await newRequest(connection, books, invoice)));
    try {
      return await books.sendInvoice(request);
    } catch (error) {
      if (error.outcome === 'refused') await requests.forget(invoice.id);
      if (error.isStaleMatch) await notesOn(db, connection, 'item').forget();
      throw error;
    }
  }

  async function outcomeOf(invoice) {
    const connection = connections && (await liveConnection(db, invoice.companyId));
    if (!connection) return { syncError: NOT_CONNECTED };
    try {
      const { id, total } = await deliver(connection, await outgoing(invoice));
      await connections.noteAccess(connection);
      await notesOn(db, connection, 'request').forget(invoice.id);
      const syncWarning =
        total === invoice.total
          ? null
          : `The total in QuickBooks is ${total}, not ${invoice.total}. It may have added tax.`;
      return { accountingId: id, syncedAt: new Date().toISOString(), syncError: null, syncWarning };
    } catch (err) {
      log.warn({ err, invoiceId: invoice.id, traceId: err.traceId }, 'invoice not pushed');
      if (err.outcome === 'reconnect') await connections.noteAccess(connection, err);
      return { syncError: reasonFor(err) };
    }
  }

  const pushInTurn = ({ companyId, id }) =>
    withLock(app, `accounting push ${companyId}`, async () => {
      const invoice = await needRow(db, companyId, 'invoices', id);
      if (!invoice.pushing) return;
      const outcome = await outcomeOf(invoice);
      await ledger.write({ companyId, name: 'record push' }, (tx) =>
        tx.run((records) => changeInvoice(records, id, { ...outcome, pushing: false })),
      );
    });

  /** Never rejects: an invoice whose outcome could not be recorded stays marked, and `resume` takes it up. */
  function push(invoice) {
    const key = `${invoice.companyId} ${invoice.id}`;
    // After the one before, which may have recorded its outcome just before this push was asked for.
    const done = Promise.resolve(running.get(key))
      .then(() => pushInTurn(invoice))
      .catch((err) => log.error({ err, invoiceId: invoice.id }, 'push interrupted'))
      .finally(() => running.get(key) === done && running.delete(key));
    running.set(key, done);
    return done;
  }

  return { push, resume: async () => Promise.all((await invoicesBeingPushed(db)).map(push)) };
}
