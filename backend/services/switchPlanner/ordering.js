import { accepts } from './matching.js';

// The third aim as one number. A buried car outweighs the rest, which only break ties.
const WEIGHT = { disturbed: 1e6, buriedCar: 1000, blocker: 40, lostSpot: 12, dayApart: 1, nearOpenEnd: 0.05 };
const MAX_DAYS_APART = 14;
const HEAT = { start: 400, end: 0.02 };

/** Reads a track from its open end inwards. `dues` holds a due-out day for each car and null for each free spot. */
function costFromEnd(dues) {
  const outer = [];
  let cost = 0;
  dues.forEach((due, depth) => {
    if (due === null) {
      if (outer.length) cost += WEIGHT.lostSpot;
      return;
    }
    let blockers = 0;
    for (const other of outer) if (other > due) blockers += 1;
    if (blockers) cost += WEIGHT.buriedCar + blockers * WEIGHT.blocker;
    // Neighbours that leave together come out in one pull, and leave other tracks for later dates.
    if (outer.length) cost += Math.min(MAX_DAYS_APART, Math.abs(due - outer.at(-1))) * WEIGHT.dayApart;
    cost += (dues.length - depth) * WEIGHT.nearOpenEnd;
    outer.push(due);
  });
  return cost;
}

function trackCost(seating, t) {
  const { slots, openEnd } = seating.tracks[t];
  const dues = [];
  for (const slot of slots) {
    const due = seating.at(slot)?.due ?? slot.due;
    if (due !== null || !slot.closed) dues.push(due);
  }
  const disturbance = seating.reach(t).cost * WEIGHT.disturbed;
  if (openEnd !== 'both') return disturbance + costFromEnd(openEnd === 'low' ? dues : dues.reverse());

  // Each car leaves by the end with fewer cars in its way, so the two halves share the middle car.
  const cars = dues.flatMap((due, index) => (due === null ? [] : [index]));
  if (cars.length === 0) return disturbance;
  const half = Math.ceil(cars.length / 2);
  const low = dues.slice(0, cars[half - 1] + 1);
  const high = dues.slice(cars[half - 1] + (cars.length % 2 ? 0 : 1)).reverse();
  const offCentre = Math.abs(cars[0] - (dues.length - 1 - cars.at(-1))) * WEIGHT.nearOpenEnd;
  return disturbance + costFromEnd(low) + costFromEnd(high) + offCentre;
}

function exchange(seating, car, slot, other) {
  const from = seating.slotOf[car.index];
  seating.seat(car, null);
  if (other) seating.seat(other, from);
  seating.seat(car, slot);
}

/**
 * Works on the third aim by simulated annealing. Its moves (to an empty slot, swapping two cars, or swapping with an
 * equally urgent waiting car) never change how many or how urgent the seated cars are, nor disturb more.
 */
export function orderCars(seating, slots, { deadline, random }) {
  const { cars } = seating;
  const steps = Math.min(400_000, 2000 + 30 * seating.seated.length * slots.length);
  const costs = seating.tracks.map((_, t) => trackCost(seating, t));
  const started = performance.now();
  let total = 0;
  let best = { total, slotOf: [...seating.slotOf] };
  let heat = HEAT.start;

  for (let step = 0; step < steps; step += 1) {
    if (step % 64 === 0) {
      // Time only hurries the cooling in a yard that is too large to finish.
      const hurry = (2 * (performance.now() - started)) / Math.max(1, deadline - started) - 1;
      if (hurry >= 1) break;
      heat = HEAT.start * (HEAT.end / HEAT.start) ** Math.max(step / steps, hurry);
    }
    const car = random.pick(cars);
    const slot = random.pick(slots);
    const from = seating.slotOf[car.index];
    const other = seating.at(slot);
    if (other === car || !accepts(slot, car)) continue;
    if (from ? other && !accepts(from, other) : other?.urgency !== car.urgency) continue;

    exchange(seating, car, slot, other);
    const touched = from && from.track !== slot.track ? [slot.track, from.track] : [slot.track];
    const fits = touched.every((t) => seating.feetLeft[t] >= 0);
    const after = fits ? touched.map((t) => trackCost(seating, t)) : [Infinity];
    const change = after.reduce((sum, cost, n) => sum + cost - costs[touched[n]], 0);
    if (change > -heat * Math.log(1 - random.next())) {
      if (other) exchange(seating, other, slot, car);
      else seating.seat(car, from);
      continue;
    }
    touched.forEach((t, n) => (costs[t] = after[n]));
    total += change;
    if (total < best.total - 1e-6) best = { total, slotOf: [...seating.slotOf] };
  }
  seating.restore(best.slotOf);
}
