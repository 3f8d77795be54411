// Cars of one group fit the same slots, and slots with the same `accepts` mask take the same cars. So the
// matching is a flow between a dozen groups and a few masks, whatever the size of the yard.

export const accepts = (slot, car) => (slot.accepts & (1 << car.group)) !== 0;

/**
 * Takes the cars in the order given and keeps each one that can be seated together with those before it.
 * With the most urgent first, that seats the most cars and, among such choices, the most urgent.
 * Returns the kept cars, and `seats.get(mask)[group]`: how many cars of a group go on slots of a mask.
 */
export function matchCars(cars, slots) {
  const room = new Map();
  for (const slot of slots) room.set(slot.accepts, (room.get(slot.accepts) ?? 0) + 1);
  const seats = new Map([...room.keys()].map((mask) => [mask, []]));

  function seat(group, tried) {
    for (const [mask, seated] of seats) {
      if (!(mask & (1 << group)) || tried.has(mask)) continue;
      tried.add(mask);
      if (room.get(mask) > 0) {
        room.set(mask, room.get(mask) - 1);
      } else {
        const moved = seated.findIndex((count, other) => count > 0 && seat(other, tried));
        if (moved < 0) continue;
        seated[moved] -= 1;
      }
      seated[group] = (seated[group] ?? 0) + 1;
      return true;
    }
    return false;
  }

  return { matched: cars.filter((car) => seat(car.group, new Set())), seats };
}

/**
 * What a set of slots must offer to seat as many, and as urgent, cars as all the slots do (Hall's theorem,
 * for each urgency in turn): at least `count` slots that accept some group in `groups`, for every entry.
 */
export function slotDemands(cars, slots) {
  const matched = new Set(matchCars(cars, slots).matched);
  const present = cars.reduce((mask, car) => mask | (1 << car.group), 0);
  const masks = [...new Set(slots.map((slot) => slot.accepts))];
  const demands = new Map();
  for (let groups = present; groups > 0; groups = (groups - 1) & present) {
    let balance = 0;
    let count = 0;
    cars.forEach((car, index) => {
      if (matched.has(car)) balance += 1;
      if (!(groups & (1 << car.group))) balance -= 1;
      if (cars[index + 1]?.urgency !== car.urgency) count = Math.max(count, balance);
    });
    const served = masks.filter((mask) => mask & groups).join();
    if (count > (demands.get(served)?.count ?? 0)) demands.set(served, { groups, count });
  }
  return [...demands.values()];
}
