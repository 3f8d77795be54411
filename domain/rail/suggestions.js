import { allowsHazmat, protection, servesKind, warningsFor } from './fit.js';
import { carOn, carsOnTrack, inTheWay, positionOf, spotsOf, tracksOf } from './layout.js';

const SUGGESTED = 3;

const byMerit = (a, b) =>
  a.warnings.length - b.warnings.length ||
  a.blockers - b.blockers ||
  b.dedicated - a.dedicated ||
  a.closedOff - b.closedOff;

function candidatesOn(records, track, car, kind) {
  const taken = carsOnTrack(records, track.id)
    .filter((other) => other.id !== car.id)
    .map((other) => positionOf(records, other));
  const empty = spotsOf(records, track).filter((spot) => !spot.outOfService && !carOn(records, spot.id));
  return empty
    .map((spot, index) => {
      const low = taken.filter((position) => position < spot.position);
      const high = taken.filter((position) => position > spot.position);
      const above = empty.length - 1 - index;
      // The empty spots that the engine could no longer reach without moving this car.
      const closedOff = { low: above, high: index, both: Math.min(index, above) }[track.openEnd];
      const dedicated = Boolean(kind) && spot.commodityKinds.includes(kind);
      return { spot, warnings: [], blockers: inTheWay(track.openEnd, low, high).length, dedicated, closedOff };
    })
    .filter(({ spot }) => servesKind(spot, kind) && allowsHazmat(spot, car));
}

function reasonFor({ warnings, blockers, dedicated, closedOff }, car, commodity) {
  if (warnings.length) return warnings[0].message;
  const clear = closedOff ? 'No car in the way' : 'No car in the way, closes off no spot';
  const access = blockers ? `Behind ${blockers} ${blockers === 1 ? 'car' : 'cars'}` : clear;
  return [dedicated && `Serves ${commodity.name}`, car.unNumber && 'Takes hazmat', access].filter(Boolean).join(' · ');
}

/** The best empty spots for a car, as `{spot, reason}`. */
export function suggestSpots(records, car, at) {
  const commodity = car.commodityId && records.get('commodities', car.commodityId);
  // Warnings are costly to work out, so only each track's front runners are checked.
  const frontRunners = (track) => candidatesOn(records, track, car, commodity?.kind).sort(byMerit).slice(0, SUGGESTED);
  const aboutSpot = (warning) => warning.code !== 'on_hold';
  return tracksOf(records, car.yardId)
    .filter((track) => !protection(records, track.id, at))
    .flatMap(frontRunners)
    .map((candidate) => ({ ...candidate, warnings: warningsFor(records, car, candidate.spot).filter(aboutSpot) }))
    .sort(byMerit)
    .slice(0, SUGGESTED)
    .map((candidate) => ({ spot: candidate.spot, reason: reasonFor(candidate, car, commodity) }));
}
