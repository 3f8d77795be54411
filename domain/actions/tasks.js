import { z } from 'zod';
import { doneBy, mayWorkOn, TASK_LINKS, TASK_STATUSES, TASK_TYPES } from '../crew/tasks.js';
import { forbidden, invalid } from '../errors.js';
import { can } from '../permissions.js';
import { moveCars } from '../rail/moves.js';
import { choice, id, instant, longText, optional, text, whenAndWhere } from '../shapes.js';
import { defineAction, defineDelete, defineUpdate } from './define.js';

const fields = {
  title: text(),
  type: choice(TASK_TYPES),
  assigneeId: optional(id),
  dueAt: optional(instant),
  linkType: optional(choice(TASK_LINKS)),
  linkId: optional(id),
  spotId: optional(id),
  note: optional(longText),
};

const titleOf = (records, input) => `"${records.get('tasks', input.id)?.title ?? 'a task'}"`;

function check(records, task, act, before) {
  if (before && !before.inPlay) throw invalid('A finished task cannot be changed');
  if (task.assigneeId && task.assigneeId !== before?.assigneeId) {
    const { active, role } = records.need('users', task.assigneeId);
    if (!active || !can(role, 'tasks.work')) throw invalid('That person cannot work on tasks', 'assigneeId');
  }
  if (!task.linkType !== !task.linkId) throw invalid('Choose what the task is about', 'linkId');
  const linked = task.linkId && records.need(TASK_LINKS[task.linkType], task.linkId);
  if (!task.spotId) return;
  if (task.linkType !== 'railcar') throw invalid('Choose the car that goes on that spot', 'linkId');
  const { yardId } = records.get('tracks', records.need('spots', task.spotId).trackId);
  if (yardId !== linked.yardId) throw invalid("That spot is not in the car's yard", 'spotId');
}

export const addTask = defineAction({
  route: 'POST /tasks',
  status: 201,
  permission: 'tasks.manage',
  summary: 'Add a task',
  returns: 'tasks',
  shape: z.object({ id: optional(id), ...fields }),
  describe: (records, input) => `Add task "${input.title}"`,
  apply(records, input, act) {
    const made = { id: input.id ?? act.newId('task'), status: 'open', createdBy: act.user.id, createdAt: act.now };
    const task = records.add('tasks', { ...input, ...made });
    check(records, task, act);
    return task;
  },
});

export const updateTask = defineUpdate({
  table: 'tasks',
  permission: 'tasks.manage',
  fields,
  check,
  describe: (records, input) => `Change ${titleOf(records, input)}`,
});

export const deleteTask = defineDelete({
  table: 'tasks',
  permission: 'tasks.work',
  describe: (records, input) => `Delete ${titleOf(records, input)}`,
  check(records, task, act) {
    if (task.createdBy !== act.user.id) throw forbidden();
    if (task.status === 'done') throw invalid('A task that is done stays as a record of the work');
  },
});

/** An action that gives a task another status. `finish(records, task, act)` gives further fields. */
const step = ({ verb, to, finish, ...action }) =>
  defineAction({
    route: `POST /tasks/:id/${verb.toLowerCase()}`,
    permission: 'tasks.work',
    returns: 'tasks',
    shape: z.object({ note: optional(longText), ...whenAndWhere }),
    describe: (records, input) => `${verb} ${titleOf(records, input)}`,
    apply(records, input, act) {
      const task = records.need('tasks', input.id);
      if (!mayWorkOn(act.user, task)) throw forbidden();
      const { next, label } = TASK_STATUSES[task.status];
      if (!next.includes(to)) throw invalid(`That task is already ${label.toLowerCase()}`);
      // The office's instructions stay above what the crew adds.
      const note = [task.note, input.note].filter(Boolean).join('\n') || null;
      return records.patch('tasks', task.id, { ...finish?.(records, task, act), status: to, note });
    },
    ...action,
  });

export const startTask = step({ verb: 'Start', to: 'in_progress', summary: 'Start a task' });
export const cancelTask = step({
  verb: 'Cancel',
  to: 'cancelled',
  summary: 'Cancel a task',
  permission: 'tasks.manage',
});

export const completeTask = step({
  verb: 'Complete',
  to: 'done',
  summary: 'Complete a task; one with a spot places its car there',
  finish(records, { linkId, spotId }, act) {
    if (spotId) moveCars(records, [{ railcarId: linkId, spotId }], act);
    return doneBy(act);
  },
});
