import { invalid } from '../errors.js';
import { spotTaken } from '../rail/fit.js';
import { carOn, flagsOn, spotExists, spotIdOf, spotName, spotsOf, tracksOf } from '../rail/layout.js';
import { CAR_TYPES, carState, HOLD_KINDS, LOAD_STATES } from '../rail/vocabulary.js';
import { cheapestReach } from './cheapestReach.js';

/** Crew tick off the `ticked` kinds. A respotted or held car ends where the board already has it. */
export const LINE_KINDS = {
  pull: { label: 'Pull', tone: 'blue', ticked: true },
  place: { label: 'Place', tone: 'green', ticked: true },
  respot: { label: 'Respot', tone: 'amber', ticked: false },
  hold: { label: 'Hold', tone: 'grey', ticked: false },
};

export const LIST_STATUSES = {
  draft: { label: 'Draft', tone: 'grey' },
  sent: { label: 'Sent', tone: 'sky' },
  worked: { label: 'Ticked off', tone: 'green' },
};

const byNumber = (a, b) => a.carNumber.localeCompare(b.carNumber, 'en', { numeric: true });
const carsIn = (records, yardId, state) =>
  records
    .by('railcars', 'yardId', yardId)
    .filter((car) => carState(car) === state)
    .sort(byNumber);

export const waitingCars = (records, yardId) => carsIn(records, yardId, 'waiting');
export const releasedCars = (records, yardId) => carsIn(records, yardId, 'released');

/** A line copies what it shows, so that a sent list reads the same whatever happens to the car or the track. */
const lineFor = (kind, car, { track, spot, end } = {}) => ({
  kind,
  railcarId: car.id,
  carNumber: car.carNumber,
  loadState: car.loadState,
  carType: car.carType,
  unNumber: car.unNumber,
  holdKind: car.holdKind,
  trackId: track?.id ?? null,
  trackName: track?.name ?? null,
  spotId: spot?.id ?? null,
  position: spot?.position ?? null,
  spotLabel: spot?.label ?? null,
  end: end ?? null,
  outcome: null,
});

function trackLines(records, track, pulled, incoming) {
  const slots = spotsOf(records, track).map((spot) => {
    const car = carOn(records, spot.id);
    const pull = car && pulled.has(car.id) ? car : null;
    const respot = pull ? null : car;
    const place = incoming.get(spot.id);
    if (place && respot) throw spotTaken(spot.id, respot);
    return { spot, pull, place, respot, stays: Boolean(respot), worked: Boolean(pull || place) };
  });
  const { from, to } = cheapestReach({ openEnd: track.openEnd, slots });
  const ends = { low: slots.slice(0, from), high: slots.slice(to + 1).reverse() };
  return Object.entries(ends).flatMap(([end, inwards]) => {
    const lines = (kind, order) =>
      order.filter((slot) => slot[kind]).map((slot) => lineFor(kind, slot[kind], { track, spot: slot.spot, end }));
    // The engine meets the nearest car first, and sets the farthest one first.
    const outwards = [...inwards].reverse();
    return [...lines('pull', inwards), ...lines('place', outwards), ...lines('respot', outwards)];
  });
}

function incomingCars(records, yardId, places) {
  const incoming = new Map();
  const waiting = new Map(waitingCars(records, yardId).map((car) => [car.id, car]));
  for (const { railcarId, spotId } of places) {
    const car = waiting.get(railcarId);
    const spot = records.need('spots', spotId);
    if (!car)
      throw invalid(`${records.need('railcars', railcarId).carNumber} is not waiting here. Plan again`, 'places');
    if (!spotExists(records, spot) || spot.outOfService || records.get('tracks', spot.trackId).yardId !== yardId) {
      throw invalid(`${spotName(records, spotId)} cannot take a car. Plan again`, 'places');
    }
    if (incoming.has(spotId)) throw invalid(`Two cars are set on ${spotName(records, spotId)}`, 'places');
    incoming.set(spotId, car);
    waiting.delete(railcarId);
  }
  return { incoming, left: [...waiting.values()] };
}

/** The lines of a visit, track by track in the order that the engine works them. Refuses a visit that cannot be. */
export function switchLines(records, yardId, { pulls, places }) {
  const pulled = new Map(pulls.map(({ railcarId }) => [railcarId, records.need('railcars', railcarId)]));
  for (const car of pulled.values()) {
    if (car.yardId !== yardId || car.status !== 'released') {
      throw invalid(`${car.carNumber} is not waiting to be pulled here. Plan again`, 'pulls');
    }
  }
  const { incoming, left } = incomingCars(records, yardId, places);
  return [
    ...tracksOf(records, yardId).flatMap((track) => trackLines(records, track, pulled, incoming)),
    ...[...pulled.values()].filter((car) => !spotIdOf(car)).map((car) => lineFor('pull', car)),
    ...left.map((car) => lineFor('hold', car)),
  ];
}

/** The blue flags that are up in a yard, to be cleared before the engine comes. */
export const flagsToClear = (records, yardId) =>
  tracksOf(records, yardId).flatMap((track) =>
    flagsOn(records, track.id).map((flag) => ({
      trackId: track.id,
      trackName: track.name,
      owner: records.get('users', flag.userId).name,
      raisedAt: flag.raisedAt,
    })),
  );

/** A draft shows the flags that are up now; a sent list, those that were up when it was sent. */
export const flagsOfList = (records, list) =>
  list.status === 'draft' ? flagsToClear(records, list.yardId) : list.blueFlags;

/** Lines in runs under one heading each, as `{ title, lines }`. */
export function sectionsOf(lines) {
  const sections = [];
  for (const line of lines) {
    const offTrack = line.kind === 'hold' ? 'Hold, do not place' : 'Not on a spot';
    const end = line.end === 'high' ? 'from the last spot' : 'from spot 1';
    const title = line.trackId ? `${line.trackName}, ${end}` : offTrack;
    if (sections.at(-1)?.title !== title) sections.push({ title, lines: [] });
    sections.at(-1).lines.push(line);
  }
  return sections;
}

export const lineSpot = ({ position, spotLabel }) =>
  position ? `Spot ${position}${spotLabel ? ` (${spotLabel})` : ''}` : '';

export const lineDetails = (line) =>
  [
    LOAD_STATES[line.loadState]?.label,
    CAR_TYPES[line.carType]?.label,
    line.unNumber && `HAZMAT ${line.unNumber}`,
    HOLD_KINDS[line.holdKind]?.label,
  ]
    .filter(Boolean)
    .join(', ');

export const countLines = (lines, kind) => lines.filter((line) => line.kind === kind).length;

/** What the board already shows as done needs no tick, and is not missed. Devices do not keep departed cars. */
export function doneOnBoard(records, line) {
  const car = records.get('railcars', line.railcarId);
  if (!car || car.status === 'departed') return true;
  return line.kind === 'place' && carState(car) !== 'waiting';
}
