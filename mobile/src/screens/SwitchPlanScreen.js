import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { addSwitchList, replaceSwitchList } from '@domain/actions/switchLists';
import { carState } from '@domain/rail/vocabulary';
import { countLines, sectionsOf } from '@domain/switching/lines';
import { BeforeAndAfter } from '../components/desk/BeforeAndAfter';
import { ChangeLineSheet } from '../components/desk/ChangeLineSheet';
import { FlagBanners, SwitchLine } from '../components/desk/SwitchLine';
import {
  Banner,
  Button,
  Card,
  CountCard,
  DateField,
  FormSheet,
  Grid,
  Icon,
  MultilineField,
  Pill,
  Screen,
  useShapeForm,
} from '../components/kit';
import { colors } from '../constants/theme';
import { perform, useRecords, useYard } from '../hooks/data';
import { queryClient } from '../services/queries';
import { requestPlan } from '../services/railDesk';

const COUNTS = [
  { kind: 'pull', label: 'To pull', icon: 'arrow-back', tone: 'blue' },
  { kind: 'place', label: 'To place', icon: 'arrow-forward', tone: 'green' },
  { kind: 'respot', label: 'Disturbed', icon: 'swap-horizontal', tone: 'amber' },
  { kind: 'hold', label: 'Left waiting', icon: 'hourglass-outline', tone: 'grey' },
];

const NOTHING_TO_DO = {
  icon: 'git-branch-outline',
  title: 'Nothing for the railroad to do',
  message: 'No car is released, and none is waiting for a spot. Expected cars are planned once they have arrived.',
};

const linesOf = (lines, kind) => lines.filter((line) => line.kind === kind);

/** A draft opens with its placements pinned, as far as those cars still wait. */
const pinsOf = (records, draft) =>
  linesOf(draft?.lines ?? [], 'place')
    .filter(
      ({ railcarId }) =>
        records.get('railcars', railcarId) && carState(records.get('railcars', railcarId)) === 'waiting',
    )
    .map(({ railcarId, spotId }) => ({ railcarId, spotId }));

function SaveSheet({ plan, draft, onSaved, onClose }) {
  const action = draft ? replaceSwitchList : addSwitchList;
  const form = useShapeForm({
    shape: action.shape,
    defaultValues: { serviceDate: (draft ?? plan).serviceDate, note: draft?.note ?? '' },
    toInput: (typed) => ({ ...typed, yardId: plan.yardId, pulls: linesOf(plan.lines, 'pull'), places: plan.places }),
    onSubmit: async (input) => onSaved(await perform(action, draft ? { ...input, id: draft.id } : input)),
  });
  return (
    <FormSheet visible form={form} title="Save as a switch list" submitLabel="Save list" onClose={onClose}>
      <DateField name="serviceDate" label="Service date" />
      <MultilineField name="note" label="Note to the railroad" optional />
    </FormSheet>
  );
}

function Planner({ navigation, yard, draft }) {
  const records = useRecords((all) => all);
  const [pins, setPins] = useState(() => pinsOf(records, draft));
  const [changing, setChanging] = useState(null);
  const [saving, setSaving] = useState(false);
  const {
    data: plan,
    error,
    isFetching,
    refetch,
  } = useQuery(
    {
      queryKey: ['switch plan', yard.id, pins],
      queryFn: () => requestPlan({ yardId: yard.id, pins }),
      placeholderData: (previous) => previous,
      gcTime: 0,
      // The plan that the clerk is reading changes only when asked.
      staleTime: 'static',
    },
    queryClient,
  );
  const isPinned = (line) => pins.some((pin) => pin.railcarId === line.railcarId);
  const notPulled = pins
    .map((pin) => records.get('railcars', pin.railcarId))
    .filter((car) => car?.status === 'released');
  const hasWork = plan?.lines.some((line) => line.kind !== 'hold');

  return (
    <Screen
      subtitle={yard.name}
      actions={[
        pins.length > 0 && { label: 'Clear pins', icon: 'close-circle-outline', onPress: () => setPins([]) },
        { label: 'Plan again', icon: 'refresh', onPress: refetch },
      ]}
      loading={!plan}
      error={error}
      onRetry={refetch}
      empty={plan?.lines.length === 0 && pins.length === 0 && NOTHING_TO_DO}
      footer={
        <Button
          title="Save as a switch list"
          disabled={!hasWork}
          loading={isFetching}
          onPress={() => setSaving(true)}
        />
      }
    >
      {plan ? (
        <>
          <Grid>
            {COUNTS.map(({ kind, ...card }) => (
              <CountCard key={kind} {...card} value={countLines(plan.lines, kind)} />
            ))}
          </Grid>
          {plan.optimal ? null : (
            <Banner
              title="The best plan found in 2 seconds"
              message="The yard is large or its tracks are short, so a better one may exist."
            />
          )}
          <FlagBanners flags={plan.blueFlags} />
          {notPulled.map((car) => (
            <Banner
              key={car.id}
              tone="grey"
              icon="pin"
              title={`${car.carNumber} is released, but not pulled this time`}
              action={{ label: 'Pull it', onPress: () => setPins(pins.filter((pin) => pin.railcarId !== car.id)) }}
            />
          ))}
          <BeforeAndAfter plan={plan} />
          {sectionsOf(plan.lines).map(({ title, lines }) => (
            <Card key={title} title={title} flush>
              {lines.map((line) =>
                line.kind === 'respot' ? (
                  <SwitchLine key={line.railcarId} line={line} />
                ) : (
                  <SwitchLine
                    key={line.railcarId}
                    line={line}
                    onPress={() => setChanging(line)}
                    right={
                      isPinned(line) ? (
                        <Pill label="Pinned" icon="pin" tone="sky" />
                      ) : (
                        <Icon name="create-outline" color={colors.textMuted} />
                      )
                    }
                  />
                ),
              )}
            </Card>
          ))}
          {changing ? (
            <ChangeLineSheet {...{ plan, pins }} line={changing} onPins={setPins} onClose={() => setChanging(null)} />
          ) : null}
          {saving ? (
            <SaveSheet
              {...{ plan, draft }}
              onClose={() => setSaving(false)}
              onSaved={({ id }) => (draft ? navigation.popTo : navigation.replace)('SwitchList', { id })}
            />
          ) : null}
        </>
      ) : null}
    </Screen>
  );
}

export default function SwitchPlanScreen({ navigation, route }) {
  const yard = useYard();
  const list = useRecords((all) => all).get('switchLists', route.params?.listId);
  const draft = list?.status === 'draft' && list.yardId === yard.id ? list : undefined;
  return <Planner key={yard.id} {...{ navigation, yard, draft }} />;
}
