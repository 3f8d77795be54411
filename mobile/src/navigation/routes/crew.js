import { useMyTaskCount } from '../../hooks/useMyTasks';

export default [
  {
    name: 'MyTasks',
    path: 'my-tasks',
    title: 'My tasks',
    permission: 'tasks.work',
    load: () => import('../../screens/MyTasksScreen'),
    menu: { group: 'yard', icon: 'checkbox', order: 5, tab: ['crew'], landing: ['crew'], useBadge: useMyTaskCount },
  },
  {
    name: 'AllTasks',
    path: 'tasks',
    title: 'All tasks',
    load: () => import('../../screens/AllTasksScreen'),
    menu: { group: 'office', icon: 'clipboard', order: 5 },
  },
  {
    name: 'TaskForm',
    path: 'task-form',
    title: 'Task',
    permission: 'tasks.manage',
    load: () => import('../../screens/TaskFormScreen'),
  },
  { name: 'Task', path: 'tasks/:id', title: 'Task', load: () => import('../../screens/TaskScreen') },
  {
    name: 'TrackCheck',
    path: 'track-check',
    title: 'Track check',
    permission: 'cars.work',
    load: () => import('../../screens/TrackCheckScreen'),
    menu: { group: 'yard', icon: 'walk', order: 25 },
  },
];
