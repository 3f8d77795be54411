import { addTask, cancelTask, completeTask, deleteTask, startTask, updateTask } from '../../domain/actions/tasks.js';
import { TASK_STATUSES } from '../../domain/crew/tasks.js';
import { choice, id, optional } from '../../domain/shapes.js';

export default function taskRoutes(api) {
  const filters = { assigneeId: optional(id), status: optional(choice(TASK_STATUSES)) };
  api.records('tasks', { orderBy: ['createdAt', 'id'], descending: true, filters });
  for (const action of [addTask, updateTask, deleteTask, startTask, completeTask, cancelTask]) api.action(action);
}
