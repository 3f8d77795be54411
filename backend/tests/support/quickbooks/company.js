import Big from 'big.js';
import { validationFault } from './faults.js';

/** One QuickBooks company as plain data, so that tests can arrange it. */
export function newCompany(overrides) {
  return {
    name: 'Stand-in Books',
    country: 'US',
    currency: 'USD',
    customNumbers: true,
    taxRate: '0',
    nextId: 50,
    Account: [
      { Id: '31', Name: 'Sales of Product Income', AccountType: 'Income', AccountSubType: 'SalesOfProductIncome' },
      { Id: '32', Name: 'Services', AccountType: 'Income', AccountSubType: 'ServiceFeeIncome' },
      { Id: '33', Name: 'Checking', AccountType: 'Bank', AccountSubType: 'Checking' },
    ],
    Customer: [],
    Vendor: [],
    Item: [],
    Invoice: [],
    repliesByRequestId: {},
    ...overrides,
  };
}

const same = (one, other) => String(one).toLowerCase() === String(other).toLowerCase();
const isActive = (rows, reference) => rows.some((row) => row.Id === reference?.value && row.Active !== false);
const duplicateName = () => validationFault('6240', 'Duplicate Name Exists Error', 'The name supplied already exists.');
const badReference = (what) => validationFault('2500', 'Invalid Reference Id', `${what} is inactive or unknown.`);
const tooLong = (what) => validationFault('2050', 'String length is either shorter or longer than supported', what);

const QUERY =
  /^SELECT \* FROM (\w+) WHERE (\w+) = '((?:[^'\\]|\\.)*)'( AND Active IN \(true, false\))? STARTPOSITION (\d+) MAXRESULTS (\d+)$/;

export function runQuery(company, query) {
  const [, entity, field, escaped, withInactive, start, most] = QUERY.exec(query) ?? [];
  if (!Array.isArray(company[entity]) || most > 1000) return validationFault('4000', 'Error parsing query', query);
  const value = escaped.replace(/\\(.)/g, '$1');
  const rows = company[entity]
    .filter((row) => same(row[field], value) && (withInactive || row.Active !== false))
    .slice(start - 1, start - 1 + Number(most));
  const page = { [entity]: rows, startPosition: Number(start), maxResults: rows.length };
  return { json: { QueryResponse: rows.length ? page : {} } };
}

function store(company, entity, fields) {
  const record = { ...fields, Id: String(company.nextId++), SyncToken: '0' };
  company[entity].push(record);
  return { json: { [entity]: record } };
}

function customer(company, body) {
  if (/[:\t\n]/.test(body.DisplayName)) return validationFault('2040', 'Invalid String', 'DisplayName');
  if (body.DisplayName.length > 500) return tooLong('DisplayName');
  if ([...company.Customer, ...company.Vendor].some((row) => same(row.DisplayName, body.DisplayName))) {
    return duplicateName();
  }
  return store(company, 'Customer', { ...body, Active: true, CurrencyRef: { value: company.currency } });
}

function item(company, body) {
  if (!body.Type || !body.IncomeAccountRef) return validationFault('2020', 'Required param missing');
  if (!isActive(company.Account, body.IncomeAccountRef)) return badReference('The account');
  if (company.Item.some((row) => same(row.Name, body.Name))) return duplicateName();
  return store(company, 'Item', { ...body, Active: true });
}

function faultInLine(company, { Amount, Description = '', SalesItemLineDetail: detail }) {
  if (Description.length > 4000) return tooLong('Description');
  if (!isActive(company.Item, detail.ItemRef)) return badReference('The item');
  if (!Big(detail.Qty).times(detail.UnitPrice).round(2, Big.roundHalfUp).eq(Amount)) {
    return validationFault('6070', 'Amount calculation incorrect in the request.', 'Amount is not UnitPrice * Qty.');
  }
  const taxCode = detail.TaxCodeRef?.value;
  if (company.country === 'US' && taxCode && !['TAX', 'NON'].includes(taxCode)) {
    return validationFault('6100', 'Invalid Line TaxCode in the request');
  }
  if (company.country === 'CA' && !taxCode) {
    return validationFault('6000', 'Business Validation Error', 'Make sure all your transactions have a GST/HST rate.');
  }
  return null;
}

function invoice(company, body) {
  if (!body.Line?.length) return validationFault('2020', 'Required param missing', 'Line');
  if (!isActive(company.Customer, body.CustomerRef)) return badReference('The customer');
  if (body.DocNumber?.length > 21) return tooLong('DocNumber');
  const twin = company.customNumbers && company.Invoice.find((row) => same(row.DocNumber, body.DocNumber));
  if (twin) {
    const detail = `DocNumber=${body.DocNumber} is assigned to TxnType=Invoice with TxnId=${twin.Id}`;
    return validationFault('6140', 'Duplicate Document Number Error', detail);
  }

  // A line without an item is a remark, and its amount is ignored.
  const charged = body.Line.filter((line) => line.SalesItemLineDetail?.ItemRef?.value);
  const fault = charged.map((line) => faultInLine(company, line)).find(Boolean);
  if (fault) return fault;
  const subtotal = charged.reduce((sum, line) => sum.plus(line.Amount), Big(0));
  const total = subtotal.plus(subtotal.times(company.taxRate).round(2)).toNumber();
  return store(company, 'Invoice', {
    ...body,
    DocNumber: body.DocNumber ?? (company.customNumbers ? undefined : String(1001 + company.Invoice.length)),
    Line: [...body.Line, { DetailType: 'SubTotalLineDetail', Amount: subtotal.toNumber(), SubTotalLineDetail: {} }],
    TotalAmt: total,
    Balance: total,
  });
}

export const creators = { customer, item, invoice };
