import { useState } from 'react';
import { cancelTask, completeTask, deleteTask, startTask } from '@domain/actions/tasks.js';
import { mayWorkOn, TASK_TYPES } from '@domain/crew/tasks.js';
import { PhotoStrip } from '../components/crew/PhotoStrip';
import { assigneeName, carText, taskPills } from '../components/crew/TaskCard';
import { TaskWork } from '../components/crew/TaskWork';
import { Button, Card, confirm, ListCard, MultilineField, Row, Screen } from '../components/kit';
import { perform, useCan, useNow, usePending, useRecord, useRecords, useUser } from '../hooks/data';
import { formatDateTime } from '../utils/format';

const LINKS = {
  railcar: ['Railcar', 'Open the car'],
  shipment: ['Shipment', 'Open the shipment'],
  item: ['Item', 'Open the item'],
};

function Summary({ task, navigation }) {
  const [assignee, car, doer] = useRecords(
    (records) => [assigneeName(records, task), carText(records, task), records.get('users', task.completedBy)?.name],
    [task],
  );
  const [screen, label] = LINKS[task.linkType] ?? [];
  const openLink = () => navigation.navigate(screen, { id: task.linkId });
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
        doer && { icon: 'checkmark-outline', text: `Completed by ${doer}, ${formatDateTime(task.completedAt)}` },
        task.note && { icon: 'document-text-outline', text: task.note },
      ]}
      footer={screen && <Button title={label} variant="secondary" small onPress={openLink} />}
    />
  );
}

function OfficeButtons({ task, navigation }) {
  const { id } = task;
  const isOwn = task.createdBy === useUser().id;

  async function cancel() {
    const question = { title: 'Cancel this task?', confirmLabel: 'Cancel the task', cancelLabel: 'Keep it' };
    if (await confirm({ ...question, danger: true })) await perform(cancelTask, { id });
  }

  async function remove() {
    if (!(await confirm({ title: 'Delete this task?', confirmLabel: 'Delete', danger: true }))) return;
    await perform(deleteTask, { id });
    navigation.goBack();
  }

  return (
    <Row wrap>
      <Button title="Edit" variant="secondary" small onPress={() => navigation.navigate('TaskForm', { id })} />
      <Button title="Cancel task" variant="dangerOutline" small onPress={cancel} />
      {isOwn && <Button title="Delete" variant="dangerOutline" small onPress={remove} />}
    </Row>
  );
}

export default function TaskScreen({ navigation, route }) {
  const { id } = route.params;
  const { data: task, loading, error, refetch } = useRecord('tasks', id);
  const user = useUser();
  const mayManage = useCan('tasks.manage');
  const [note, setNote] = useState('');
  if (!task) return <Screen loading={loading} error={error} onRetry={refetch} />;

  const workable = task.inPlay && mayWorkOn(user, task);
  const take = (action) => () => perform(action, { id, note }).then(() => setNote(''));
  const footer = workable && (
    <>
      <Button title={task.spotId ? 'Complete and place' : 'Complete'} icon="checkmark" onPress={take(completeTask)} />
      {task.status === 'open' && <Button title="Start" variant="secondary" onPress={take(startTask)} />}
    </>
  );
  return (
    <Screen width="form" footer={footer}>
      <Summary task={task} navigation={navigation} />
      {workable && <TaskWork task={task} />}
      <PhotoStrip ownerType="task" ownerId={id} locked={!mayWorkOn(user, task)} />
      {workable && (
        <Card>
          <MultilineField label="Note" optional value={note} onChange={setNote} />
        </Card>
      )}
      {task.inPlay && mayManage && <OfficeButtons task={task} navigation={navigation} />}
    </Screen>
  );
}
