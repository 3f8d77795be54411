import { connectQuickBooks } from '../../backend/tests/support/accounting.js';
import { startQuickBooksStandIn } from '../../backend/tests/support/quickbooks/standIn.js';

export const beside = startQuickBooksStandIn;

/** Connects the local stand-in for QuickBooks, and pushes the oldest final invoice. The rest are left to try. */
export default async function accounting({ as, services }) {
  await connectQuickBooks(as.admin, services.accounting);
  const { items } = await as.clerk.get('/invoices');
  const oldest = items.findLast((invoice) => invoice.finalizedAt);
  if (oldest) await as.clerk.post(`/invoices/${oldest.id}/push`, {});
}
