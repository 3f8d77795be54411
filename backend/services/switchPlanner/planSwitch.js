import { localDate } from '../../../domain/calendar.js';
import { nextServiceDate } from '../../../domain/rail/serviceDays.js';
import { flagsToClear, switchLines } from '../../../domain/switching/lines.js';
import { createWorkerPool } from '../workerPool.js';
import { describeProblem } from './problem.js';
import { boardsOf, explainer } from './reasons.js';

const solveOnThread = createWorkerPool(new URL('./worker.js', import.meta.url), { timeoutMs: 15_000 });

const brief = (car) =>
  car && { id: car.id, carNumber: car.carNumber, carType: car.carType, status: car.status, unNumber: car.unNumber };

/** Proposes the railroad's next visit. `records` must not change meanwhile. See "The switch planner" in docs/rail-desk.md. */
export async function planSwitch(records, { yardId, pins = [] }, now, solve = solveOnThread) {
  const yard = records.need('yards', yardId);
  const { problem, visitOf } = describeProblem(records, yardId, pins, now);
  const { seats, optimal } = await solve(problem);
  const visit = visitOf(seats);
  const lines = switchLines(records, yardId, visit);
  const boards = boardsOf(records, yardId, lines);
  const reasonFor = explainer(records, { lines, boards, pins, now });
  const today = localDate(now, records.company.timezone);
  return {
    yardId,
    serviceDate: nextServiceDate(yard, today) ?? today,
    optimal,
    pulls: visit.pulls.filter((pull) => pull.spotId),
    places: visit.places,
    disturbed: lines.filter((line) => line.kind === 'respot').map((line) => line.railcarId),
    lines: lines.map((line) => ({ ...line, reason: reasonFor(line) })),
    blueFlags: flagsToClear(records, yardId),
    tracks: boards.map(({ track, spots }) => ({
      id: track.id,
      name: track.name,
      openEnd: track.openEnd,
      spots: spots.map(({ spot, before, after }) => ({
        id: spot.id,
        position: spot.position,
        outOfService: spot.outOfService,
        before: brief(before),
        after: brief(after),
      })),
    })),
  };
}
