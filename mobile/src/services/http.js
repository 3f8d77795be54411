import axios from 'axios';
import { SERVER_URL } from '../constants/server';
import { useSyncStore } from '../context/syncStore';
import { clientHeaders, readTokens, saveTokens } from './credentials';

const TIMEOUT_MS = 20_000;
const CLOCK_SLACK_MS = 2000;

const client = axios.create({ baseURL: SERVER_URL, timeout: TIMEOUT_MS, headers: clientHeaders });

/** The sign-in that requests use. session.js fills in `userId` and the two callbacks. */
export const signInState = { accessToken: null, userId: null, onRefreshed: null, onEnded: null };
let refreshing = null;

export function setOnline(online) {
  if (useSyncStore.getState().online !== online) useSyncStore.setState({ online });
}

/** The server's time lies between sending and hearing back; the offset changes only when it falls well outside. */
function correctClock(response, sentAt) {
  const serverTime = Number(response.headers['x-server-time']);
  const ours = serverTime - useSyncStore.getState().clockOffset;
  if (ours < sentAt - CLOCK_SLACK_MS || ours > Date.now() + CLOCK_SLACK_MS) {
    useSyncStore.setState({ clockOffset: serverTime - Date.now() });
  }
}

function errorOf({ response }) {
  if (!response) return Object.assign(new Error('No connection to the server'), { code: 'offline', offline: true });
  const isBytes = response.data instanceof ArrayBuffer && /json/.test(response.headers['content-type']);
  const body = isBytes ? JSON.parse(new TextDecoder().decode(response.data)) : response.data;
  const { message = 'The server could not do that. Try again', ...rest } = body?.error ?? {};
  return Object.assign(new Error(message), rest, { status: response.status });
}

async function exchange(config) {
  const sentAt = Date.now();
  try {
    const response = await client.request(config);
    // A reply from the browser's cache carries an old time.
    if (config.method !== 'GET' || config.url === '/sync') correctClock(response, sentAt);
    setOnline(true);
    return response;
  } catch (error) {
    setOnline(Boolean(error.response) && error.response.status < 502);
    throw errorOf(error);
  }
}

/** A call that needs no access token. */
export const postOpen = async (url, data) => (await exchange({ method: 'POST', url, data })).data;

async function tradeRefreshToken() {
  // On a shared phone, someone else may have signed in by the time that a slow reply comes.
  const { userId } = signInState;
  try {
    const { refreshToken } = (await readTokens()) ?? {};
    const session = await postOpen('/auth/refresh', { refreshToken });
    if (signInState.userId !== userId) return;
    await saveTokens(session);
    signInState.onRefreshed(session);
  } catch (error) {
    if (error.status === 401 && signInState.userId === userId) signInState.onEnded();
    throw error;
  }
}

export const refreshTokens = () => (refreshing ??= tradeRefreshToken().finally(() => (refreshing = null)));

/** Gives the whole response. A 401 refreshes and replays once; a second one ends the sign-in. */
export async function send(config, userId = signInState.userId) {
  function attempt() {
    // Another tab may have signed in as someone else, who must not send this user's work.
    if (signInState.userId !== userId) throw Object.assign(new Error('Sign in again'), { status: 401 });
    return exchange({ ...config, headers: { ...config.headers, Authorization: `Bearer ${signInState.accessToken}` } });
  }
  if (config.url.startsWith('/auth/') && !signInState.userId) return exchange(config);
  if (!signInState.accessToken) await refreshTokens();
  try {
    return await attempt();
  } catch (error) {
    if (error.status !== 401 || signInState.userId !== userId) throw error;
  }
  await refreshTokens();
  try {
    return await attempt();
  } catch (error) {
    if (error.status === 401 && signInState.userId === userId) signInState.onEnded();
    throw error;
  }
}

const request = async (config) => (await send(config)).data;

export const http = {
  request,
  get: (url, params) => request({ method: 'GET', url, params }),
  post: (url, data = {}) => request({ method: 'POST', url, data }),
};
