import { useQuery } from '@tanstack/react-query';
import { http } from '../services/http';
import { queryClient } from '../services/queries';

/** The server's preview of a period, never cached: a stale bill would mislead. `period` may be left out. */
export function useInvoicePreview(period) {
  const { data, isLoading, error, refetch } = useQuery(
    {
      queryKey: ['invoicePreview', period],
      queryFn: () => http.post('/invoices/preview', period),
      enabled: Boolean(period),
      gcTime: 0,
    },
    queryClient,
  );
  return { preview: error ? undefined : data, loading: isLoading, error, refetch };
}
