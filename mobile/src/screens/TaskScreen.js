import { useState } from 'react';
import { cancelTask, completeTask, deleteTask, startTask } from '@domain/actions/tasks.js';
import { mayWorkOn } from '@domain/crew/tasks.js';
import { PhotoStrip } from '../components/crew/PhotoStrip';
import { TaskSummary } from '../components/crew/TaskCard';
import { TaskWork } from '../components/crew/TaskWork';
import { Button, Card, confirm, MultilineField, Row, Screen } from '../components/kit';
import { perform, useCan, useRecord, useUser } from '../hooks/data';

const LINKS = {
  railcar: ['Railcar', 'Open the car'],
  shipment: ['Shipment', 'Open the shipment'],
  item: ['Item', 'Open the item'],
};

function Summary({ task, navigation }) {
  const [screen, label] = LINKS[task.linkType] ?? [];
  const openLink = () => navigation.navigate(screen, { id: task.linkId });
  return (
    <TaskSummary
      detailed
      task={task}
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
