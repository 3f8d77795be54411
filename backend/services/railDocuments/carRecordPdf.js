import { addTime, DAY, inZone } from '../../../domain/calendar.js';
import { decimal, toAmount } from '../../../domain/decimal.js';
import { demurrageOf } from '../../../domain/demurrage.js';
import { CAR_TIMES } from '../../../domain/rail/corrections.js';
import { drawHeading, drawParagraph, drawTable, renderPdf } from '../pdf.js';

// What fits on the one page. Anything left out is counted.
const MOST = { dayRows: 8, corrections: 3, missed: 6, seals: 4 };
export const PHOTOS_SHOWN = 4;
const SMALL = { size: 8, gap: 3 };

const clipped = (text, length) => {
  const line = text.replace(/\s+/g, ' ');
  return line.length > length ? `${line.slice(0, length - 1)}…` : line;
};

function latestOf(texts, most, none) {
  if (texts.length === 0) return [none];
  return texts.length > most ? [`${texts.length - most} earlier, and:`, ...texts.slice(-most)] : texts;
}

/** One row a day. A long stay keeps its first and last days and sums those between. */
function dayRows(car, { days, freeDays, rate }, until) {
  const elapsed = Math.ceil((Date.parse(until) - Date.parse(car.arrivedAt)) / DAY);
  const span = (first, last) => ({
    label: first === last ? `${first}` : `${first} to ${last}`,
    from: addTime(car.arrivedAt, (first - 1) * DAY),
    to: [addTime(car.arrivedAt, last * DAY), until].sort()[0],
    charge: first > freeDays ? toAmount(decimal(rate).times(last - first + 1)) : 'Free',
  });
  const each = (first, last) => Array.from({ length: last - first + 1 }, (_, n) => span(first + n, first + n));
  const free = Math.min(freeDays, elapsed);
  const last = free + days;
  if (last <= MOST.dayRows) return each(1, last);
  const freeRows = free > 0 ? [span(1, free)] : [];
  if (days < MOST.dayRows) return [...freeRows, ...each(free + 1, last)];
  return [...freeRows, ...each(free + 1, free + 3), span(free + 4, last - 3), ...each(last - 2, last)];
}

function drawPhotos(doc, photos, when) {
  const { left, right } = doc.page.margins;
  const width = (doc.page.width - left - right) / PHOTOS_SHOWN;
  const top = doc.y;
  const height = Math.max(20, Math.min(width, doc.page.maxY() - top - 14));
  photos.forEach(({ jpeg, takenAt }, n) => {
    doc.text(when(takenAt), left + n * width, top, { width, lineBreak: false });
    doc.image(jpeg, left + n * width, top + 12, { fit: [width - 6, height] });
  });
}

/** One page on a visit, for a dispute. `events` are oldest first; `photos` are `{ jpeg, takenAt }`, of `photoCount`. */
export function carRecordPdf(records, { car, events, photos, photoCount }, now) {
  const { timezone, currency, name: company } = records.company;
  const when = (instant) =>
    instant ? inZone(instant, timezone).toFormat('d LLL yyyy HH:mm', { locale: 'en-US' }) : '—';
  const nameOf = (table, id, none) => clipped(records.get(table, id)?.name ?? none, 40);
  const signed = (event) => `${when(event.recordedAt)}, ${nameOf('users', event.byUserId, 'someone')}`;
  const demurrage = demurrageOf(records, car, now);

  const changesOf = ({ before, after }) => [
    ...Object.entries(CAR_TIMES)
      .filter(([field]) => field in after)
      .map(([field, { label }]) => `${label} from ${when(before[field])} to ${when(after[field])}`),
    ...(after.billedCustomerId ? [`Billed to ${nameOf('customers', after.billedCustomerId, 'nobody')}`] : []),
  ];
  const ofKind = (kind) => events.filter((event) => event.kind === kind);
  const corrections = ofKind('corrected').map((event) =>
    clipped(`${signed(event)}: ${changesOf(event).join('; ')}. Reason: ${event.reason}`, 220),
  );
  const missed = ofKind('missed').map((event) => `${event.reason}.`);
  const seals = events
    .filter(({ after }) => after.seals)
    .map((event) => `${clipped(event.after.seals, 60)} (${signed(event)}).`);

  const title = `Railcar record: ${car.carNumber}`;
  return renderPdf({ title, footer: `${title}. Made ${when(now)}. Times are in ${timezone}.` }, async (doc) => {
    const section = (heading, paragraphs) => {
      drawParagraph(doc, heading, { bold: true, gap: 2 });
      for (const text of paragraphs) drawParagraph(doc, text, SMALL);
      doc.y += 3;
    };
    drawHeading(doc, title);
    const parties = [
      clipped(company, 40),
      nameOf('yards', car.yardId),
      nameOf('customers', car.billedCustomerId, 'No customer'),
    ];
    drawParagraph(doc, [...parties, nameOf('commodities', car.commodityId, '')].filter(Boolean).join(' · '), {
      size: 9,
    });
    const times = Object.entries(CAR_TIMES).map(([field, { label }]) => ({
      header: label,
      value: () => when(car[field]),
    }));
    await drawTable(doc, times, [car], SMALL);

    if (demurrage) {
      const { days, charge, freeDays, rate } = demurrage;
      section(
        `Demurrage: ${days} ${days === 1 ? 'day' : 'days'}, ${charge} ${currency}${car.releasedAt ? '' : ', still running'}`,
        [
          `Days of 24 hours from arrival to release, a started day counting in full: ${freeDays} free, then ${rate} each.`,
        ],
      );
      const columns = [
        { header: 'Day', value: (row) => row.label },
        { header: 'From', share: 2, value: (row) => when(row.from) },
        { header: 'To', share: 2, value: (row) => when(row.to) },
        { header: 'Charge', align: 'right', value: (row) => row.charge },
      ];
      await drawTable(doc, columns, dayRows(car, demurrage, car.releasedAt ?? now), SMALL);
    } else {
      section('Demurrage', [car.arrivedAt ? 'Not billable: no contract.' : 'The car has not arrived.']);
    }
    section('Corrections', latestOf(corrections, MOST.corrections, 'None.'));
    section('Switches missed by the railroad', [latestOf(missed, MOST.missed, 'None.').join(' ')]);
    section('Seals', [latestOf(seals, MOST.seals, 'None recorded.').join(' ')]);
    section('Photos', [photoCount ? `${photos.length} of ${photoCount}.` : 'None.']);
    drawPhotos(doc, photos, when);
  });
}
