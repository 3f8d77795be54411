import { workSwitchList } from '@domain/actions/switchLists';
import { doneOnBoard, LINE_KINDS, sectionsOf } from '@domain/switching/lines';
import { serviceDayName } from '@domain/switching/listText';
import { colors } from '../constants/theme';
import { perform, useRecords } from '../hooks/data';
import { plural } from '../utils/format';
import {
  Card,
  confirm,
  DateTimeField,
  FormScreen,
  Icon,
  Pill,
  Screen,
  Text,
  toast,
  useShapeForm,
} from '../components/kit';
import { SwitchLine } from '../components/desk/SwitchLine';

/** Crew tick what the railroad did. It needs no signal: the whole visit goes to the board as one queued write. */
function Ticks({ list, onDone }) {
  const records = useRecords((all) => all);
  const asked = list.lines.filter((line) => LINE_KINDS[line.kind].ticked);
  const open = asked.filter((line) => !doneOnBoard(records, line)).map((line) => line.railcarId);
  const form = useShapeForm({
    shape: workSwitchList.shape,
    defaultValues: { done: [], at: null },
    async onSubmit(input) {
      const missed = asked.filter(({ railcarId }) => open.includes(railcarId) && !input.done.includes(railcarId));
      const question = {
        title: `Log ${plural(missed.length, 'car')} as missed by the railroad?`,
        message: missed.map((line) => line.carNumber).join(', '),
        confirmLabel: 'Log as missed',
      };
      if (missed.length > 0 && !(await confirm(question))) return;
      await perform(workSwitchList, { ...input, id: list.id });
      toast.success('The board is up to date');
      onDone();
    },
  });
  const done = form.watch('done');
  const setDone = (ids) => form.setValue('done', ids, { shouldDirty: true });

  function lineView(line) {
    const { railcarId, carNumber, kind } = line;
    if (!open.includes(railcarId)) {
      return (
        <SwitchLine key={railcarId} line={line} right={<Pill label="On the board" tone="green" icon="checkmark" />} />
      );
    }
    const ticked = done.includes(railcarId);
    return (
      <SwitchLine
        key={railcarId}
        line={line}
        role="checkbox"
        aria-label={`${LINE_KINDS[kind].label} ${carNumber}`}
        aria-checked={ticked}
        left={
          <Icon
            name={ticked ? 'checkbox' : 'square-outline'}
            size={36}
            color={ticked ? colors.brand : colors.fieldBorder}
          />
        }
        onPress={() => setDone(ticked ? done.filter((id) => id !== railcarId) : [...done, railcarId])}
      />
    );
  }

  return (
    <FormScreen form={form} subtitle={serviceDayName(list.serviceDate)} submitLabel="Update the board">
      <Card
        title="What did the railroad do?"
        action={{ label: 'Tick all', icon: 'checkmark-done', onPress: () => setDone(open) }}
      >
        <Text variant="secondary">If a car was set on another spot, place it there on the Tracks board first.</Text>
      </Card>
      {sectionsOf(asked).map(({ title, lines }) => (
        <Card key={title} title={title} flush>
          {lines.map(lineView)}
        </Card>
      ))}
      <Card>
        <DateTimeField name="at" label="When the railroad came" hint="Leave it empty for now." optional />
      </Card>
    </FormScreen>
  );
}

export default function TickOffScreen({ navigation, route }) {
  const { id } = route.params;
  const list = useRecords((all) => all).get('switchLists', id);
  const showList = () => navigation.popTo('SwitchList', { id });
  if (list) return <Ticks list={list} onDone={showList} />;
  return (
    <Screen
      empty={{
        icon: 'checkmark-done',
        title: 'This list is no longer open',
        action: { label: 'Show the list', onPress: showList },
      }}
    />
  );
}
