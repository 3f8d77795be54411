import { Remedy } from '../components/crew/Remedy';
import { Banner, Button, confirm, EmptyState, ListCard, Screen, Section, Stack } from '../components/kit';
import { useSyncStore } from '../context/syncStore';
import { useNow, useRecords, useSyncState } from '../hooks/data';
import { discardPhoto, retryPhoto, useUploads } from '../services/photos/uploads';
import { formatAgo, formatDateTime } from '../utils/format';

const madeAt = (entry) => ({ icon: 'time-outline', text: formatDateTime(entry.input.at ?? entry.createdAt) });

function RefusedAction({ entry, engine }) {
  const { code, message, details } = entry.error;

  async function dismiss() {
    const question = { title: 'Dismiss this?', message: `"${entry.label}" was not saved.`, confirmLabel: 'Dismiss' };
    if (await confirm({ ...question, danger: true })) await engine.dismiss(entry.key);
  }

  return (
    <ListCard
      title={entry.label}
      pills={[{ label: 'Refused', tone: 'red' }]}
      rows={[
        { icon: 'alert-circle-outline', text: message, tone: 'red' },
        code === 'spot_taken' && details && { icon: 'train-outline', text: `${details.carNumber} is on that spot` },
        madeAt(entry),
      ]}
      footer={
        <>
          <Remedy entry={entry} engine={engine} />
          <Button title="Dismiss" variant="dangerOutline" small onPress={dismiss} />
        </>
      }
    />
  );
}

function WaitingPhoto({ photo }) {
  async function discard() {
    const question = { title: 'Discard this photo?', message: 'The server does not have it.', confirmLabel: 'Discard' };
    if (await confirm({ ...question, danger: true })) await discardPhoto(photo.id);
  }

  const buttons = (
    <>
      <Button title="Retry" variant="secondary" small onPress={() => retryPhoto(photo)} />
      <Button title="Discard" variant="dangerOutline" small onPress={discard} />
    </>
  );
  return (
    <ListCard
      title={`Photo for the ${photo.input.ownerType}`}
      pending={!photo.error}
      pills={[photo.error && { label: 'Failed', tone: 'red' }]}
      rows={[
        photo.error && { icon: 'alert-circle-outline', text: photo.error, tone: 'red' },
        { icon: 'time-outline', text: formatDateTime(photo.input.takenAt) },
      ]}
      footer={photo.error && buttons}
    />
  );
}

export default function SyncStatusScreen() {
  const engine = useSyncStore((state) => state.engine);
  const { online, syncedAt } = useSyncState();
  const now = useNow();
  const photos = useUploads((state) => state.photos);
  const { unsent, refused } = useRecords(
    () => ({ unsent: engine.unsent, refused: engine.queue.filter((entry) => entry.error) }),
    [],
  );

  return (
    <Screen
      width="form"
      footer={<Button title="Sync now" icon="sync" onPress={() => engine.sync({ catchUp: true })} />}
    >
      <Banner
        tone={online ? 'green' : 'amber'}
        icon={online ? 'cloud-done-outline' : 'cloud-offline-outline'}
        title={online ? 'Connected' : 'No connection'}
        message={syncedAt ? `Last heard from the server ${formatAgo(syncedAt, now)}` : undefined}
      />
      {refused.length > 0 && (
        <Section title="Refused by the server">
          <Stack>
            {refused.map((entry) => (
              <RefusedAction key={entry.key} entry={entry} engine={engine} />
            ))}
          </Stack>
        </Section>
      )}
      {unsent.length > 0 && (
        <Section title="Waiting to be sent, in this order">
          <Stack>
            {unsent.map((entry) => (
              <ListCard key={entry.key} title={entry.label} pending rows={[madeAt(entry)]} />
            ))}
          </Stack>
        </Section>
      )}
      {photos.map((photo) => (
        <WaitingPhoto key={photo.id} photo={photo} />
      ))}
      {unsent.length + refused.length + photos.length === 0 && (
        <EmptyState
          icon="checkmark-done-outline"
          title="Everything is sent"
          message="Work done without signal waits here."
        />
      )}
    </Screen>
  );
}
