import { useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { MAX_PHOTOS_A_PICK } from '@domain/crew/photos.js';
import { colors } from '../../constants/theme';
import { useCan, useServerList } from '../../hooks/data';
import { localUri } from '../../services/photos/files';
import { fetchImage } from '../../services/photos/images';
import { isCameraDenied, pickPhotos, takePhoto } from '../../services/photos/picker';
import { queuePhotos, retryPhoto, useUploads } from '../../services/photos/uploads';
import { formatDateTime } from '../../utils/format';
import { Button, Card, Pill, Row, Sheet, Stack, Text, toast, Touchable } from '../kit';

function Photo({ id, local, large, label }) {
  const [uri, setUri] = useState(null);
  useEffect(() => {
    // Without signal the grey square stands in for it.
    (local ? localUri(id) : fetchImage(id, { thumbnail: !large })).then(setUri, () => setUri(null));
  }, [id, local, large]);
  const look = large ? { style: styles.large, resizeMode: 'contain' } : { style: styles.small };
  return <Image source={uri ? { uri } : undefined} accessibilityLabel={label} {...look} />;
}

function UploadState({ photo }) {
  const progress = useUploads((state) => state.progress[photo.id]);
  if (!photo.error) return <Pill tone="amber" label={progress < 1 ? `${Math.round(progress * 100)}%` : 'Queued'} />;
  return (
    <>
      <Pill tone="red" label="Failed" />
      <Button title="Retry" variant="secondary" small onPress={() => retryPhoto(photo)} />
    </>
  );
}

function AddPhotos({ ownerType, ownerId }) {
  const [cameraDenied, setCameraDenied] = useState(false);
  useEffect(() => {
    isCameraDenied().then(setCameraDenied, () => {});
  }, []);

  async function add(picked) {
    if (!picked) return setCameraDenied(true);
    await queuePhotos(ownerType, ownerId, picked.uris);
    if (picked.leftOut) toast.warning(`Added the first ${MAX_PHOTOS_A_PICK}. Choose the other ${picked.leftOut} again`);
  }

  // The picker may never answer when it is closed, so the buttons do not wait for it.
  const from = (source) => () => void source().then(add).catch(toast.error);
  return (
    <Row wrap>
      {!cameraDenied && <Button title="Camera" icon="camera" variant="secondary" onPress={from(takePhoto)} />}
      <Button title="Choose photos" icon="images" variant="secondary" onPress={from(pickPhotos)} />
    </Row>
  );
}

export function PhotoStrip({ ownerType, ownerId, locked }) {
  const { items, loading, error } = useServerList('/photos', { params: { ownerId, limit: 500 } });
  const waiting = useUploads((state) => state.photos).filter(
    (photo) => photo.input.ownerId === ownerId && !items.some(({ id }) => id === photo.id),
  );
  const mayAdd = useCan('photos.add') && !locked;
  const [viewed, setViewed] = useState(null);
  const photos = [...items, ...waiting.map((photo) => ({ ...photo, takenAt: photo.input.takenAt, local: true }))];

  return (
    <Card title="Photos">
      <Stack>
        {error ? <Text variant="secondary">Uploaded photos show when the server can be reached.</Text> : null}
        {!photos.length && !error ? <Text variant="secondary">{loading ? 'Loading…' : 'No photos yet.'}</Text> : null}
        <Row wrap style={styles.photos}>
          {photos.map((photo, index) => (
            <Stack key={photo.id} gap="xs">
              <Touchable accessibilityLabel={`View photo ${index + 1}`} onPress={() => setViewed(photo)}>
                <Photo id={photo.id} local={photo.local} label={`Photo ${index + 1}`} />
              </Touchable>
              {photo.local ? <UploadState photo={photo} /> : null}
            </Stack>
          ))}
        </Row>
        {mayAdd ? <AddPhotos ownerType={ownerType} ownerId={ownerId} /> : null}
      </Stack>
      {viewed ? (
        <Sheet visible tall width={1000} title={formatDateTime(viewed.takenAt)} onClose={() => setViewed(null)}>
          <Photo id={viewed.id} local={viewed.local} label="The photo" large />
        </Sheet>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  photos: { alignItems: 'flex-start' },
  small: { width: 100, height: 100, borderRadius: 12, backgroundColor: colors.page },
  large: { width: '100%', height: 560 },
});
