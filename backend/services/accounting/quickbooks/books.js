import { randomUUID } from 'node:crypto';
import Big from 'big.js';
import { AccountingError } from '../accountingError.js';
import { quoted } from './client.js';
import { FAULT } from './faults.js';
import { invoiceBody, markerOf } from './invoiceBody.js';

const LONGEST_NAME = 100;
const LONGEST_EMAIL = 100;
const ACTIVE_OR_NOT = 'Active IN (true, false)';

const refusal = (message) => new AccountingError('refused', message);
const receiptFor = (record) => ({ id: String(record.Id), total: Big(record.TotalAmt ?? 0).toFixed(2) });

function displayName(name, suffix) {
  const cleaned = name.replace(/[:\s]+/g, ' ').trim();
  return cleaned.slice(0, LONGEST_NAME - suffix.length).trim() + suffix;
}

/** One QuickBooks company, in the product's terms. */
export function quickBooksBooks(client, realmId) {
  const companyInfo = () => client.read('CompanyInfo', `companyinfo/${encodeURIComponent(realmId)}`);

  /** Null when a vendor or an employee has the name: QuickBooks keeps names unique across all three lists. */
  async function customerNamed(name, email) {
    const find = async () => (await client.query('Customer', `DisplayName = ${quoted(name)} AND ${ACTIVE_OR_NOT}`))[0];
    const body = JSON.stringify({
      DisplayName: name,
      PrimaryEmailAddr: email && email.length <= LONGEST_EMAIL ? { Address: email } : undefined,
    });
    try {
      return (await find()) ?? (await client.create('Customer', body, randomUUID()));
    } catch (error) {
      if (error.code !== FAULT.duplicateName) throw error;
      return (await find()) ?? null;
    }
  }

  async function findCustomer({ name, billingEmail, accountingRef }) {
    if (!accountingRef) {
      return (
        (await customerNamed(displayName(name, ''), billingEmail)) ??
        (await customerNamed(displayName(name, ' (customer)'), billingEmail))
      );
    }
    if (!/^\d+$/.test(accountingRef)) return null;
    return (await client.query('Customer', `Id = ${quoted(accountingRef)} AND ${ACTIVE_OR_NOT}`))[0];
  }

  return {
    name: async () => (await companyInfo()).CompanyName,

    async incomeAccounts() {
      const accounts = await client.query('Account', "AccountType = 'Income'");
      return accounts.map((account) => ({
        id: String(account.Id),
        name: account.FullyQualifiedName ?? account.Name,
        isForServices: account.AccountSubType === 'ServiceFeeIncome',
      }));
    },

    async invoicingRules(currency) {
      const { CurrencyPrefs, SalesFormsPrefs } = await client.read('Preferences', 'preferences');
      const homeCurrency = CurrencyPrefs?.HomeCurrency?.value;
      if (homeCurrency !== currency) {
        throw refusal(`This invoice is in ${currency}, but the QuickBooks company keeps its books in ${homeCurrency}.`);
      }
      return {
        isMultiCurrency: CurrencyPrefs.MultiCurrencyEnabled === true,
        takesOurNumbers: SalesFormsPrefs?.CustomTxnNumbers === true,
        isInUnitedStates: ['US', 'USA'].includes((await companyInfo()).Country),
      };
    },

    async matchCustomer(customer, currency) {
      const found = await findCustomer(customer);
      const advice = `Correct the accounting reference of ${customer.name}, then push again.`;
      if (!found) throw refusal(`QuickBooks has no customer ${customer.accountingRef ?? customer.name}. ${advice}`);
      if (found.Active === false) throw refusal(`${found.DisplayName} is inactive in QuickBooks. ${advice}`);
      if (found.CurrencyRef && found.CurrencyRef.value !== currency) {
        throw refusal(`QuickBooks bills ${found.DisplayName} in ${found.CurrencyRef.value}. ${advice}`);
      }
      return String(found.Id);
    },

    async matchItem(kind, incomeAccountId) {
      const name = `Transload ${kind}`;
      const [found] = await client.query('Item', `Name = ${quoted(name)} AND ${ACTIVE_OR_NOT}`);
      if (found?.Active === false || found?.Type === 'Category') {
        throw refusal(`"${name}" in QuickBooks is inactive or a category. Make it an active service, or rename it.`);
      }
      if (found) return String(found.Id);
      if (!incomeAccountId) throw refusal('An Admin must first choose an income account in Settings, Accounting.');
      const body = JSON.stringify({ Name: name, Type: 'Service', IncomeAccountRef: { value: incomeAccountId } });
      return String((await client.create('Item', body, randomUUID())).Id);
    },

    async findInvoice(invoice) {
      // Two searches, because QuickBooks may do the numbering and a bookkeeper may since have changed the date.
      for (const condition of [`DocNumber = ${quoted(invoice.number)}`, `TxnDate = ${quoted(invoice.date)}`]) {
        const candidates = await client.query('Invoice', condition);
        const ours = candidates.find((candidate) => candidate.PrivateNote?.includes(markerOf(invoice)));
        if (ours) return receiptFor(ours);
      }
      return null;
    },

    invoiceRequest: (invoice, references) => ({ id: randomUUID(), body: invoiceBody(invoice, references) }),

    sendInvoice: async (request) => receiptFor(await client.create('Invoice', request.body, request.id)),
  };
}
