import { useState } from 'react';
import { byUrgency } from '@domain/crew/tasks.js';
import { TaskList } from '../components/crew/TaskList';
import { Segmented } from '../components/kit';
import { useRecords, useServerList } from '../hooks/data';

const VIEWS = { open: { label: 'To do' }, done: { label: 'Done' }, cancelled: { label: 'Cancelled' } };

export default function AllTasksScreen() {
  const [status, setStatus] = useState('open');
  const open = useRecords((records) => [...records.all('tasks')].sort(byUrgency), []);
  const { refetch, loadMore, ...past } = useServerList('/tasks', { params: { status }, enabled: status !== 'open' });
  return (
    <TaskList
      {...(status === 'open' ? { items: open } : { ...past, onRetry: refetch, onLoadMore: loadMore })}
      header={<Segmented label="Which tasks" options={VIEWS} value={status} onChange={setStatus} />}
      empty={{ icon: 'clipboard-outline', title: 'No tasks here' }}
    />
  );
}
