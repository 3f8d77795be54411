import { searchDepths } from './depthSearch.js';
import { compareStandings, fitLengths, standing } from './lengthSearch.js';
import { matchCars, slotDemands } from './matching.js';
import { orderCars } from './ordering.js';
import { seededRandom } from './random.js';
import { Seating } from './Seating.js';

const TIME_LIMIT_MS = 1800;
const ALWAYS_EXACT = { tracks: 6, spots: 120 };

/** A first seating within the reached slots: the cars that are due out last go furthest from an open end. */
function seatWithin(seating, reached) {
  const depth = ({ track, index }) => {
    const { openEnd, slots } = seating.tracks[track];
    const fromHigh = slots.length - 1 - index;
    return { low: index, high: fromHigh, both: Math.min(index, fromHigh) }[openEnd];
  };
  const deepestFirst = reached.toSorted((a, b) => depth(b) - depth(a));
  const { matched, seats } = matchCars(seating.cars, reached);
  for (const car of matched.sort((a, b) => b.due - a.due)) {
    const slot = deepestFirst.find((each) => !seating.at(each) && seats.get(each.accepts)[car.group] > 0);
    seats.get(slot.accepts)[car.group] -= 1;
    seating.seat(car, slot);
  }
}

/**
 * Seats the waiting cars of a problem (see problem.js) by the three aims, in order.
 * `optimal` says that no plan is better on the first two.
 */
export function solve(problem) {
  const { tracks, cars } = problem;
  const started = performance.now();
  const after = (share) => started + share * TIME_LIMIT_MS;
  const allSlots = tracks.flatMap((track) => track.slots);
  const slots = allSlots.filter((slot) => slot.accepts);
  const small = tracks.length <= ALWAYS_EXACT.tracks && allSlots.length <= ALWAYS_EXACT.spots;
  const random = seededRandom(1);

  const depths = searchDepths(tracks, slotDemands(cars, slots), small ? Infinity : after(0.5));
  const seating = new Seating(problem);
  seatWithin(seating, depths.slots);
  const ideal = { ...standing(seating), disturbed: depths.leastDisturbed };
  if (seating.overLength) fitLengths(seating, slots, { ideal, deadline: after(0.75), random });
  if (seating.seated.length) orderCars(seating, slots, { deadline: after(1), random });
  const seats = seating.seated.map((car) => {
    const { track, index } = seating.slotOf[car.index];
    return { car: car.index, track, index };
  });
  return { seats, optimal: compareStandings(standing(seating), ideal) <= 0 };
}
