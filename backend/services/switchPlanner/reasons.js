import { inZone } from '../../../domain/calendar.js';
import { demurrageOf } from '../../../domain/demurrage.js';
import { dueOrder } from '../../../domain/rail/fit.js';
import { carOn, inTheWay, spotsOf, tracksOf } from '../../../domain/rail/layout.js';
import { HOLD_KINDS } from '../../../domain/rail/vocabulary.js';
import { suits } from './problem.js';

const sentences = (...parts) => parts.filter(Boolean).join(' ');
const andMore = ([first, ...rest]) => (rest.length ? `${first.carNumber} and ${rest.length} more` : first.carNumber);

/** Each track's spots with the car that stands there before the visit and after it. */
export function boardsOf(records, yardId, lines) {
  const spotsWith = (kind) => new Map(lines.filter((line) => line.kind === kind).map((line) => [line.spotId, line]));
  const [pulled, placed] = [spotsWith('pull'), spotsWith('place')];
  return tracksOf(records, yardId).map((track) => ({
    track,
    spots: spotsOf(records, track).map((spot) => {
      const before = carOn(records, spot.id);
      const incoming = placed.has(spot.id) && records.get('railcars', placed.get(spot.id).railcarId);
      return { spot, before, after: incoming || (pulled.has(spot.id) ? null : before) };
    }),
  }));
}

/** Gives a function that says in words why a line is in the plan. */
export function explainer(records, { lines, boards, pins, now }) {
  const pinned = new Set(pins.map((pin) => pin.railcarId));
  const when = (instant) => inZone(instant, records.company.timezone).toFormat('ccc d LLL HH:mm', { locale: 'en-US' });
  const carOf = (line) => records.get('railcars', line.railcarId);
  const allSpots = boards.flatMap((board) => board.spots);
  const isDeeper = (line, than) => (than.end === 'low' ? line.position > than.position : line.position < than.position);
  const onSameEnd = (line) => lines.filter((other) => other.trackId === line.trackId && other.end === line.end);

  function urgency(car) {
    const demurrage = demurrageOf(records, car, now);
    if (!demurrage) return 'No contract, so no free time is running out.';
    return `Free time ${demurrage.days > 0 ? 'ended' : 'ends'} ${when(demurrage.freeUntil)}.`;
  }

  function access(line) {
    const neighbours = onSameEnd(line);
    const moved = neighbours.filter((other) => other.kind === 'respot' && isDeeper(line, other));
    if (moved.length === 0) return 'No car has to move for it.';
    const anyway = neighbours.some((other) => other.kind === 'pull' && !isDeeper(line, other));
    return anyway ? 'The engine goes this deep for a pull anyway.' : `${andMore(moved)} must move to let it in.`;
  }

  function order(line) {
    const { track, spots } = boards.find((board) => board.track.id === line.trackId);
    const standing = spots.filter(({ after }) => after).map(({ after }) => after);
    const blockers = (index) => inTheWay(track.openEnd, standing.slice(0, index), standing.slice(index + 1));
    const car = carOf(line);
    const later = blockers(standing.indexOf(car)).filter((other) => dueOrder(other) > dueOrder(car));
    const buried = standing.filter((other, n) => dueOrder(other) < dueOrder(car) && blockers(n).includes(car));
    if (buried.length) return `It stands in front of ${andMore(buried)}, due out sooner.`;
    return later.length
      ? `It stands behind ${andMore(later)}, due out later.`
      : 'It buries no car that is due out sooner.';
  }

  function leftWaiting(car) {
    if (car.holdKind) return `${HOLD_KINDS[car.holdKind].label}: ${car.holdReason}`;
    if (pinned.has(car.id)) return 'You chose to leave it waiting.';
    const suited = allSpots.filter(({ spot }) => suits(records, car, spot));
    if (suited.length === 0) {
      const commodity = records.get('commodities', car.commodityId)?.name ?? 'this car';
      return `No spot in service takes ${commodity}${car.unNumber ? ' as hazmat' : ''}.`;
    }
    if (suited.some(({ after }) => !after)) return 'The tracks with a free spot for it are not long enough.';
    if (suited.every(({ before, after }) => before === after)) return 'Every spot that could take it is occupied.';
    return sentences('The spots that could take it go to cars that are at least as urgent.', urgency(car));
  }

  const reasons = {
    pull: (line) => `Released ${when(carOf(line).releasedAt)}.`,
    place: (line) =>
      sentences(pinned.has(line.railcarId) ? 'Pinned by you.' : urgency(carOf(line)), access(line), order(line)),
    respot(line) {
      const behind = onSameEnd(line).filter((other) => other.kind !== 'respot' && isDeeper(other, line));
      return `In the way of ${andMore(behind)}. It goes back on its own spot.`;
    },
    hold: (line) => leftWaiting(carOf(line)),
  };
  return (line) => reasons[line.kind](line);
}
