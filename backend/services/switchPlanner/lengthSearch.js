import { accepts } from './matching.js';

// Fitting cars of different lengths onto tracks is bin packing, so this is a search without a proof.
const ROUNDS_WITHOUT_GAIN = 1500;

export const standing = (seating) => ({
  urgencies: seating.seated.map((car) => car.urgency),
  disturbed: seating.disturbed,
});

/** Below 0 when `a` is the better plan on the first two aims. */
export function compareStandings(a, b) {
  if (a.urgencies.length !== b.urgencies.length) return b.urgencies.length - a.urgencies.length;
  const first = a.urgencies.findIndex((urgency, n) => urgency !== b.urgencies[n]);
  return first < 0 ? a.disturbed - b.disturbed : a.urgencies[first] - b.urgencies[first];
}

/** Seats a car where it disturbs least or, now and then, anywhere, to leave room for a choosier car. */
function insert(seating, car, slots, random) {
  const fitting = slots.filter((slot) => accepts(slot, car) && !seating.at(slot));
  const roomy = fitting.filter((slot) => seating.feetLeft[slot.track] >= car.feet);
  if (roomy.length === 0) return;
  if (random.next() < 0.2) return seating.seat(car, random.pick(roomy));
  const before = seating.tracks.map((_, t) => seating.reach(t).cost);
  let best = { cost: Infinity };
  for (const slot of roomy) {
    seating.seat(car, slot);
    const cost = seating.reach(slot.track).cost - before[slot.track] + random.next();
    if (cost < best.cost) best = { cost, slot };
  }
  seating.seat(car, best.slot);
}

/**
 * Takes a seating that overfills some track and leaves the best one found that does not. Each round lifts a few
 * cars and seats the waiting ones again. It stops early on reaching `ideal`, the standing with no length limits.
 */
export function fitLengths(seating, slots, { ideal, deadline, random }) {
  for (const car of seating.seated.toReversed()) {
    if (seating.feetLeft[seating.slotOf[car.index].track] < 0) seating.seat(car, null);
  }
  const orders = [(car) => car.index, (car) => car.feet + random.next(), () => random.next()];
  let best = { ...standing(seating), slotOf: [...seating.slotOf] };
  for (let idle = 0; idle < ROUNDS_WITHOUT_GAIN && performance.now() < deadline; idle += 1) {
    const { seated } = seating;
    for (let lifts = random.below(7); lifts > 0 && seated.length; lifts -= 1) seating.seat(random.pick(seated), null);
    const rank = random.pick(orders);
    const waiting = seating.cars.filter((car) => !seating.slotOf[car.index]).map((car) => ({ car, rank: rank(car) }));
    for (const { car } of waiting.sort((a, b) => a.rank - b.rank)) insert(seating, car, slots, random);

    const reached = standing(seating);
    const change = compareStandings(reached, best);
    if (change > 0) seating.restore(best.slotOf);
    else best = { ...reached, slotOf: [...seating.slotOf] };
    if (change < 0) idle = 0;
    if (compareStandings(best, ideal) <= 0) return;
  }
}
