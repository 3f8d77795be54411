import { z } from 'zod';
import { latest } from '../calendar.js';
import { invalid, RuleError } from '../errors.js';
import { carOn, carsOnTrack, liveCar, spotsOf } from '../rail/layout.js';
import { moveCars } from '../rail/moves.js';
import { editDetails, startVisit } from '../rail/visits.js';
import { LOAD_STATES } from '../rail/vocabulary.js';
import { carNumber, choice, flag, id, list, longText, optional, text, whenAndWhere } from '../shapes.js';
import { defineAction } from './define.js';
import { carName, carsReply } from './railcars.js';

export const INSPECTION_KINDS = { arrival: { label: 'Arrival' }, release: { label: 'Release' } };

export const INSPECTION_POINTS = {
  sealsIntact: { label: 'Seals are intact', fault: 'Seals broken or missing' },
  undamaged: { label: 'No damage', fault: 'Damaged' },
  placardsRight: { label: 'Placards are right', fault: 'Placards wrong' },
};

export const faultsOf = (inspection) =>
  Object.keys(INSPECTION_POINTS).flatMap((point) => (inspection[point] ? [] : [INSPECTION_POINTS[point].fault]));

function refuseStaleWalk(records, track, walk) {
  const spots = spotsOf(records, track);
  const shown = new Map(walk.map((entry) => [entry.spotId, entry.shownCarNumber]));
  if (walk.length !== spots.length || !spots.every((spot) => shown.has(spot.id))) {
    throw new RuleError('track_changed', `${track.name} has ${spots.length} spots now`);
  }
  const changes = spots.flatMap((spot) => {
    const number = carOn(records, spot.id)?.carNumber ?? null;
    return number === shown.get(spot.id) ? [] : [`spot ${spot.position} ${number ? `has ${number}` : 'is empty'}`];
  });
  if (changes.length) throw new RuleError('track_changed', `${track.name} has changed: ${changes.join(', ')}`);
}

export const checkTrack = defineAction({
  route: 'POST /tracks/:id/check',
  permission: 'cars.work',
  summary: 'Apply a walk of a track: for every spot, the car that the device showed and the car that was found',
  shape: z.object({
    spots: list(z.object({ spotId: id, shownCarNumber: carNumber.nullable(), carNumber: carNumber.nullable() })),
    ...whenAndWhere,
  }),
  describe: (records, input) => `Check ${records.get('tracks', input.id)?.name ?? 'a track'}`,
  apply(records, input, act) {
    const track = records.need('tracks', input.id);
    refuseStaleWalk(records, track, input.spots);
    const found = input.spots.filter((entry) => entry.carNumber);
    const numbers = found.map((entry) => entry.carNumber);
    const twice = numbers.find((number, index) => numbers.indexOf(number) < index);
    if (twice) throw invalid(`${twice} is on two spots in this check`, 'spots');

    const missing = carsOnTrack(records, track.id).filter((car) => !numbers.includes(car.carNumber));
    const moves = found.map(({ spotId, carNumber: number }) => {
      const car = liveCar(records, number) ?? startVisit(records, { yardId: track.yardId, carNumber: number }, act);
      return { railcarId: car.id, spotId };
    });
    const takenOff = missing.map((car) => ({ railcarId: car.id, spotId: null }));
    const cars = moveCars(records, [...takenOff, ...moves], act, { asFound: true });
    if (latest(track.lastCheckedAt, act.at) === act.at) {
      records.patch('tracks', track.id, { lastCheckedAt: act.at, lastCheckedBy: act.user.id });
    }
    return carsReply(records, cars, act);
  },
});

export const inspectCar = defineAction({
  route: 'POST /railcars/:railcarId/inspections',
  status: 201,
  permission: 'cars.work',
  summary: 'Record an inspection; with `hold`, a failed one puts the car on a bad-order hold',
  returns: 'inspections',
  shape: z.object({
    kind: choice(INSPECTION_KINDS),
    sealsIntact: flag,
    undamaged: flag,
    placardsRight: flag,
    loadState: optional(choice(LOAD_STATES)),
    seals: optional(text()),
    note: optional(longText),
    hold: flag.optional(),
    ...whenAndWhere,
  }),
  describe: (records, input) => `Inspect ${carName(records, input.railcarId)}`,
  apply(records, input, act) {
    const faults = faultsOf(input);
    const hold = input.hold && faults.length > 0 && { holdKind: 'bad_order', holdReason: faults.join(', ') };
    const seen = { loadState: input.loadState ?? undefined, seals: input.seals ?? undefined };
    editDetails(records, records.need('railcars', input.railcarId), { ...seen, ...hold }, act);
    const made = { id: act.newId('inspection'), passed: !faults.length, at: act.at, byUserId: act.user.id };
    return records.add('inspections', { ...input, ...made });
  },
});
