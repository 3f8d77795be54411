import { COMMODITY_KINDS } from '@domain/commodities.js';
import { WEEKDAYS } from '@domain/rail/serviceDays.js';
import { formatNumber, plural } from '../../utils/format';

export const kindsServed = (spot) =>
  spot.commodityKinds.map((kind) => COMMODITY_KINDS[kind].label).join(', ') || 'Any commodity';

export const trackSize = (track) =>
  [plural(track.spotCount, 'spot'), track.lengthFeet && `${formatNumber(track.lengthFeet)} ft`]
    .filter(Boolean)
    .join(' · ');

export const SERVICE_DAYS = WEEKDAYS.map((weekday, index) => ({ value: index + 1, label: weekday.slice(0, 3) }));

export function serviceSummary({ serviceDays, cutoffTime, railroadName }) {
  const days = SERVICE_DAYS.filter(({ value }) => serviceDays.includes(value)).map(({ label }) => label);
  const parts = [railroadName, days.join(', ') || 'No service days set', cutoffTime && `cut-off ${cutoffTime}`];
  return parts.filter(Boolean).join(' · ');
}
