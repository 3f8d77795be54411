import { useState } from 'react';
import { updateTrack } from '@domain/actions/tracks.js';
import { carOn, spotsOf } from '@domain/rail/layout.js';
import { OPEN_ENDS } from '@domain/rail/vocabulary.js';
import {
  Button,
  Card,
  DataList,
  Facts,
  FormSheet,
  PendingBadge,
  Pill,
  Row,
  Screen,
  Section,
  confirm,
  toast,
  useShapeForm,
} from '../components/kit';
import { SpotRow } from '../components/setup/SpotRow';
import { SpotsSheet } from '../components/setup/SpotsSheet';
import { TrackFields } from '../components/setup/TrackFields';
import { kindsServed, trackSize } from '../components/setup/summaries';
import { perform, usePending, useRecords } from '../hooks/data';

const COLUMNS = [
  { key: 'position', title: 'Spot', render: (spot) => `Spot ${spot.position}` },
  { key: 'label', title: 'Label' },
  { key: 'kinds', title: 'Serves', flex: 2, render: kindsServed },
  {
    key: 'hazmat',
    title: 'Hazmat',
    render: (spot) => (spot.hazmatAllowed ? <Pill tone="amber" label="Allowed" /> : 'No'),
  },
  {
    key: 'service',
    title: 'Service',
    render: (spot) => (spot.outOfService ? <Pill tone="red" label="Out of service" /> : 'In service'),
  },
  { key: 'carNumber', title: 'Car' },
];

function TrackSheet({ track: { id, name, spotCount, lengthFeet, openEnd }, onClose }) {
  const form = useShapeForm({
    shape: updateTrack.shape.required({ name: true, spotCount: true }),
    defaultValues: { name, spotCount, lengthFeet, openEnd },
    async onSubmit(input) {
      await perform(updateTrack, { id, ...input });
      onClose();
    },
  });
  return (
    <FormSheet form={form} title="Edit track" onClose={onClose}>
      <TrackFields />
    </FormSheet>
  );
}

export default function TrackSpotsScreen({ navigation, route }) {
  const { id } = route.params;
  const track = useRecords((records) => records.get('tracks', id), [id]);
  const pending = usePending(id);
  const spots = useRecords(
    (records) =>
      (track ? spotsOf(records, track) : []).map((spot) => ({
        ...spot,
        carNumber: carOn(records, spot.id)?.carNumber,
      })),
    [track],
  );
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  if (!track) return <Screen empty={{ icon: 'git-branch-outline', title: 'That track was not found' }} />;

  async function retire() {
    const agreed = await confirm({
      title: `Retire ${track.name}?`,
      message: 'It leaves the board. Its history stays, and you can bring it back.',
      confirmLabel: 'Retire',
      danger: true,
    });
    if (!agreed) return;
    await perform(updateTrack, { id: track.id, retired: true });
    toast.success(`${track.name} retired`);
    navigation.goBack();
  }

  const header = (
    <>
      <Card>
        <PendingBadge pending={pending} />
        <Facts
          facts={[
            { label: 'Size', value: trackSize(track) },
            { label: 'Open end', value: OPEN_ENDS[track.openEnd].label },
          ]}
        />
        <Row wrap>
          <Button
            small
            variant="secondary"
            icon="create-outline"
            title="Edit track"
            onPress={() => setSheet({ details: true })}
          />
          {track.retired ? (
            <Pill label="Retired" />
          ) : (
            <Button small variant="dangerOutline" title="Retire track" onPress={retire} />
          )}
        </Row>
      </Card>
      <Section
        title="Spots"
        right={<Button small icon="layers-outline" title="Change a range" onPress={() => setSheet({})} />}
      />
    </>
  );
  return (
    <Screen scroll={false} title={track.name}>
      <DataList
        items={spots}
        header={header}
        columns={COLUMNS}
        onPressRow={(spot) => setSheet({ spot })}
        renderCard={(spot) => <SpotRow spot={spot} onPress={() => setSheet({ spot })} />}
      />
      {sheet?.details ? <TrackSheet track={track} onClose={close} /> : null}
      {sheet && !sheet.details ? <SpotsSheet track={track} spot={sheet.spot} onClose={close} /> : null}
    </Screen>
  );
}
