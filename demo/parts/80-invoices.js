// Periods are in days from today. The last week is left to be invoiced.
const INVOICES = [
  { customer: 'lumber', days: [-70, -36], steps: ['finalize', 'mark-sent'] },
  { customer: 'steel', days: [-70, -8], steps: ['finalize', 'mark-sent'] },
  { customer: 'lumber', days: [-35, -8], steps: ['finalize'] },
  { customer: 'pellets', days: [-70, -8], steps: [] },
];

export default async function invoices({ as: { clerk }, customers, dateIn }) {
  for (const { customer, days, steps } of INVOICES) {
    const [periodStart, periodEnd] = days.map(dateIn);
    const { id } = await clerk.post('/invoices', { customerId: customers[customer].id, periodStart, periodEnd });
    for (const step of steps) await clerk.post(`/invoices/${id}/${step}`, {});
  }
}
