import { saveServerFile } from '../../services/serverFiles';
import { ActionRow } from '../kit';

export function DisputeRecord({ car }) {
  if (!car.arrivedAt) return null;
  return (
    <ActionRow
      title="Record for a dispute"
      subtitle="One PDF page of its times, charges and corrections"
      icon="document-text-outline"
      onPress={() => saveServerFile(`/railcars/${car.id}/record`, { name: `${car.carNumber} record.pdf` })}
    />
  );
}
