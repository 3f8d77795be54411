import { DAY } from '../../../domain/calendar.js';
import { demurrageOf } from '../../../domain/demurrage.js';
import { allowsHazmat, servesKind } from '../../../domain/rail/fit.js';
import { carOn, feetUsed, spotsOf, tracksOf } from '../../../domain/rail/layout.js';
import { carLength } from '../../../domain/rail/vocabulary.js';
import { releasedCars, switchLines, waitingCars } from '../../../domain/switching/lines.js';

const LAST = Number.MAX_SAFE_INTEGER;
const NO_DUE_DATE = 1e6;

const kindOf = (records, car) => (car.commodityId ? records.get('commodities', car.commodityId).kind : null);
const dueDay = (car) =>
  car.status === 'released' ? 0 : car.dueOutDate ? Date.parse(car.dueOutDate) / DAY : NO_DUE_DATE;

export const suits = (records, car, spot) =>
  !spot.outOfService && servesKind(spot, kindOf(records, car)) && allowsHazmat(spot, car);

/**
 * Turns a yard into plain numbers for the solver, which runs on another thread.
 * `pins` are the clerk's own choices: a waiting car with a spot goes there, and a car with none stays where it is.
 * Gives the `problem`, and `visitOf(seats)`, which turns the solver's answer back into pulls and places.
 */
export function describeProblem(records, yardId, pins, now) {
  const pinned = new Set(pins.map((pin) => pin.railcarId));
  const pulls = releasedCars(records, yardId)
    .filter((car) => !pinned.has(car.id))
    .map((car) => ({ railcarId: car.id, spotId: car.standingSpotId }));
  const pinnedPlaces = pins.filter((pin) => pin.spotId);
  // Refuses pins that cannot be.
  switchLines(records, yardId, { pulls, places: pinnedPlaces });
  const pulled = new Set(pulls.map((pull) => pull.railcarId));
  const pinnedOn = new Map(pinnedPlaces.map((pin) => [pin.spotId, records.get('railcars', pin.railcarId)]));

  const groups = new Map();
  const candidates = waitingCars(records, yardId)
    .filter((car) => !car.holdKind && !pinned.has(car.id))
    .map((car) => {
      const key = `${kindOf(records, car)} ${Boolean(car.unNumber)}`;
      if (!groups.has(key)) groups.set(key, { example: car, group: groups.size });
      const freeUntil = demurrageOf(records, car, now)?.freeUntil;
      return { car, group: groups.get(key).group, urgency: freeUntil ? Date.parse(freeUntil) : LAST };
    })
    .sort((a, b) => a.urgency - b.urgency || a.car.arrivedAt.localeCompare(b.car.arrivedAt));
  const groupsFor = (spot) =>
    [...groups.values()].reduce((mask, { example, group }) => mask | (suits(records, example, spot) << group), 0);

  const layout = tracksOf(records, yardId).map((track) => ({ track, spots: spotsOf(records, track) }));
  const tracks = layout.map(({ track, spots }, t) => {
    const remaining = [];
    const slots = spots.map((spot, index) => {
      const present = carOn(records, spot.id);
      const stays = Boolean(present) && !pulled.has(present.id);
      const after = stays ? present : pinnedOn.get(spot.id);
      if (after) remaining.push(after);
      return {
        track: t,
        index,
        stays,
        worked: !stays && Boolean(present ?? after),
        closed: spot.outOfService,
        due: after ? dueDay(after) : null,
        accepts: after ? 0 : groupsFor(spot),
      };
    });
    const feetLeft = track.lengthFeet ? Math.max(0, track.lengthFeet - feetUsed(remaining)) : Infinity;
    const shortest = Math.min(...candidates.map(({ car }) => carLength(car)));
    if (feetLeft < shortest) for (const slot of slots) slot.accepts = 0;
    return { openEnd: track.openEnd, slots, feetLeft };
  });
  const cars = candidates.map(({ car, group, urgency }, index) => ({
    index,
    group,
    urgency,
    due: dueDay(car),
    feet: carLength(car),
  }));

  const visitOf = (seats) => ({
    pulls,
    places: [
      ...pinnedPlaces,
      ...seats.map(({ car, track, index }) => ({
        railcarId: candidates[car].car.id,
        spotId: layout[track].spots[index].id,
      })),
    ],
  });
  return { problem: { tracks, cars }, visitOf };
}
