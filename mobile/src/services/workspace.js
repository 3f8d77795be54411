import { AppState } from 'react-native';
import { toast } from '../components/kit';
import { SERVER_URL } from '../constants/server';
import { useSession } from '../context/sessionStore';
import { serverNow, useSyncStore } from '../context/syncStore';
import { setCompanyFormat } from '../utils/format';
import { currentPlace } from './deviceLocation';
import { send, setOnline, signInState } from './http';
import { watchNetwork } from './network';
import { followServerCars, openUploads, uploadPhotos } from './photos/uploads';
import { queryClient } from './queries';
import { exclusively, storage } from './storage';
import { connectLive } from './sync/liveConnection';
import { SyncEngine } from './sync/SyncEngine';

// Joins a signed-in user's sync engine to the stores, the network and the screens.

const REFETCH_DELAY_MS = 250;

const awaited = new Map();
let stopWatching = null;
let refetchTimer = null;

function refetchSoon() {
  refetchTimer ??= setTimeout(() => {
    refetchTimer = null;
    queryClient.invalidateQueries();
  }, REFETCH_DELAY_MS);
}

function show(engine) {
  const user = engine.records.get('users', engine.user.id);
  if (!user) return;
  setCompanyFormat(engine.records.company);
  useSyncStore.setState(({ revision }) => ({
    revision: revision + 1,
    pending: engine.unsent.length,
    refused: engine.queue.filter((entry) => entry.error).length,
    syncedAt: engine.syncedAt,
  }));
  const session = useSession.getState();
  if (session.status !== 'ready' || session.user !== user) useSession.setState({ status: 'ready', user });
}

function onEvent(engine, kind, { entry, reply, error } = {}) {
  if (useSyncStore.getState().engine !== engine) return;
  if (kind === 'shown') show(engine);
  if (kind === 'heard') useSyncStore.setState({ syncedAt: engine.syncedAt, online: true });
  if (kind === 'received' || kind === 'done') refetchSoon();
  if (kind === 'done') followServerCars(entry, reply);
  if (kind !== 'shown') uploadPhotos();
  if (entry && awaited.has(entry.key)) awaited.set(entry.key, { reply, error });
  else if (kind === 'refused') toast.error(error, { detail: entry.label });
}

export function closeWorkspace() {
  stopWatching?.();
  stopWatching = null;
  openUploads(null);
  useSyncStore.getState().engine?.close();
  queryClient.clear();
}

/** Resolves once the device's own records are shown or, when it has none, after a first try to fetch them. */
export async function openWorkspace(user) {
  closeWorkspace();
  const engine = new SyncEngine({
    user,
    storage,
    exclusively,
    now: serverNow,
    send: (request) => send(request, user.id),
    onEvent: (...event) => onEvent(engine, ...event),
  });
  useSyncStore.setState({ engine });
  const opened = Promise.all([engine.open(), openUploads(user.id)]);
  const catchUp = () => engine.sync({ catchUp: true });
  const live = connectLive({
    serverUrl: SERVER_URL,
    token: () => signInState.accessToken,
    onMessage: (changes) => opened.then(() => engine.hear(changes)),
    // Catching up also refreshes an expired token, and finds out whether the server is gone.
    onDown: () => opened.then(catchUp),
  });
  const wake = () => catchUp().then(live.wake).then(refetchSoon);
  const stopNetwork = watchNetwork((connected) => (connected ? opened.then(wake) : setOnline(false)));
  const appState = AppState.addEventListener('change', (state) => state === 'active' && opened.then(wake));
  stopWatching = () => [live.close, stopNetwork, () => appState.remove()].forEach((stop) => stop());

  await opened;
  const synced = wake();
  if (!engine.records.company) await synced;
}

/** Only actions that happen at a time also happen at a place. */
const located = (action, input) => (action.shape.shape?.at ? { ...currentPlace(), ...input } : input);

export async function perform(action, input) {
  return (await useSyncStore.getState().engine.perform(action, located(action, input))).result;
}

/** The server's reply, or null when the action stays queued. A refusal is thrown to the caller, who shows it. */
export async function performAndWait(action, input) {
  const { engine } = useSyncStore.getState();
  const { key } = await engine.perform(action, located(action, input));
  awaited.set(key, {});
  await engine.sync();
  const { reply = null, error } = awaited.get(key);
  awaited.delete(key);
  if (!error) return reply;
  await engine.dismiss(key);
  throw error;
}
