import { ActionRow, Pill, Stack } from '../kit';
import { kindsServed } from './summaries';

function SpotPills({ spot }) {
  return (
    <Stack gap="xs">
      {spot.outOfService ? <Pill tone="red" label="Out of service" /> : null}
      {spot.hazmatAllowed ? <Pill tone="amber" label="Hazmat" /> : null}
    </Stack>
  );
}

export function SpotRow({ spot, onPress }) {
  return (
    <ActionRow
      title={[`Spot ${spot.position}`, spot.label].filter(Boolean).join(' · ')}
      subtitle={[kindsServed(spot), spot.carNumber].filter(Boolean).join(' · ')}
      right={<SpotPills spot={spot} />}
      onPress={onPress}
    />
  );
}
