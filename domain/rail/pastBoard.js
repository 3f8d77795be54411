/** The spot that a car stood on at `at`, from its events in order. */
function spotAt(car, events, at) {
  const firstPlacement = events.findLast((event) => event.kind === 'placed' && event.after.placedAt);
  // The car's own times say when it was first placed and when it left, since they may have been corrected.
  const timeOf = (event) => (event === firstPlacement ? (car.placedAt ?? event.at) : event.at);
  const moves = events.filter((event) => event.fromSpotId !== event.toSpotId && event.kind !== 'departed');
  return moves.findLast((event) => timeOf(event) <= at)?.toSpotId ?? null;
}

/** Where a car that was in the yard at `at` stood, and its state then. */
export function standingAt(car, events, at) {
  const spotId = spotAt(car, events, at);
  const working = spotId ? 'placed' : 'waiting';
  const state = car.releasedAt && car.releasedAt <= at ? 'released' : working;
  return { id: car.id, carNumber: car.carNumber, spotId, state };
}
