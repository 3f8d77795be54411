import { addTrack } from '@domain/actions/tracks.js';
import { Card, FormScreen, Stack, toast, useShapeForm } from '../components/kit';
import { TrackFields } from '../components/setup/TrackFields';
import { perform, useYard } from '../hooks/data';

export default function NewTrackScreen({ navigation }) {
  const yard = useYard();
  const form = useShapeForm({
    shape: addTrack.shape,
    defaultValues: { name: '', spotCount: '', lengthFeet: '', openEnd: 'low' },
    toInput: (typed) => ({ ...typed, yardId: yard.id }),
    async onSubmit(input) {
      await perform(addTrack, input);
      toast.success(`${input.name} added`);
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} subtitle={yard.name} submitLabel="Add track">
      <Card>
        <Stack gap="lg">
          <TrackFields />
        </Stack>
      </Card>
    </FormScreen>
  );
}
