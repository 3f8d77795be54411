import { useNavigation } from '@react-navigation/native';
import { useCan } from '../../hooks/data';
import { Button } from '../kit';

/** Opens the task form for putting this car on this spot. */
export function AskCrewToSpot({ car, spot, onAsk }) {
  const navigation = useNavigation();
  if (!useCan('tasks.manage')) return null;

  function ask() {
    onAsk();
    navigation.navigate('TaskForm', { title: `Spot ${car.carNumber}`, linkId: car.id, spotId: spot.id });
  }
  return <Button title="Make it a task instead" icon="clipboard-outline" variant="secondary" onPress={ask} />;
}
