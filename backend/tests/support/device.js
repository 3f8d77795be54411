import { SyncEngine } from '../../../mobile/src/services/sync/SyncEngine.js';

/** Storage as Android has it: it refuses to read a value over 2 MB. */
export function deviceStorage(values = new Map()) {
  function read(key) {
    if (values.get(key)?.length > 2_000_000) throw new Error('Row too big');
    return values.get(key);
  }
  return {
    values,
    recordsLimit: 3_500_000,
    keys: async () => [...values.keys()],
    read: async (keys) => keys.map(read),
    write: async (pairs) => pairs.forEach(([key, value]) => values.set(key, value)),
    remove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

/**
 * The app's real sync engine for `person`, on a network that the test steers. `device.fault(request)` may give
 * "lose request", "lose reply" or a status to answer with.
 */
export async function openDevice(person, storage = deviceStorage(), { online = true } = {}) {
  const device = { storage, online, fault: () => null };

  async function send({ method, url, params = {}, data, headers }) {
    const fault = device.online ? device.fault({ method, url }) : 'lose request';
    if (fault === 'lose request') throw new Error('No connection');
    if (typeof fault === 'number') throw Object.assign(new Error('Fault'), { status: fault });
    const query = new URLSearchParams(Object.entries(params).filter(([, value]) => value != null));
    const reply = await person.request(method, `${url}?${query}`, data, headers);
    if (fault === 'lose reply') throw new Error('No connection');
    if (reply.status >= 400) throw Object.assign(new Error(), reply.body.error, { status: reply.status });
    return { data: reply.body, headers: Object.fromEntries(reply.headers) };
  }

  /** As when the phone dies: the old engine stores nothing more. */
  device.restart = async () => {
    device.engine?.close();
    device.storage = deviceStorage(new Map(device.storage.values));
    const now = () => new Date().toISOString();
    device.engine = new SyncEngine({ user: person.user, storage: device.storage, send, now });
    await device.engine.open();
  };
  await device.restart();
  await device.engine.sync();
  await device.engine.save();
  return device;
}
