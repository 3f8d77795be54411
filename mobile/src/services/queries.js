import { QueryClient } from '@tanstack/react-query';
import { http, signInState } from './http';
import { storage } from './storage';

const PREFIX = 'lists/';
const SLOTS = 41;
const MAX_LENGTH = 40_000;

// Queries run without signal too, because they then answer from the device.
export const queryClient = new QueryClient({ defaultOptions: { queries: { networkMode: 'always', retry: false } } });

/** A fixed number of slots bounds the cache, so that the queue always has room. */
const slotOf = (name) => PREFIX + [...name].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) % SLOTS, 0);

/** The server's answer or, without signal, the last one that this user got. */
export async function fetchOrRecall(path, params) {
  const name = JSON.stringify([signInState.userId, path, params]);
  try {
    const data = await http.get(path, params);
    const text = JSON.stringify({ name, data });
    if (text.length <= MAX_LENGTH) storage.write([[slotOf(name), text]]).catch(() => {});
    return data;
  } catch (error) {
    const [text] = error.offline ? await storage.read([slotOf(name)]) : [];
    const saved = text && JSON.parse(text);
    if (saved?.name === name) return saved.data;
    throw error;
  }
}

export async function forgetQueries() {
  queryClient.clear();
  await storage.remove((await storage.keys()).filter((key) => key.startsWith(PREFIX)));
}
