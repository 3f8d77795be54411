import { raiseBlueFlag, removeBlueFlag } from '@domain/actions/blueFlags.js';
import { arrangeCars, undoAction } from '@domain/actions/placement.js';
import { arriveCars, departCars, releaseCars } from '@domain/actions/railcars.js';
import { moveTo, noRoomForCut, shoveMoves, spotsForCut, swapMoves } from '@domain/rail/arrangements.js';
import { closure, spotTaken } from '@domain/rail/fit.js';
import { placedCarOn, spotIdOf, spotName, standingCarOn } from '@domain/rail/layout.js';
import { resetBoard, timeOfWrite, useBoard } from '../../context/boardStore';
import { useSyncStore } from '../../context/syncStore';
import { perform } from '../../hooks/data';
import { askReason, choose, confirm, toast } from '../kit';

// The board's writes. Each throws its refusal, and otherwise puts the cars down and offers Undo.

export const currentRecords = () => useSyncStore.getState().engine.records;
export const nameOfCars = (cars) => (cars.length === 1 ? cars[0].carNumber : `${cars.length} cars`);

async function undo(actionId) {
  await perform(undoAction, { id: actionId });
  toast.info('Undone');
}

async function write(action, input, done) {
  const { at } = useBoard.getState();
  const { actionId, warnings } = await perform(action, at ? { ...input, at } : input);
  resetBoard();
  const detail = warnings.map((warning) => warning.message).join('. ');
  const show = detail ? toast.warning : toast.success;
  show(done, { detail, action: { label: 'Undo', onPress: () => undo(actionId) } });
}

const writeForCars = (action, verb) => (cars) =>
  write(action, { railcarIds: cars.map((car) => car.id) }, `${nameOfCars(cars)} ${verb}`);

export const release = writeForCars(releaseCars, 'released');
export const depart = writeForCars(departCars, 'departed');
export const arrive = writeForCars(arriveCars, 'arrived');

async function arrange(moves, done) {
  const standing = moves
    .map(({ spotId }) => spotId && standingCarOn(currentRecords(), spotId))
    .filter((car) => car && !moves.some((move) => move.railcarId === car.id));
  const departStandingIds = [];
  for (const car of standing) {
    const answer = await choose({
      title: `Has ${car.carNumber} been pulled?`,
      message: `It is released, and was last seen on ${spotName(currentRecords(), car.standingSpotId)}.`,
      choices: [
        { value: 'pulled', label: 'Yes, it has departed' },
        { value: 'here', label: 'No, it is still in the yard', variant: 'secondary' },
      ],
    });
    if (!answer) return;
    if (answer === 'pulled') departStandingIds.push(car.id);
  }
  await write(arrangeCars, { moves, departStandingIds }, done);
}

export const takeOff = (cars) =>
  arrange(
    cars.map((car) => moveTo(car, null)),
    `${nameOfCars(cars)} taken off spot`,
  );

export const shove = (moves) => arrange(moves, `${moves.length === 1 ? '1 car' : `${moves.length} cars`} shoved`);

/** Each of `cars` is a record or, for a number that is new to the yard, just `{carNumber}`. */
export async function placeCut(cars, start) {
  const records = currentRecords();
  const refusal = closure(records, start, timeOfWrite(useBoard.getState().at));
  if (refusal) throw refusal;
  const spots = spotsForCut(records, cars, start);
  const placed = placedCarOn(records, start.id);
  if (!spots) throw placed ? spotTaken(start.id, placed) : noRoomForCut(cars.length, start);
  const moves = cars.map((car, index) =>
    car.id ? moveTo(car, spots[index].id) : { carNumber: car.carNumber, spotId: spots[index].id, fromSpotId: null },
  );
  await arrange(moves, `${nameOfCars(cars)} placed ${cars.length > 1 ? 'from' : 'on'} ${spotName(records, start.id)}`);
}

export const SHOVE_WAYS = [
  { direction: 1, words: 'toward the last spot' },
  { direction: -1, words: 'toward spot 1' },
];

/** Puts one car where another stands, by a swap or a shove. */
export async function makeRoom(car, spot, other) {
  const records = currentRecords();
  const ways = [
    spotIdOf(car) && { label: `Swap with ${other.carNumber}`, moves: swapMoves(car, other) },
    ...SHOVE_WAYS.map(({ direction, words }) => {
      const moves = shoveMoves(records, spot, direction, car);
      return moves && { label: `Shove ${words}`, moves: [...moves, moveTo(car, spot.id)] };
    }),
  ].filter(Boolean);
  if (!ways.length) throw spotTaken(spot.id, other);
  const label = await choose({
    title: 'Spot taken',
    message: `${other.carNumber} is on ${spotName(records, spot.id)}.`,
    choices: ways.map((way) => ({ value: way.label, label: way.label, variant: 'secondary' })),
  });
  const way = ways.find((one) => one.label === label);
  if (way) await arrange(way.moves, `${car.carNumber} placed on ${spotName(records, spot.id)}`);
}

export const raiseFlag = (track) => perform(raiseBlueFlag, { trackId: track.id });

export async function takeDownOwnFlag(flag, track) {
  const sure = await confirm({
    title: `Take down your blue flag on ${track.name}?`,
    message: 'Cars can be moved on this track once its last flag is down.',
    confirmLabel: 'Take it down',
  });
  if (sure) await perform(removeBlueFlag, { id: flag.id });
}

export async function takeDownFlagOf(owner, flag, track) {
  const reason = await askReason({
    title: `Take down the blue flag of ${owner}?`,
    message: `Find out first that ${owner} is clear of ${track.name}.`,
    confirmLabel: 'Take it down',
    danger: true,
  });
  if (reason) await perform(removeBlueFlag, { id: flag.id, reason });
}
