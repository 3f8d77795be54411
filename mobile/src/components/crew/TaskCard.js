import { useNavigation } from '@react-navigation/native';
import { isOverdue, TASK_STATUSES, TASK_TYPES } from '@domain/crew/tasks.js';
import { spotName } from '@domain/rail/layout.js';
import { useNow, usePending, useRecords } from '../../hooks/data';
import { formatDateTime } from '../../utils/format';
import { ListCard } from '../kit';

export const assigneeName = (records, task) => records.get('users', task.assigneeId)?.name ?? 'Unassigned';

function carText(records, task) {
  const car = task.linkType === 'railcar' && records.get('railcars', task.linkId);
  return car && [car.carNumber, task.spotId && spotName(records, task.spotId)].filter(Boolean).join(' to ');
}

export const taskPills = (task, now) => [
  isOverdue(task, now) && { label: 'Overdue', tone: 'red' },
  TASK_STATUSES[task.status],
];

/** Further props go to the ListCard. `detailed` adds who completed the task, and its note. */
export function TaskSummary({ task, detailed, ...card }) {
  const [assignee, car, doer] = useRecords(
    (records) => [assigneeName(records, task), carText(records, task), records.get('users', task.completedBy)?.name],
    [task],
  );
  return (
    <ListCard
      title={task.title}
      subtitle={TASK_TYPES[task.type].label}
      pills={taskPills(task, useNow())}
      pending={usePending(task.id)}
      rows={[
        car && { icon: 'train-outline', text: car },
        { icon: 'person-outline', text: assignee },
        task.dueAt && { icon: 'time-outline', text: `Due ${formatDateTime(task.dueAt)}` },
        detailed &&
          doer && { icon: 'checkmark-outline', text: `Completed by ${doer}, ${formatDateTime(task.completedAt)}` },
        detailed && task.note && { icon: 'document-text-outline', text: task.note },
      ]}
      {...card}
    />
  );
}

export function TaskCard({ task }) {
  const navigation = useNavigation();
  return <TaskSummary task={task} onPress={() => navigation.navigate('Task', { id: task.id })} />;
}
