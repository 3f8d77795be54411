import { reachedSlots, trackReaches } from './reach.js';

class OutOfTime extends Error {}

const supply = (slots, demand) => slots.reduce((count, slot) => count + (slot.accepts & demand.groups ? 1 : 0), 0);

/** Drops each reach that a cheaper or equal one matches on every demand. */
function undominated(reaches, checkTime) {
  const kept = [];
  for (const reach of reaches.toSorted((a, b) => a.cost - b.cost || b.total - a.total)) {
    checkTime();
    if (!kept.some((other) => other.gives.every((count, d) => count >= reach.gives[d]))) kept.push(reach);
  }
  return kept;
}

/** `floors[t][n]`: the least that tracks `t` onwards must disturb to offer `n` slots to this one demand. */
function costFloors(choices, d, count) {
  const floors = [Array.from({ length: count + 1 }, (_, n) => (n === 0 ? 0 : Infinity))];
  for (const reaches of choices.toReversed()) {
    let most = -1;
    const steps = reaches.filter((reach) => reach.gives[d] > most && (most = reach.gives[d]) >= 0);
    const [rest] = floors;
    floors.unshift(
      rest.map((_, n) => Math.min(...steps.map((reach) => reach.cost + rest[Math.max(0, n - reach.gives[d])]))),
    );
  }
  return floors;
}

/** The cheapest reach for each track that meets the given demands, by iterative deepening from `atLeast`. */
function meetDemands(allReaches, demands, atLeast, checkTime) {
  const choices = allReaches.map((reaches) => {
    const measured = reaches.map((reach) => {
      const gives = reach.gives.map((count, d) => Math.min(count, demands[d].count));
      return { ...reach, gives, total: gives.reduce((sum, count) => sum + count, 0) };
    });
    return undominated(measured, checkTime);
  });
  const floors = demands.map((demand, d) => costFloors(choices, d, demand.count));
  const failedWith = new Map();

  function search(t, missing, budget) {
    if (budget < 0 || floors.some((floor, d) => floor[t][missing[d]] > budget)) return null;
    if (t === choices.length) return [];
    const state = `${t}:${missing}`;
    if (failedWith.get(state) >= budget) return null;
    checkTime();
    for (const reach of choices[t]) {
      if (reach.cost > budget) break;
      const stillMissing = missing.map((count, d) => Math.max(0, count - reach.gives[d]));
      const rest = search(t + 1, stillMissing, budget - reach.cost);
      if (rest) return [reach, ...rest];
    }
    failedWith.set(state, budget);
    return null;
  }

  const counts = demands.map((demand) => demand.count);
  for (let budget = atLeast; ; budget += 1) {
    const chosen = search(0, counts, budget);
    if (chosen) return chosen;
  }
}

function worstShortfall(slots, demands) {
  let worst = null;
  for (const demand of demands) {
    const short = demand.count - supply(slots, demand);
    if (short > (worst?.short ?? 0)) worst = { demand, short };
  }
  return worst?.demand;
}

/** Finishes an interrupted search by adding the slots that are cheapest to reach until every demand is met. */
function widen(reached, allReaches, demands) {
  const slots = new Set(reached);
  const byCost = new Set(
    allReaches
      .flatMap((reaches) => reaches.map((reach) => ({ extra: reach.cost - reaches[0].cost, reach })))
      .sort((a, b) => a.extra - b.extra)
      .flatMap(({ reach }) => reach.slots),
  );
  let unmet = demands.map((demand) => ({ ...demand, count: demand.count - supply(reached, demand) }));
  for (const slot of byCost) {
    unmet = unmet.filter((demand) => demand.count > 0);
    const helped = slots.has(slot) ? [] : unmet.filter((demand) => slot.accepts & demand.groups);
    for (const demand of helped) demand.count -= 1;
    if (helped.length) slots.add(slot);
  }
  return [...slots];
}

/**
 * Decides how deep each track is worked. Returns slots that meet all `demands`, and `leastDisturbed`, a number
 * of disturbed cars that no plan can beat. Unless `deadline` cut the search short, those slots achieve it.
 *
 * Few of the demands ever bind, so the search starts with none and adds the one that its answer misses most.
 */
export function searchDepths(tracks, demands, deadline) {
  const checkTime = () => {
    if (performance.now() > deadline) throw new OutOfTime();
  };
  const allReaches = tracks.map((track) =>
    trackReaches(track).map((reach) => ({ cost: reach.cost, slots: reachedSlots(track, reach), gives: [] })),
  );
  const active = [];
  let chosen = allReaches.map((reaches) => reaches[0]);
  for (;;) {
    const slots = chosen.flatMap((reach) => reach.slots);
    const leastDisturbed = chosen.reduce((sum, reach) => sum + reach.cost, 0);
    const missed = worstShortfall(slots, demands);
    if (!missed) return { slots, leastDisturbed };
    active.push(missed);
    for (const reach of allReaches.flat()) reach.gives.push(supply(reach.slots, missed));
    try {
      chosen = meetDemands(allReaches, active, leastDisturbed, checkTime);
    } catch (error) {
      if (!(error instanceof OutOfTime)) throw error;
      return { slots: widen(slots, allReaches, demands), leastDisturbed };
    }
  }
}
