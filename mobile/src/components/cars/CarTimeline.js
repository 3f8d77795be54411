import { usePending, useRecords, useServerQuery } from '../../hooks/data';
import { Card, ErrorState, Loading, Text, Timeline } from '../kit';
import { eventText } from './eventText';

export function CarTimeline({ car }) {
  const { data, loading, error, refetch } = useServerQuery(`/railcars/${car.id}/events`);
  const pending = usePending(car.id);
  const items = useRecords(
    (records) =>
      [...(data?.items ?? [])].reverse().map((event) => {
        const { who, when, ...text } = eventText(records, event);
        return { ...text, key: event.id, time: [when, who].filter(Boolean).join(' · ') };
      }),
    [data],
  );
  return (
    <Card title="History">
      {pending ? <Text variant="secondary">Your latest change shows here once it reaches the server.</Text> : null}
      {loading ? <Loading /> : null}
      {error && !pending ? <ErrorState error={error} onRetry={refetch} /> : null}
      <Timeline items={items} />
    </Card>
  );
}
