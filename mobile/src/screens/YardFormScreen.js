import { addYard, updateYard } from '@domain/actions/yards.js';
import {
  Card,
  ChipsField,
  DecimalField,
  EmailField,
  FormRow,
  FormScreen,
  TextField,
  TimeField,
  toast,
  useShapeForm,
} from '../components/kit';
import { SERVICE_DAYS } from '../components/setup/summaries';
import { perform, useYards } from '../hooks/data';

function valuesOf({
  name = '',
  lat = '',
  lng = '',
  serviceDays = [],
  cutoffTime = null,
  railroadName = '',
  railroadEmail = '',
}) {
  return { name, lat, lng, serviceDays, cutoffTime, railroadName, railroadEmail };
}

export default function YardFormScreen({ navigation, route }) {
  const id = route.params?.id;
  const yard = useYards().find((known) => known.id === id);
  const form = useShapeForm({
    shape: addYard.shape,
    values: valuesOf(yard ?? {}),
    async onSubmit(input) {
      await (id ? perform(updateYard, { ...input, id }) : perform(addYard, input));
      toast.success(`${input.name} saved`);
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      form={form}
      title={id ? 'Edit yard' : 'Add yard'}
      empty={id && !yard && { title: 'That yard was not found' }}
    >
      <Card>
        <TextField name="name" label="Yard name" autoCapitalize="words" />
        <FormRow>
          <DecimalField name="lat" label="Latitude" optional signed hint="Degrees, like 41.8781" />
          <DecimalField name="lng" label="Longitude" optional signed hint="West is negative, like -87.6298" />
        </FormRow>
      </Card>
      <Card title="Railroad service">
        <ChipsField name="serviceDays" label="Service days" optional multiple options={SERVICE_DAYS} />
        <TimeField
          name="cutoffTime"
          label="Release cut-off"
          optional
          hint="On the day before a service day. Cars then say when to release them to make the next pull."
        />
        <FormRow>
          <TextField name="railroadName" label="Railroad" optional />
          <EmailField name="railroadEmail" label="Railroad’s e-mail" optional hint="Switch lists are sent here" />
        </FormRow>
      </Card>
    </FormScreen>
  );
}
