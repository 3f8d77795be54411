import { byUrgency } from '@domain/crew/tasks.js';
import { useRecords, useUser } from './useRecords';

export function useMyTasks() {
  const userId = useUser()?.id;
  return useRecords((records) => [...records.by('tasks', 'assigneeId', userId)].sort(byUrgency), [userId]);
}

export const useMyTaskCount = () => useMyTasks().length;
