import { demurrageOf } from '@domain/demurrage.js';
import { useNow, useRecords } from '../../hooks/data';
import { formatDuration, formatMoney, plural } from '../../utils/format';
import { Pill } from '../kit';

export const NOT_BILLABLE = 'Not billable: no contract';
export const DEMURRAGE_TONES = { over: 'red', soon: 'amber', free: 'green' };

export function demurrageLabel(car, { level, days, charge, freeUntil }, now) {
  if (level === 'over') return `${plural(days, 'day')} over · ${formatMoney(charge)}`;
  if (car.releasedAt) return 'Released in free time';
  return `${formatDuration(Date.parse(freeUntil) - Date.parse(now))} free left`;
}

/** Free time left or the charge so far, in words as well as colour. Nothing until the car has arrived. */
export function DemurragePill({ car }) {
  const now = useNow();
  const demurrage = useRecords((records) => demurrageOf(records, car, now), [car, now]);
  if (!car.arrivedAt) return null;
  if (!demurrage) return <Pill label={NOT_BILLABLE} />;
  return (
    <Pill label={demurrageLabel(car, demurrage, now)} tone={DEMURRAGE_TONES[demurrage.level]} icon="time-outline" />
  );
}
