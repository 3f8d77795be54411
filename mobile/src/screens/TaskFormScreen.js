import { addTask, updateTask } from '@domain/actions/tasks.js';
import { TASK_TYPES } from '@domain/crew/tasks.js';
import { can } from '@domain/permissions.js';
import { placedCarOn, spotName, spotsOf, tracksOf } from '@domain/rail/layout.js';
import {
  Card,
  DateTimeField,
  FormScreen,
  MultilineField,
  SearchPickerField,
  SelectField,
  TextField,
  useShapeForm,
} from '../components/kit';
import { perform, useRecords, useYard } from '../hooks/data';

const LINK_KINDS = { railcar: { label: 'Car' }, shipment: { label: 'Shipment' }, item: { label: 'Item' } };

function optionsIn(records, yardId) {
  const inYard = (table, labelOf) =>
    records.by(table, 'yardId', yardId).map((row) => ({ value: row.id, label: labelOf(row) }));
  const nameOf = (table, id) => records.get(table, id)?.name;
  return {
    people: records
      .all('users')
      .filter((user) => user.active && can(user.role, 'tasks.work'))
      .map((user) => ({ value: user.id, label: user.name })),
    railcar: inYard('railcars', (car) => car.carNumber),
    shipment: inYard('shipments', (row) => `${row.reference}, ${nameOf('customers', row.customerId)}`),
    item: inYard('items', (row) =>
      [row.quantity, nameOf('commodities', row.commodityId), row.lot].filter(Boolean).join(' '),
    ),
    spots: tracksOf(records, yardId)
      .flatMap((track) => spotsOf(records, track))
      .map(({ id }) => ({
        value: id,
        label: spotName(records, id),
        detail: placedCarOn(records, id)?.carNumber ?? 'Empty',
      })),
  };
}

const placesCar = ({ type, linkType }) => type === 'spot' && linkType === 'railcar';

export default function TaskFormScreen({ navigation, route }) {
  const id = route.params?.id;
  const yard = useYard();
  const task = useRecords((records) => records.get('tasks', id), [id]);
  const options = useRecords((records) => optionsIn(records, yard.id), [yard.id]);
  const form = useShapeForm({
    shape: addTask.shape,
    defaultValues: task ?? { title: '', type: 'spot', linkType: 'railcar', ...route.params },
    toInput: (typed) => ({
      ...typed,
      linkType: typed.linkId ? typed.linkType : null,
      linkId: typed.linkType ? typed.linkId : null,
      spotId: placesCar(typed) ? typed.spotId : null,
    }),
    async onSubmit(input) {
      await perform(id ? updateTask : addTask, { ...input, id });
      navigation.goBack();
    },
  });
  const [type, linkType] = form.watch(['type', 'linkType']);

  return (
    <FormScreen form={form} title={id ? 'Edit task' : 'New task'} submitLabel="Save task">
      <Card>
        <TextField name="title" label="Title" />
        <SelectField name="type" label="Type" options={TASK_TYPES} />
        <SearchPickerField name="assigneeId" label="Assigned to" options={options.people} optional clearable />
        <DateTimeField name="dueAt" label="Due" optional />
        <SelectField name="linkType" label="About" options={LINK_KINDS} placeholder="Nothing" optional />
        {linkType ? (
          <SearchPickerField
            name="linkId"
            label={LINK_KINDS[linkType].label}
            options={options[linkType]}
            optional
            clearable
          />
        ) : null}
        {placesCar({ type, linkType }) && (
          <SearchPickerField
            name="spotId"
            label="Spot"
            hint="Completing the task places the car there"
            options={options.spots}
            optional
            clearable
          />
        )}
        <MultilineField name="note" label="Instructions" optional />
      </Card>
    </FormScreen>
  );
}
