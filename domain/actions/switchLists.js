import { z } from 'zod';
import { invalid } from '../errors.js';
import { changeCar } from '../rail/changeCar.js';
import { spotName, standingCarOn } from '../rail/layout.js';
import { moveCars } from '../rail/moves.js';
import { depart } from '../rail/visits.js';
import { date, email, id, list, optional, text, whenAndWhere } from '../shapes.js';
import { doneOnBoard, flagsOfList, LINE_KINDS, switchLines } from '../switching/lines.js';
import { serviceDayName } from '../switching/listText.js';
import { defineAction, defineDelete } from './define.js';

const MAX_LINES = 2000;
const office = { permission: 'railDesk.manage', returns: 'switchLists' };

const contents = {
  serviceDate: date,
  note: optional(text(1000)),
  pulls: list(z.object({ railcarId: id }), MAX_LINES),
  places: list(z.object({ railcarId: id, spotId: id }), MAX_LINES),
};

function linesToSave(records, yardId, input) {
  if (!input.pulls.length && !input.places.length) throw invalid('There is nothing to pull or place');
  return switchLines(records, yardId, input);
}

function refuseFrozen(records, { status }) {
  if (status !== 'draft') throw invalid('A list that was sent or ticked off cannot be changed');
}

export const addSwitchList = defineAction({
  ...office,
  route: 'POST /switch-lists',
  status: 201,
  summary: 'Save a plan as the switch list for a service date',
  shape: z.object({ id: optional(id), yardId: id, ...contents }),
  describe: (records, input) => `Save the switch list for ${serviceDayName(input.serviceDate)}`,
  apply: (records, input, act) =>
    records.add('switchLists', {
      ...input,
      id: input.id ?? act.newId('switch list'),
      status: 'draft',
      lines: linesToSave(records, records.need('yards', input.yardId).id, input),
      createdAt: act.now,
    }),
});

export const replaceSwitchList = defineAction({
  ...office,
  route: 'PATCH /switch-lists/:id',
  summary: 'Replace the plan in a draft switch list',
  shape: z.object(contents),
  describe: (records, input) => `Change the switch list for ${serviceDayName(input.serviceDate)}`,
  apply(records, input) {
    const draft = records.need('switchLists', input.id);
    refuseFrozen(records, draft);
    return records.patch('switchLists', draft.id, { ...input, lines: linesToSave(records, draft.yardId, input) });
  },
});

export const deleteSwitchList = defineDelete({
  ...office,
  table: 'switchLists',
  path: '/switch-lists',
  check: refuseFrozen,
});

export const sendSwitchList = defineAction({
  ...office,
  route: 'POST /switch-lists/:id/send',
  summary: 'Freeze a switch list and, with `to`, e-mail it to the railroad',
  shape: z.object({ to: optional(email) }),
  describe: (records, { to }) => (to ? `E-mail the switch list to ${to}` : 'Mark the switch list as sent'),
  apply(records, input, act) {
    const switchList = records.need('switchLists', input.id);
    if (switchList.status === 'worked') throw invalid('This list has been ticked off already');
    return records.patch('switchLists', switchList.id, {
      status: 'sent',
      blueFlags: flagsOfList(records, switchList),
      sentAt: switchList.sentAt ?? act.now,
      mail: input.to ? { id: act.newId('mail'), to: input.to, state: 'sending', error: null } : switchList.mail,
    });
  },
});

function doTickedLines(records, lines, act) {
  const places = lines.filter((line) => line.kind === 'place');
  for (const line of lines) if (line.kind === 'pull') depart(records, records.get('railcars', line.railcarId), act);
  for (const { carNumber, spotId } of places) {
    const standing = standingCarOn(records, spotId);
    if (standing) {
      throw invalid(`${carNumber} cannot be on ${spotName(records, spotId)} unless ${standing.carNumber} was pulled`);
    }
  }
  moveCars(records, places, act);
}

export const workSwitchList = defineAction({
  route: 'POST /switch-lists/:id/work',
  permission: 'cars.work',
  returns: 'switchLists',
  summary: 'Tick off the cars that the railroad pulled or placed; the other pulls and places are logged as missed',
  shape: z.object({ done: list(id, 2 * MAX_LINES), ...whenAndWhere }),
  describe: () => 'Tick off the switch list',
  apply(records, input, act) {
    const switchList = records.need('switchLists', input.id);
    if (switchList.status === 'worked') throw invalid('This list has been ticked off already');
    const done = new Set(input.done);
    const asked = switchList.lines.filter((line) => LINE_KINDS[line.kind].ticked);
    if (asked.filter((line) => done.has(line.railcarId)).length < done.size) {
      throw invalid('A ticked car is not on this list', 'done');
    }
    const open = asked.filter((line) => !doneOnBoard(records, line));
    const missed = open.filter((line) => !done.has(line.railcarId));
    const ticked = open.filter((line) => done.has(line.railcarId));
    doTickedLines(records, ticked, act);
    for (const { kind, railcarId } of missed) {
      const reason = `Not ${kind === 'pull' ? 'pulled' : 'placed'} on ${serviceDayName(switchList.serviceDate)}`;
      changeCar(records, { id: railcarId }, {}, { kind: 'missed', reason }, act);
    }
    const outcomeOf = (line) => (missed.includes(line) ? 'missed' : asked.includes(line) ? 'done' : null);
    return records.patch('switchLists', switchList.id, {
      status: 'worked',
      lines: switchList.lines.map((line) => ({ ...line, outcome: outcomeOf(line) })),
      blueFlags: flagsOfList(records, switchList),
      workedAt: act.at,
      workedBy: act.user.id,
    });
  },
});
