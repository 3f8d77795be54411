import { CLOCK_TOLERANCE } from '../../../domain/actions/define.js';
import { addTime, HOUR, inZone, latest } from '../../../domain/calendar.js';
import { closure } from '../../../domain/rail/fit.js';
import { carOn, liveCar, spotIdOf, spotName } from '../../../domain/rail/layout.js';
import { lastDeparture } from '../../../domain/rail/visits.js';
import { carCan } from '../../../domain/rail/vocabulary.js';
import { createLookup } from './details.js';

const PROPOSALS = { W: { verb: 'release', word: 'released' }, X: { verb: 'depart', word: 'pulled' } };
const CHANGE_NAMES = {
  customerId: 'customer',
  commodityId: 'commodity',
  carType: 'type',
  lengthFeet: 'length',
  unNumber: 'UN number',
  loadState: 'load state',
  dueOutDate: 'due-out date',
  etaAt: 'ETA',
};

/** The arrival that a row reports. A person wrote an "Arrived" column; a sight code is the railroad's word. */
function arrivalOf({ arrivedAt, sightCode, eventAt }) {
  if (arrivedAt) return { at: arrivedAt, typed: true, replaces: sightCode !== 'Z' };
  if (eventAt && ['Y', 'Z'].includes(sightCode)) return { at: eventAt, typed: false, replaces: sightCode === 'Y' };
  return null;
}

/** Of several rows for one car, the one that starts its clock decides, so that importing again changes nothing. */
function rank({ values }) {
  const arrival = arrivalOf(values);
  return arrival ? `${arrival.replaces ? 0 : 1}${arrival.at}` : '2';
}

/**
 * Says what importing each row would do, and changes nothing. Each result has `line`, `carNumber`, `outcome` and
 * `message`; a created or updated one also has `change`, and a release or pull that the railroad reports, `proposal`.
 */
