import Big from 'big.js';

const MOST_LINES = 750;
const LONGEST_DESCRIPTION = 4000;

/** Kept in the invoice's private note: it is how an invoice is recognised after its reply was lost. */
export const markerOf = (invoice) => `Transload Yard invoice ${invoice.id}`;

const asOneUnit = (line) => ({ ...line, qty: '1', rate: line.amount });

// QuickBooks refuses a line whose amount is not quantity times price, and prorated storage never is.
const multipliesOut = ({ qty, rate, amount }) =>
  rate !== null && Big(qty).times(rate).round(2, Big.roundHalfUp).eq(amount);

function summedByKind({ lines, number }) {
  return [...new Set(lines.map((line) => line.kind))].map((kind) => {
    const ofKind = lines.filter((line) => line.kind === kind);
    const amount = ofKind.reduce((sum, line) => sum.plus(line.amount), Big(0)).toFixed(2);
    return asOneUnit({ kind, amount, description: `${ofKind.length} ${kind} lines, itemised on invoice ${number}` });
  });
}

export function invoiceBody(invoice, { customerRef, itemRefs, taxCode, rules }) {
  const lines = invoice.lines.length > MOST_LINES ? summedByKind(invoice) : invoice.lines;
  return JSON.stringify({
    CustomerRef: { value: customerRef },
    DocNumber: rules.takesOurNumbers ? invoice.number : undefined,
    TxnDate: invoice.date,
    PrivateNote: markerOf(invoice),
    CustomerMemo: { value: `${invoice.number}, ${invoice.periodStart} to ${invoice.periodEnd}` },
    CurrencyRef: rules.isMultiCurrency ? { value: invoice.currency } : undefined,
    GlobalTaxCalculation: rules.isInUnitedStates ? undefined : taxCode ? 'TaxExcluded' : 'NotApplicable',
    Line: lines
      .map((line) => (multipliesOut(line) ? line : asOneUnit(line)))
      .map((line) => ({
        DetailType: 'SalesItemLineDetail',
        // The API wants JSON numbers. Up to 15 digits they print as exactly the decimal that they came from.
        Amount: Number(line.amount),
        Description: line.description.slice(0, LONGEST_DESCRIPTION),
        SalesItemLineDetail: {
          ItemRef: { value: itemRefs[line.kind] },
          Qty: Number(line.qty),
          UnitPrice: Number(line.rate),
          TaxCodeRef: taxCode ? { value: taxCode } : undefined,
        },
      })),
  });
}
