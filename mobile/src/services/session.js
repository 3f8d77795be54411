import { v4 as randomId } from 'uuid';
import { useSession } from '../context/sessionStore';
import { useSyncStore } from '../context/syncStore';
import { useYardChoice } from '../context/yardStore';
import { forgetTokens, readTokens, saveTokens } from './credentials';
import { http, postOpen, refreshTokens, signInState } from './http';
import { forgetQueries } from './queries';
import { storage } from './storage';
import { closeWorkspace, openWorkspace } from './workspace';

// What the app needs to start without signal: {user, yardId, clockOffset}, or {signedOut} until the server has heard.
const KEY = 'session';

let member = null;
let entering = Promise.resolve();

const store = (value) => storage.write([[KEY, JSON.stringify(value)]]);

function storeSession() {
  const { yardId } = useYardChoice.getState();
  return member && store({ user: member, yardId, clockOffset: useSyncStore.getState().clockOffset });
}

async function enter(user) {
  signInState.userId = user.id;
  member = user.companyId ? user : null;
  if (!member) {
    closeWorkspace();
    useSession.setState({ status: 'noCompany', user });
    return storage.remove([KEY]);
  }
  if (useSession.getState().status === 'ready') useSession.setState({ status: 'loading' });
  await storeSession();
  return openWorkspace(user);
}

function leave() {
  closeWorkspace();
  member = null;
  Object.assign(signInState, { accessToken: null, userId: null });
  useSession.setState({ status: 'signedOut', user: null });
}

signInState.onRefreshed = ({ accessToken, user }) => {
  if (useSession.getState().status === 'signedOut') return;
  signInState.accessToken = accessToken;
  if (user.id !== signInState.userId || user.companyId !== (member?.companyId ?? null)) entering = enter(user);
};

// The queue stays on the device, and goes on when the same user signs in again.
signInState.onEnded = () => {
  leave();
  storage.remove([KEY]);
};

useYardChoice.subscribe(storeSession);
useSyncStore.subscribe((state, before) => state.clockOffset !== before.clockOffset && storeSession());

/** Takes the reply of any way to sign in. */
export async function beginSession(session) {
  await saveTokens(session);
  signInState.accessToken = session.accessToken;
  await enter(session.user);
}

export const signIn = async (input) => beginSession(await postOpen('/auth/sign-in', input));
export const signUp = async (input) => beginSession(await postOpen('/auth/sign-up', input));
export const signInWithCompanyLogin = async (answer) => beginSession(await postOpen('/auth/sso', answer));
export const acceptInvite = async (input) => beginSession(await postOpen('/auth/accept-invite', input));

export async function createCompany(data) {
  const headers = { 'Idempotency-Key': randomId() };
  await enter((await http.request({ method: 'POST', url: '/companies', data, headers })).user);
}

async function endOnServer() {
  const { refreshToken } = (await readTokens()) ?? {};
  await forgetTokens();
  await postOpen('/auth/sign-out', { refreshToken });
  if (!signInState.userId) await storage.remove([KEY]);
}

/** Unsent work stays on the device for this user; the company's records do not. */
export async function signOut() {
  const { engine } = useSyncStore.getState();
  await store({ signedOut: true });
  await engine?.save();
  leave();
  await Promise.all([engine?.store.removeRecords(), forgetQueries()]);
  // Without signal the mark stays, and the next start tries again.
  await endOnServer().catch(() => {});
}

export async function restore() {
  const [text] = await storage.read([KEY]);
  const { user, yardId, clockOffset, signedOut } = JSON.parse(text ?? '{}');
  if (signedOut) {
    leave();
    return endOnServer().catch(() => {});
  }
  const tokens = await readTokens();
  if (!tokens) return leave();
  if (!user) return refreshTokens().then(() => entering, leave);
  signInState.accessToken = tokens.accessToken ?? null;
  useYardChoice.setState({ yardId });
  useSyncStore.setState({ clockOffset });
  return enter(user);
}
