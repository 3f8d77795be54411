import { v4 as randomId } from 'uuid';
import { create } from 'zustand';
import { serverNow, useSyncStore } from '../../context/syncStore';
import { send } from '../http';
import { queryClient } from '../queries';
import { storage } from '../storage';
import { adoptServerCars } from '../sync/queuedActions';
import { dropFile, formPart, keepFile } from './files';

const RETRIES = 3;
const RETRY_MS = 2000;
const UPLOAD_TIMEOUT_MS = 120_000;

/** The signed-in user's photos that the server lacks: `{id, input: {ownerType, ownerId, takenAt}, failures, error}`. */
export const useUploads = create(() => ({ userId: null, photos: [], progress: {} }));

let uploading = false;

const prefixOf = (userId) => `photos/${userId}/`;
const others = (id) => useUploads.getState().photos.filter((photo) => photo.id !== id);
const oldestFirst = (a, b) => a.input.takenAt.localeCompare(b.input.takenAt) || a.id.localeCompare(b.id);

async function save(userId, photo) {
  await storage.write([[prefixOf(userId) + photo.id, JSON.stringify(photo)]]);
  if (useUploads.getState().userId === userId)
    useUploads.setState({ photos: [...others(photo.id), photo].sort(oldestFirst) });
}

export async function discardPhoto(id, userId = useUploads.getState().userId) {
  await storage.remove([prefixOf(userId) + id]);
  useUploads.setState({ photos: others(id) });
  await dropFile(id);
}

async function upload(userId, { id, input }) {
  const data = new FormData();
  for (const [name, value] of Object.entries({ id, ...input })) data.append(name, value);
  data.append('file', await formPart(id));
  const onUploadProgress = ({ progress }) => useUploads.setState({ progress: { [id]: progress } });
  const headers = { 'Idempotency-Key': id };
  await send({ method: 'POST', url: '/photos', data, headers, onUploadProgress, timeout: UPLOAD_TIMEOUT_MS }, userId);
  await queryClient.invalidateQueries({ queryKey: ['/photos'] });
  await discardPhoto(id, userId);
}

/** Photos wait for the queued actions, which may be making the record that they belong to. */
export async function uploadPhotos() {
  const { userId, photos } = useUploads.getState();
  const photo = photos.find(({ error }) => !error);
  if (uploading || !photo || useSyncStore.getState().engine.unsent.length) return;
  uploading = true;
  let pause = 0;
  try {
    await upload(userId, photo);
  } catch (error) {
    // Having no signal, or no sign-in, uses up no retry.
    if (error.offline || error.status === 401) return;
    const failures = photo.failures + 1;
    await save(userId, { ...photo, failures, error: failures > RETRIES ? error.message : null });
    pause = RETRY_MS;
  } finally {
    uploading = false;
  }
  setTimeout(uploadPhotos, pause);
}

export async function queuePhotos(ownerType, ownerId, uris) {
  const { userId } = useUploads.getState();
  for (const uri of uris) {
    const id = randomId();
    await keepFile(id, uri);
    await save(userId, { id, input: { ownerType, ownerId, takenAt: serverNow() }, failures: 0, error: null });
  }
  uploadPhotos();
}

export async function retryPhoto(photo) {
  await save(useUploads.getState().userId, { ...photo, failures: 0, error: null });
  uploadPhotos();
}

export function followServerCars(entry, reply) {
  const { userId, photos } = useUploads.getState();
  return Promise.all(adoptServerCars(entry, reply, photos).map((photo) => save(userId, photo)));
}

/** Takes up one user's waiting photos, or nobody's with null. */
export async function openUploads(userId) {
  useUploads.setState({ userId, photos: [] });
  const keys = (await storage.keys()).filter((key) => key.startsWith(prefixOf(userId)));
  const photos = (await storage.read(keys)).map((text) => JSON.parse(text));
  if (useUploads.getState().userId === userId) useUploads.setState({ photos: photos.sort(oldestFirst) });
}
