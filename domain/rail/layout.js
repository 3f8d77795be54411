import { carLength } from './vocabulary.js';

// Where things stand. These only read, so they serve actions and screens alike.

/** The spot that a car takes up, placed or released. */
export const spotIdOf = (car) => car.spotId ?? car.standingSpotId;

export const placedCarOn = (records, spotId) => records.by('railcars', 'spotId', spotId)[0] ?? null;
export const standingCarOn = (records, spotId) => records.by('railcars', 'standingSpotId', spotId)[0] ?? null;
export const carOn = (records, spotId) => placedCarOn(records, spotId) ?? standingCarOn(records, spotId);
export const liveCar = (records, carNumber) => records.by('railcars', 'carNumber', carNumber)[0] ?? null;

export const carsOnTrack = (records, trackId) => records.by('railcars', 'trackId', trackId);
export const flagsOn = (records, trackId) => records.by('blueFlags', 'trackId', trackId);
export const feetUsed = (cars) => cars.reduce((feet, car) => feet + carLength(car), 0);
export const positionOf = (records, car) => records.get('spots', spotIdOf(car)).position;

export const byTrackOrder = (a, b) => a.sortOrder - b.sortOrder || a.id.localeCompare(b.id);

/** The tracks in use, in the yard's order. */
export const tracksOf = (records, yardId) =>
  records
    .by('tracks', 'yardId', yardId)
    .filter((track) => !track.retired)
    .sort(byTrackOrder);

export const spotsOf = (records, track) =>
  records
    .by('spots', 'trackId', track.id)
    .filter((spot) => spot.position <= track.spotCount)
    .sort((a, b) => a.position - b.position);

export function spotExists(records, spot) {
  const track = records.get('tracks', spot.trackId);
  return !track.retired && spot.position <= track.spotCount;
}

/** "Track 2, spot 4 (Door B)" */
export function spotName(records, spotId) {
  const spot = records.get('spots', spotId);
  if (!spot) return 'a spot';
  return `${records.get('tracks', spot.trackId).name}, spot ${spot.position}${spot.label ? ` (${spot.label})` : ''}`;
}

/** Of the things on the low and the high side of a spot, those between it and its easiest way out. */
export function inTheWay(openEnd, low, high) {
  if (openEnd === 'both') return high.length < low.length ? high : low;
  return openEnd === 'low' ? low : high;
}

/** The cars that stand between a car and an open end. */
export function blockersOf(records, car) {
  if (!car.trackId) return [];
  const position = positionOf(records, car);
  const cars = carsOnTrack(records, car.trackId);
  return inTheWay(
    records.get('tracks', car.trackId).openEnd,
    cars.filter((other) => positionOf(records, other) < position),
    cars.filter((other) => positionOf(records, other) > position),
  );
}
