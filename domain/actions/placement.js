import { z } from 'zod';
import { invalid } from '../errors.js';
import { liveCar, spotIdOf, spotName } from '../rail/layout.js';
import { moveCars } from '../rail/moves.js';
import { undo } from '../rail/undo.js';
import { startVisit } from '../rail/visits.js';
import { carNumber, id, list, optional, whenAndWhere } from '../shapes.js';
import { defineAction } from './define.js';
import { carName, carReply, carsReply } from './railcars.js';

const whichCar = {
  railcarId: optional(id),
  carNumber: optional(carNumber),
  newRailcarId: optional(id),
  fromSpotId: optional(id),
};

/** A move with its car found by id or by number. A number that is not in the yard starts a visit. */
function moveOf(records, { railcarId, carNumber: number, newRailcarId, fromSpotId }, spotId, act) {
  if (railcarId) return { railcarId, spotId, fromSpotId };
  if (!number) throw invalid('Choose a car or type its number', 'carNumber');
  const known = liveCar(records, number);
  // Two people who each type what they see on the spot agree; that is no conflict.
  if (known) return { railcarId: known.id, spotId, fromSpotId: spotIdOf(known) === spotId ? spotId : fromSpotId };
  if (!spotId) throw invalid(`${number} is not in the yard`, 'carNumber');
  const { yardId } = records.get('tracks', records.need('spots', spotId).trackId);
  return {
    railcarId: startVisit(records, { id: newRailcarId, yardId, carNumber: number }, act).id,
    spotId,
    fromSpotId,
  };
}

function describeMove(records, move, spotId) {
  const car = move.carNumber ?? carName(records, move.railcarId);
  if (!spotId) return `Take ${car} off its spot`;
  return `${move.fromSpotId ? `Move ${car} to` : `Place ${car} on`} ${spotName(records, spotId)}`;
}

export const placeCar = defineAction({
  route: 'POST /spots/:id/place',
  permission: 'cars.work',
  summary: 'Place or move a car, named by id or by number',
  returns: 'carResult',
  shape: z.object({ ...whichCar, departStandingId: optional(id), ...whenAndWhere }),
  describe: (records, input) => describeMove(records, input, input.id),
  apply(records, input, act) {
    records.need('spots', input.id);
    const departStandingIds = input.departStandingId ? [input.departStandingId] : [];
    const [car] = moveCars(records, [moveOf(records, input, input.id, act)], act, { departStandingIds });
    return carReply(records, car, act);
  },
});

export const arrangeCars = defineAction({
  route: 'POST /railcars/arrange',
  permission: 'cars.work',
  summary: 'Move several cars as one write; only the end state is checked',
  returns: 'carsResult',
  shape: z.object({
    moves: list(z.object({ ...whichCar, spotId: id.nullable() })).min(1, 'Choose a car'),
    departStandingIds: list(id).optional(),
    ...whenAndWhere,
  }),
  describe: (records, { moves }) =>
    moves.length === 1 ? describeMove(records, moves[0], moves[0].spotId) : `Move ${moves.length} cars`,
  apply(records, { moves, departStandingIds }, act) {
    const resolved = moves.map((move) => moveOf(records, move, move.spotId, act));
    return carsReply(records, moveCars(records, resolved, act, { departStandingIds }), act);
  },
});

export const undoAction = defineAction({
  route: 'POST /actions/:id/undo',
  permission: 'cars.work',
  summary: 'Undo one action on cars, named by the actionId of its reply',
  returns: 'carsResult',
  shape: z.object(whenAndWhere),
  describe: () => 'Undo a change to cars',
  apply: (records, input, act) => carsReply(records, undo(records, input.id, act), act),
});
