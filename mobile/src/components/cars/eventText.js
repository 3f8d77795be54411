import { MINUTE } from '@domain/calendar.js';
import { CAR_TIMES } from '@domain/rail/corrections.js';
import { spotName } from '@domain/rail/layout.js';
import { CAR_TYPES, EVENT_KINDS, HOLD_KINDS, LOAD_STATES } from '@domain/rail/vocabulary.js';
import { formatDate, formatDateTime } from '../../utils/format';

const LATE = 5 * MINUTE;
const TONES = { expected: 'sky', arrived: 'amber', placed: 'green', moved: 'green', released: 'blue' };

const labelIn = (table) => (code) => table[code].label;
const nameIn = (table) => (id, records) => records.get(table, id)?.name;

/** The fields that an edit or a correction reports, each with its label and how to show a value. */
const REPORTED = {
  ...Object.fromEntries(Object.entries(CAR_TIMES).map(([name, { label }]) => [name, [label, formatDateTime]])),
  carNumber: ['Number', String],
  customerId: ['Customer', nameIn('customers')],
  billedCustomerId: ['Demurrage billed to', nameIn('customers')],
  shipmentId: ['Shipment', (id, records) => records.get('shipments', id)?.reference ?? 'a finished shipment'],
  commodityId: ['Commodity', nameIn('commodities')],
  carType: ['Type', labelIn(CAR_TYPES)],
  lengthFeet: ['Length', (feet) => `${feet} ft`],
  loadState: ['Load', labelIn(LOAD_STATES)],
  seals: ['Seals', String],
  unNumber: ['UN number', String],
  etaAt: ['ETA', formatDateTime],
  dueOutDate: ['Due out', formatDate],
  holdKind: ['Hold', labelIn(HOLD_KINDS)],
  holdReason: ['Hold reason', String],
  notes: ['Notes', String],
};

function changedFields(records, { before, after }) {
  return Object.entries(REPORTED)
    .filter(([name]) => name in after)
    .map(([name, [label, show]]) => {
      const [old, current] = [before[name], after[name]].map((value) => value && show(value, records));
      return old ? `${label}: ${old} → ${current ?? 'none'}` : `${label}: ${current}`;
    });
}

function movement(records, { fromSpotId, toSpotId }) {
  if (fromSpotId === toSpotId) return null;
  const [from, to] = [fromSpotId, toSpotId].map((id) => id && spotName(records, id));
  if (from && to) return `From ${from} to ${to}`;
  return to ? `On ${to}` : `From ${from}`;
}

/** One event of a car's history in words: what, where, who and when. */
export function eventText(records, event) {
  const changes = ['edited', 'corrected'].includes(event.kind) ? changedFields(records, event) : [];
  const late = Date.parse(event.recordedAt) - Date.parse(event.at) > LATE;
  return {
    title: EVENT_KINDS[event.kind].label,
    tone: TONES[event.kind] ?? 'grey',
    detail: [movement(records, event), ...changes, event.reason && `Reason: ${event.reason}`]
      .filter(Boolean)
      .join('\n'),
    who: records.get('users', event.byUserId)?.name,
    when: `${formatDateTime(event.at)}${late ? ` (entered ${formatDateTime(event.recordedAt)})` : ''}`,
  };
}
