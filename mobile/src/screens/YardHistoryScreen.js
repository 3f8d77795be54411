import { useState } from 'react';
import { ActivityLog } from '../components/cars/ActivityLog';
import { PastBoard } from '../components/cars/PastBoard';
import { Screen, Segmented } from '../components/kit';
import { useYard } from '../hooks/data';

const VIEWS = [
  { value: 'activity', label: 'Activity' },
  { value: 'board', label: 'Past board' },
];

export default function YardHistoryScreen({ navigation }) {
  const yard = useYard();
  const [view, setView] = useState('activity');
  const Shown = view === 'activity' ? ActivityLog : PastBoard;
  return (
    <Screen scroll={false} subtitle={yard.name}>
      <Shown
        yardId={yard.id}
        header={<Segmented label="View" options={VIEWS} value={view} onChange={setView} />}
        onOpenCar={(id) => navigation.navigate('Railcar', { id })}
      />
    </Screen>
  );
}
