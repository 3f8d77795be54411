import { spanText } from '@domain/billing/wording';
import { formatDate, formatMoney, plural } from '../../utils/format';

export const DIRECTIONS = { inbound: 'Inbound only', outbound: 'Outbound only' };

export const contractDates = ({ startDate, endDate }) =>
  endDate ? spanText({ from: startDate, to: endDate }) : `From ${formatDate(startDate)}`;

export const storageTerms = ({ storageRate, storageBasis }) =>
  `${formatMoney(storageRate)} per ${storageBasis === 'monthly' ? 'started month' : 'month, prorated'}`;

export const demurrageTerms = ({ freeDays, demurrageRate }) =>
  `${plural(freeDays, 'free day')}, then ${formatMoney(demurrageRate)} per day`;

export const handlingTerms = ({ handlingRate, unit, direction }) =>
  `${formatMoney(handlingRate)} per ${unit}${direction ? `, ${direction} only` : ''}`;
