import { useNavigation } from '@react-navigation/native';
import { useMyTasks } from '../../hooks/useMyTasks';
import { Grid, Section } from '../kit';
import { TaskCard } from './TaskCard';

const SHOWN = 4;

export function MyTasksSection() {
  const navigation = useNavigation();
  const tasks = useMyTasks();
  if (!tasks.length) return null;
  return (
    <Section
      title="My open tasks"
      action={{ label: `See all ${tasks.length}`, onPress: () => navigation.navigate('MyTasks') }}
    >
      <Grid columns={1} wideColumns={2}>
        {tasks.slice(0, SHOWN).map((task) => (
          <TaskCard key={task.id} task={task} />
        ))}
      </Grid>
    </Section>
  );
}
