import { usePending, useServerQuery } from '../../hooks/data';
import { saveServerFile } from '../../services/serverFiles';
import { formatQuantity, today } from '../../utils/format';
import { Button, Card, ErrorState, Facts, Loading, Text } from '../kit';

export function StockCard({ customer: { id, name } }) {
  const { data, loading, error, refetch } = useServerQuery(`/customers/${id}/stock`, { enabled: !usePending(id) });
  const totals = data?.items ?? [];
  const exportStock = () =>
    saveServerFile('/inventory/export', {
      name: `Stock ${name} ${today()}.csv`.replaceAll('/', '-'),
      params: { customerId: id },
    });
  if (loading || error)
    return <Card title="Stock on hand">{error ? <ErrorState error={error} onRetry={refetch} /> : <Loading />}</Card>;
  return (
    <Card title="Stock on hand">
      {totals.length ? (
        <>
          <Facts
            facts={totals.map((total) => ({
              label: total.commodity,
              value: formatQuantity(total.quantity, total.unit),
            }))}
          />
          <Button small variant="secondary" icon="download-outline" title="Export CSV" onPress={exportStock} />
        </>
      ) : (
        <Text variant="secondary">Nothing in stock.</Text>
      )}
    </Card>
  );
}
