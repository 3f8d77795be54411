import { useNavigation } from '@react-navigation/native';
import { TASK_TYPES } from '@domain/crew/tasks.js';
import { isPending, useCan, useNow, useRecords } from '../../hooks/data';
import { formatDateTime } from '../../utils/format';
import { DataList, PendingBadge, Pill, Row, Screen } from '../kit';
import { assigneeName, TaskCard, taskPills } from './TaskCard';

/** A screen of tasks. Its props are a DataList's. */
export function TaskList(list) {
  const navigation = useNavigation();
  const now = useNow();
  const records = useRecords((all) => all, []);
  const status = (task) => (
    <Row wrap gap="xs">
      {taskPills(task, now).map((pill) => pill && <Pill key={pill.label} label={pill.label} tone={pill.tone} />)}
      <PendingBadge pending={isPending(task.id)} />
    </Row>
  );
  return (
    <Screen
      scroll={false}
      fab={useCan('tasks.manage') && { label: 'New task', onPress: () => navigation.navigate('TaskForm') }}
    >
      <DataList
        columns={[
          { key: 'title', title: 'Task', flex: 3 },
          { key: 'type', title: 'Type', render: (task) => TASK_TYPES[task.type].label },
          { key: 'assigneeId', title: 'Assigned to', render: (task) => assigneeName(records, task) },
          { key: 'dueAt', title: 'Due', render: (task) => formatDateTime(task.dueAt) },
          { key: 'status', title: 'Status', flex: 1.5, render: status },
        ]}
        onPressRow={({ id }) => navigation.navigate('Task', { id })}
        renderCard={(task) => <TaskCard task={task} />}
        {...list}
      />
    </Screen>
  );
}
