import { invoices as invoiceTable } from '@domain/tables/invoices';
import { useRecords, useServerList, withPending } from './data';

const latestFirst = (a, b) => b.periodEnd.localeCompare(a.periodEnd) || (b.number ?? 0) - (a.number ?? 0);

/** A DataList's props: the device's invoices and, in a company with more than a device keeps, the server's pages. */
export function useInvoiceList({ status, customerId }) {
  const held = useRecords((records) => records.all('invoices').map(withPending), []);
  const enabled = held.length >= invoiceTable.deviceLimit;
  const server = useServerList('/invoices', { params: { status, customerId }, enabled });
  const heldIds = new Set(held.map(({ id }) => id));
  const items = [...held, ...server.items.filter(({ id }) => !heldIds.has(id))]
    .filter((invoice) => (!status || invoice.status === status) && (!customerId || invoice.customerId === customerId))
    .sort(latestFirst);
  return { ...server, items, onLoadMore: server.loadMore, onRetry: server.refetch };
}
