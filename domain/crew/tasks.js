import { can } from '../permissions.js';

export const TASK_TYPES = {
  spot: { label: 'Spot a car' },
  unload: { label: 'Unload' },
  load: { label: 'Load' },
  move: { label: 'Move goods' },
  inspect: { label: 'Inspect' },
  other: { label: 'Other' },
};

export const TASK_STATUSES = {
  open: { label: 'Open', tone: 'sky', next: ['in_progress', 'done', 'cancelled'] },
  in_progress: { label: 'In progress', tone: 'amber', next: ['done', 'cancelled'] },
  done: { label: 'Done', tone: 'green', next: [] },
  cancelled: { label: 'Cancelled', tone: 'grey', next: [] },
};

/** The table behind each kind of link. */
export const TASK_LINKS = { railcar: 'railcars', shipment: 'shipments', item: 'items' };

export const mayWorkOn = (user, task) =>
  can(user.role, 'tasks.manage') || (can(user.role, 'tasks.work') && task.assigneeId === user.id);

export const isOverdue = (task, now) => task.inPlay && task.dueAt !== null && task.dueAt < now;

/** Soonest due first, which puts the overdue on top; tasks with no due time follow, oldest first. */
export const byUrgency = (a, b) => (a.dueAt ?? `9${a.createdAt}`).localeCompare(b.dueAt ?? `9${b.createdAt}`);

export const doneBy = (act) => ({
  status: 'done',
  completedBy: act.user.id,
  completedAt: act.at,
  closedByActionId: act.id,
});

const REOPENED = { status: 'open', completedBy: null, completedAt: null, closedByActionId: null };

/** Placing a car where a task wants it closes the task, and undoing that opens it again. */
export function followSpotTasks(records, { before, car, event }, act) {
  if (event.undoesActionId) {
    for (const task of records.everBy('tasks', 'closedByActionId', event.undoesActionId)) {
      records.patch('tasks', task.id, REOPENED);
    }
  }
  if (!car.spotId || car.spotId === before?.spotId) return;
  for (const task of records.by('tasks', 'spotId', car.spotId)) {
    if (task.linkId === car.id) records.patch('tasks', task.id, doneBy(act));
  }
}