export function decideRows(records, yardId, rows, now) {
  const lookup = createLookup(records, yardId);
  const claimedSpots = new Map();
  const written = new Map();
  const when = (instant) => {
    if (!written.has(instant)) {
      written.set(instant, inZone(instant, records.company.timezone).toFormat('d LLL yyyy HH:mm', { locale: 'en-US' }));
    }
    return written.get(instant);
  };
  // Lists carry wall-clock minutes, and one of those happens twice when the clocks go back.
  const sameTime = (a, b) => a && b && Math.abs(Date.parse(a) - Date.parse(b)) < 2 * HOUR && when(a) === when(b);

  /** A result for a row that must not start or change a visit, or null. */
  function screen({ carNumber, values }) {
    const reported = arrivalOf(values)?.at ?? values.eventAt ?? values.placedAt;
    const newest = latest(arrivalOf(values)?.at, values.placedAt, PROPOSALS[values.sightCode] && values.eventAt);
    if (newest > addTime(now, CLOCK_TOLERANCE))
      return { outcome: 'error', message: `${when(newest)} is in the future.` };
    const visits = records.everBy('railcars', 'carNumber', carNumber);
    const ended = visits.find((visit) => visit.departedAt && sameTime(visit.arrivedAt, values.arrivedAt));
    const car = liveCar(records, carNumber);
    const isLiveVisit = !values.departedAt && sameTime(car?.arrivedAt, reported);
    if (ended && !isLiveVisit) return { outcome: 'unchanged', message: `This visit ended ${when(ended.departedAt)}.` };
    const departure = lastDeparture(records, carNumber);
    if (!isLiveVisit && departure && (reported ?? (car ? null : values.etaAt)) < departure) {
      return { outcome: 'skipped', message: `Dated before the car departed, on ${when(departure)}.` };
    }
    if (car && car.yardId !== yardId) {
      return { outcome: 'error', message: `This car is on the list of ${records.get('yards', car.yardId).name}.` };
    }
    if (values.departedAt) return propose(car, PROPOSALS.X, values.departedAt);
    if (PROPOSALS[values.sightCode]) return propose(car, PROPOSALS[values.sightCode], values.eventAt);
    if (values.releasedAt && !car?.releasedAt) return propose(car, PROPOSALS.W, values.releasedAt);
    return null;
  }

  function propose(car, { verb, word }, at = null) {
    if (!car?.arrivedAt) return { outcome: 'skipped', message: `Reported ${word}, but the car is not in this yard.` };
    if (!carCan(car, verb)) return { outcome: 'unchanged', message: `Already ${word}.` };
    const message = `Reported ${word}${at ? ` ${when(at)}` : ''}. Nothing changes unless you accept that.`;
    return { outcome: 'skipped', message, proposal: { verb, railcarId: car.id, at } };
  }

  function newArrival(car, values, notes) {
    const arrival = arrivalOf(values);
    if (!arrival && ['Y', 'Z'].includes(values.sightCode))
      notes.push('The sight code has no date, so no clock starts.');
    if (!arrival || !car?.arrivedAt) return arrival;
    if (sameTime(car.arrivedAt, arrival.at) || !arrival.replaces) return null;
    const nextStep = car.placedAt ?? car.releasedAt;
    const kept = `The arrival stays ${when(car.arrivedAt)}`;
    if (car.arrivalTyped) notes.push(`${kept}, as a person entered it.`);
    else if (nextStep && arrival.at > nextStep) notes.push(`${kept}: the car was being worked before the list's time.`);
    else return arrival;
    return null;
  }

  function newPlacement(car, { carNumber, values }, arrivedAt, notes) {
    const { spot, problem } = lookup.spot(values, notes);
    if (!spot || (car && spotIdOf(car) === spot.id)) return { problem };
    if (car && (car.placedAt || car.releasedAt)) {
      notes.push(`The board does not have it on ${spotName(records, spot.id)}; an import moves no car.`);
      return {};
    }
    const other = claimedSpots.get(spot.id) ?? carOn(records, spot.id)?.carNumber;
    if (other) return { problem: `${spotName(records, spot.id)} is taken by ${other}.` };
    const at = values.placedAt ?? (values.sightCode === 'Z' ? values.eventAt : null) ?? latest(now, arrivedAt);
    if (at < arrivedAt) return { problem: 'It is placed before it arrived.' };
    const refusal = closure(records, spot, at);
    if (refusal) return { problem: `${refusal.message}.` };
    claimedSpots.set(spot.id, carNumber);
    return { placement: { spotId: spot.id, at } };
  }

  function decide(row, notes) {
    const car = liveCar(records, row.carNumber);
    const differs = ([field, value]) =>
      !car || (field === 'etaAt' ? !sameTime(car.etaAt, value) : car[field] !== value);
    const details = Object.fromEntries(Object.entries(lookup.details(row.values, notes)).filter(differs));
    // The railroad's waybill says "loaded" until the car is released, whatever the crew have taken off.
    if (car?.placedAt && row.values.sightCode) delete details.loadState;
    const arrival = newArrival(car, row.values, notes);
    const { placement, problem } = newPlacement(car, row, arrival?.at ?? car?.arrivedAt, notes);
    if (problem) return { outcome: 'error', message: problem };

    const named = Object.keys(details).map((field) => CHANGE_NAMES[field]);
    const said = [
      arrival && `Arrived ${when(arrival.at)}.`,
      placement && `On ${spotName(records, placement.spotId)}.`,
      car && named.length && `New ${named.join(', ')}.`,
    ].filter(Boolean);
    if (car && !said.length) return { outcome: 'unchanged', message: 'Nothing new.' };
    const message = said.join(' ') || (details.etaAt ? `Expected ${when(details.etaAt)}.` : 'Expected.');
    return { outcome: car ? 'updated' : 'created', message, change: { details, arrival, placement } };
  }

  const screened = rows.map((row) => (row.outcome ? { outcome: row.outcome, message: row.message } : screen(row)));
  const leading = new Map();
  rows.forEach((row, index) => {
    const leader = leading.get(row.carNumber);
    if (!screened[index] && (!leader || rank(row) < rank(leader))) leading.set(row.carNumber, row);
  });
  return rows.map((row, index) => {
    const leader = leading.get(row.carNumber);
    const notes = screened[index] || leader !== row ? [] : [...row.notes];
    const repeat = () => ({ outcome: 'skipped', message: `A repeat of line ${leader.line}, which is used instead.` });
    const result = screened[index] ?? (leader === row ? decide(row, notes) : repeat());
    const message = [result.message, ...notes].join(' ');
    return { line: row.line, carNumber: row.carNumber ?? row.label, ...result, message, hasNotes: notes.length > 0 };
  });
}
