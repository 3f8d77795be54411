import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { carOn, spotName, spotsOf, tracksOf } from '@domain/rail/layout.js';
import { useRecords } from '../../hooks/data';
import { useTrackWalk } from '../../hooks/useTrackWalk';
import { Button, confirm, PickerSheet, toast } from '../kit';

const look = { variant: 'secondary', small: true };

function AnotherSpot({ entry, engine }) {
  const [choosing, setChoosing] = useState(false);
  const [move] = entry.input.moves;
  const options = useRecords(
    (records) => {
      const { yardId } = records.get('tracks', records.get('spots', move.spotId).trackId);
      return tracksOf(records, yardId)
        .flatMap((track) => spotsOf(records, track))
        .filter((spot) => !spot.outOfService && !carOn(records, spot.id))
        .map(({ id }) => ({ value: id, label: spotName(records, id) }));
    },
    [move],
  );

  function place(spotId) {
    setChoosing(false);
    engine.retry(entry.key, { moves: [{ ...move, spotId }] }).catch(toast.error);
  }
  return (
    <>
      <Button title="Choose another spot" {...look} onPress={() => setChoosing(true)} />
      {choosing && (
        <PickerSheet title="Empty spots" options={options} onPick={place} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}

function ReviewWalk({ entry, engine }) {
  const navigation = useNavigation();
  const [walk, saveWalk] = useTrackWalk();

  async function review() {
    const question = { title: 'Discard the check that you have started?', confirmLabel: 'Discard', danger: true };
    if (walk && !(await confirm(question))) return;
    const found = Object.fromEntries(entry.input.spots.map(({ spotId, carNumber }) => [spotId, carNumber]));
    await saveWalk({ trackId: entry.input.id, fromHigh: false, found, lastSeenAt: entry.input.at });
    await engine.dismiss(entry.key);
    navigation.push('TrackCheck');
  }
  return <Button title="Review the check" {...look} onPress={review} />;
}

/** The way to put a refused action right. */
export function Remedy(props) {
  const { entry, engine } = props;
  if (entry.name === 'checkTrack') return <ReviewWalk {...props} />;
  if (entry.input.moves?.length === 1 && entry.error.code === 'spot_taken') return <AnotherSpot {...props} />;
  return <Button title="Try again" {...look} onPress={() => engine.retry(entry.key)} />;
}
