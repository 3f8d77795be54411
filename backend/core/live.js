import { inSnapshot } from './database/index.js';
import { changesBetween } from './ledger/changes.js';

const HEARTBEAT_MS = 15_000;
const MAX_ROWS_A_MESSAGE = 500;
const MAX_UNSENT_BYTES = 4_000_000;
export const SIGNED_OUT = 4401;

const rowCount = ({ rows }) => Object.values(rows).reduce((count, list) => count + list.length, 0);

/**
 * Tells each company's connected devices what changed. A message with `rows` leads from `from` to `seq`; one without
 * only says where the company stands, and a device that is behind catches up through GET /sync.
 */
export function createLive({ database, ledger, liveSessions, log }) {
  const rooms = new Map();
  const report = (error) => log.warn({ err: error }, 'live update failed');

  function broadcast(room, changes) {
    const { seq, epoch } = changes;
    const whole = changes.rows && rowCount(changes) <= MAX_ROWS_A_MESSAGE;
    const message = Buffer.from(JSON.stringify(whole ? changes : { seq, epoch }));
    const shutOut = new Set(changes.rows?.users?.filter((user) => !user.active).map((user) => user.id));
    room.seq = Math.max(room.seq, seq);
    for (const [socket, caller] of room.members) {
      if (shutOut.has(caller.userId)) socket.close(SIGNED_OUT);
      else if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
      else socket.send(message, { binary: false });
    }
  }

  /** Passes on what other processes wrote; with nothing new, it shows the devices that their data is current. */
  async function refresh(companyId, room) {
    room.stale = true;
    if (room.refreshing) return;
    room.refreshing = true;
    while (room.stale) {
      room.stale = false;
      await inSnapshot(database.db, async (db) => {
        const [from, counter] = [room.seq, await ledger.counter(companyId, db)];
        const changes = counter.seq > from && (await changesBetween(db, ledger.rows, companyId, from, counter.seq));
        broadcast(room, { from, ...counter, ...changes });
      }).catch(report);
    }
    room.refreshing = false;
  }

  async function heartbeat() {
    const members = [...rooms.values()].flatMap((room) => [...room.members]);
    const live = await liveSessions(members.map(([, caller]) => caller.sessionId));
    for (const [socket, caller] of members) {
      if (!live.has(caller.sessionId)) socket.close(SIGNED_OUT);
      else if (caller.silent) socket.terminate();
      else socket.ping();
      caller.silent = true;
    }
    for (const [companyId, room] of rooms) await refresh(companyId, room);
  }

  const timer = setInterval(() => heartbeat().catch(report), HEARTBEAT_MS).unref();
  ledger.on('change', (companyId, changes) => rooms.has(companyId) && broadcast(rooms.get(companyId), changes));

  return {
    start: () =>
      database.listen((changedId) => {
        for (const id of changedId ? [changedId] : rooms.keys()) if (rooms.has(id)) refresh(id, rooms.get(id));
      }),

    async join(socket, { companyId, userId, sessionId }) {
      const counter = await ledger.counter(companyId);
      if (socket.readyState !== socket.OPEN) return;
      if (!rooms.has(companyId)) rooms.set(companyId, { members: new Map(), seq: counter.seq });
      const { members } = rooms.get(companyId);
      const caller = { userId, sessionId, silent: false };
      members.set(socket, caller);
      socket.on('pong', () => (caller.silent = false));
      socket.on('close', () => {
        members.delete(socket);
        if (!members.size) rooms.delete(companyId);
      });
      // Read again: a write may have come between the first reading and joining.
      socket.send(JSON.stringify(await ledger.counter(companyId)));
    },

    stop: () => clearInterval(timer),
  };
}
