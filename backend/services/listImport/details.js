import { carDetails } from '../../../domain/actions/railcars.js';
import { spotsOf, tracksOf } from '../../../domain/rail/layout.js';
import { CAR_TYPES } from '../../../domain/rail/vocabulary.js';

const loosely = (text) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, '');
const withoutWord = (text, word) =>
  loosely(text)
    .replace(new RegExp(`^${word}`), '')
    .replace(/^0+(?=\d)/, '');
const quoted = (text) => `"${text.slice(0, 60)}"`;

/** Finds a row by its name, exactly if it can and otherwise ignoring case and punctuation, but never by a guess. */
function finder(rows, keyOf) {
  const exact = new Map(rows.map((row) => [row.name, row]));
  const loose = new Map();
  for (const row of rows) loose.set(keyOf(row.name), loose.has(keyOf(row.name)) ? null : row);
  return (text) => exact.get(text) ?? loose.get(keyOf(text));
}

/** Turns the names in a row into the yard's records. What it does not know is pointed out, never made. */
export function createLookup(records, yardId) {
  const findCustomer = finder(records.all('customers'), loosely);
  const findCommodity = finder(records.all('commodities'), loosely);
  const types = Object.entries(CAR_TYPES).map(([id, { label }]) => ({ id, name: label }));
  const findType = finder(types, (text) => loosely(text).replace(/car$/, ''));
  const tracks = tracksOf(records, yardId).map((track) => ({ ...track, spots: spotsOf(records, track) }));
  const findTrack = finder(tracks, (text) => withoutWord(text, '(track|trk)'));
  const parsed = (shape) => (text) => shape.safeParse(text.replace(/\s*(ft|feet|')$/i, '')).data;

  const readers = [
    ['customer', 'customerId', (text) => findCustomer(text)?.id, 'is not one of your customers'],
    ['commodity', 'commodityId', (text) => findCommodity(text)?.id, 'is not one of your commodities'],
    ['carType', 'carType', (text) => findType(text)?.id, 'is not a car type that we know'],
    ['lengthFeet', 'lengthFeet', parsed(carDetails.lengthFeet), 'is not a length in feet'],
    ['unNumber', 'unNumber', parsed(carDetails.unNumber), 'is not a UN number'],
  ];

  return {
    details(values, notes) {
      const details = { loadState: values.loadState, dueOutDate: values.dueOutDate, etaAt: values.etaAt };
      for (const [column, field, read, complaint] of readers) {
        if (!values[column]) continue;
        details[field] = read(values[column]);
        if (!details[field]) notes.push(`${quoted(values[column])} ${complaint}, and was left out.`);
      }
      return Object.fromEntries(Object.entries(details).filter(([, value]) => value));
    },

    /** `{ spot }`, `{ problem }`, or neither when the row names no spot. */
    spot(values, notes) {
      if (!values.track || !values.spot) {
        if (values.track || values.spot) notes.push('A car is placed only when the row has both a track and a spot.');
        return {};
      }
      const track = findTrack(values.track);
      if (!track) return { problem: `This yard has no track ${quoted(values.track)}.` };
      const spot =
        track.spots.find(({ position }) => String(position) === withoutWord(values.spot, 'spot')) ??
        track.spots.find(({ label }) => label && loosely(label) === loosely(values.spot));
      return spot ? { spot } : { problem: `${track.name} has no spot ${quoted(values.spot)}.` };
    },
  };
}
