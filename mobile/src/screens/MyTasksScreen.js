import { TaskList } from '../components/crew/TaskList';
import { useMyTasks } from '../hooks/useMyTasks';

export default function MyTasksScreen({ navigation }) {
  const empty = {
    icon: 'checkmark-done-outline',
    title: 'No open tasks for you',
    action: { label: 'Open the board', onPress: () => navigation.navigate('Tracks') },
  };
  return <TaskList items={useMyTasks()} empty={empty} />;
}
