import { v4 as randomId } from 'uuid';
import { actionIdOf } from '../../../../domain/actions/define.js';
import { ACTIONS } from '../../../../domain/actions/index.js';
import { DeviceStore } from './DeviceStore.js';
import { adoptServerCars, applyQueued, carsMadeIn, queuedAction, requestFor } from './queuedActions.js';
import { Replica } from './Replica.js';

const SAVE_DELAY_MS = 300;
const REDRAW_DELAY_MS = 200;
const SHORT_QUEUE = 20;
const RETRY_MS = [1000, 2000, 5000, 10_000, 20_000];

const isRefusal = ({ status }) => status >= 400 && status < 500 && ![401, 408, 429].includes(status);
const isUnsent = (entry) => !entry.error && !entry.seq;

/**
 * One user's records and queue on one device; see "The path of a write" in docs/architecture.md.
 * `send(request)` gives `{data, headers}` or throws an error with `status`; `exclusively(run)` keeps other tabs from
 * sending meanwhile; `onEvent(kind, detail)` hears "shown", "heard", "received", "done" and "refused".
 */
export class SyncEngine {
  queue = [];
  pendingIds = new Set();
  syncedAt = null;
  #known = new Set();
  // Keys of queued actions that the served records already include, though their reply may never have come.
  #included = new Set();
  #timers = {};
  #behind = true;
  #failures = 0;
  #running = null;
  #closed = false;

  constructor({ user, storage, send, now, exclusively = (run) => run(), onEvent = () => {} }) {
    Object.assign(this, { user, send, now, exclusively, onEvent });
    this.store = new DeviceStore(storage, user.id);
    this.replica = new Replica(user.companyId);
    this.records = this.replica.records;
  }

  get unsent() {
    return this.queue.filter(isUnsent);
  }

  async open() {
    const saved = await this.store.readRecords();
    if (saved) {
      this.replica.receive({ ...saved, from: null });
      this.#included = new Set(saved.included);
      this.syncedAt = saved.syncedAt;
    }
    await this.#readQueue();
    this.#show();
  }

  close() {
    this.#closed = true;
    Object.values(this.#timers).forEach(clearTimeout);
  }

  /** Checks an action against the records, stores it, shows it and starts sending. Gives `{key, result}`. */
  async perform(action, input, key = randomId()) {
    const now = this.now();
    const order = Math.max(Date.parse(now), (this.queue.at(-1)?.order ?? 0) + 1);
    const entry = queuedAction(action, input, { key, order, now });
    entry.label = action.describe(this.records, entry.input);
    const { result, error, touched } = this.#attempt(entry);
    // A record that the device does not hold is for the server to judge.
    if (error && error.code !== 'not_found') throw error;
    entry.carsMade = carsMadeIn(this.records, touched);
    this.queue.push(entry);
    this.#known.add(entry.key);
    try {
      await this.store.saveActions([entry]);
    } catch (cause) {
      this.queue = this.queue.filter((other) => other !== entry);
      this.#show();
      throw new Error('This device could not store that. Free some space and try again', { cause });
    }
    this.#show();
    this.sync();
    return { key: entry.key, result };
  }

  /** Queues a refused action again, with its own time and key, and so with the same ids for what it makes. */
  async retry(key, changes) {
    const { name, input } = this.queue.find((entry) => entry.key === key);
    await this.perform(ACTIONS[name], { ...input, ...changes }, key);
    this.queue = this.queue.filter((entry) => !(entry.key === key && entry.error));
    this.#show();
  }

  async dismiss(key) {
    await this.store.removeActions(this.queue.filter((entry) => entry.key === key));
    this.queue = this.queue.filter((entry) => entry.key !== key);
    this.#show();
  }

  remember(table, row) {
    if (this.replica.remember(table, row)) this.#show();
  }

  /** Takes a message of the live connection. */
  hear(changes) {
    if (!this.#receive(changes)) this.sync({ catchUp: true });
  }

  /** Sends what waits and catches up, one request at a time. Resolves when nothing more can be done for now. */
  sync({ catchUp = false } = {}) {
    this.#behind ||= catchUp;
    clearTimeout(this.#timers.retry);
    this.#running ??= this.exclusively(() => this.#drain()).then(
      () => {
        this.#running = null;
        this.#failures = 0;
        return this.#hasWork() ? this.sync() : undefined;
      },
      () => {
        this.#running = null;
        const delay = RETRY_MS[Math.min(this.#failures++, RETRY_MS.length - 1)];
        if (!this.#closed) this.#timers.retry = setTimeout(() => this.sync(), delay);
      },
    );
    return this.#running;
  }

  #hasWork() {
    return !this.#closed && (this.#behind || this.queue.some((entry) => !entry.error && !this.#isSettled(entry)));
  }

  #isSettled(entry) {
    return Boolean(entry.seq) && (entry.seq <= this.replica.seq || this.#included.has(entry.key));
  }

  async #drain() {
    if (await this.#readQueue()) this.#show();
    while (this.#hasWork()) {
      const next = this.queue.find(isUnsent);
      if (next && !this.#behind) await this.#sendOne(next);
      else await this.#catchUp(next);
    }
  }

  /** Takes up what other tabs have queued, and lets go of what they have finished or dismissed. */
  async #readQueue() {
    const held = this.queue.filter((entry) => !entry.seq);
    const stored = new Set(await this.store.queueKeys());
    const gone = held.filter((entry) => !stored.has(entry.key));
    this.queue = this.queue.filter((entry) => !gone.includes(entry));
    for (const { key } of gone) this.#known.delete(key);
    this.#behind ||= gone.length > 0;

    const isNew = (key) => !this.#known.has(key);
    const found = (await this.store.readActions([...stored].filter(isNew))).filter((entry) => isNew(entry.key));
    for (const entry of found) this.#known.add(entry.key);
    this.queue = [...this.queue, ...found].sort((a, b) => a.order - b.order);
    return found.length + gone.length > 0;
  }

  async #catchUp(next) {
    const { seq: since, epoch } = this.replica;
    const done = this.queue.filter((entry) => entry.seq);
    this.#behind = false;
    try {
      const params = { since, epoch, pendingActionId: next && actionIdOf(this.user.id, next.key) };
      const { data } = await this.send({ method: 'GET', url: '/sync', params });
      // After a restore the counter may be lower than an earlier reply's.
      for (const entry of done) this.#included.add(entry.key);
      this.#receive(data);
      this.#show();
    } catch (error) {
      this.#behind = true;
      throw error;
    }
  }

  async #sendOne(entry) {
    try {
      const { data, headers } = await this.send(requestFor(entry));
      const later = this.unsent.filter((other) => other !== entry);
      const seq = Number(headers['x-change']);
      if (!seq) throw new Error('That reply is not from the server');
      await this.store.saveActions([{ ...entry, seq }, ...adoptServerCars(entry, data, later)]);
      entry.seq = seq;
      this.onEvent('done', { entry, reply: data });
    } catch (error) {
      if (!isRefusal(error)) throw error;
      const { code, message, fields, details } = error;
      // A resend can be refused, after a change of role, although the first sending was done.
      if (this.#included.has(entry.key)) entry.seq = this.replica.seq;
      else entry.error = { code, message, fields, details };
      await this.store.saveActions([entry]);
      this.#behind = true;
      if (entry.error) this.onEvent('refused', { entry, error });
    }
    this.#showSoon();
    this.#saveSoon();
  }

  #receive(changes) {
    const { seq, epoch } = this.replica;
    if (!this.replica.receive(changes)) return false;
    this.syncedAt = this.now();
    const [next] = this.unsent;
    if (next && changes.actionIds?.includes(actionIdOf(this.user.id, next.key))) this.#included.add(next.key);
    if (seq !== this.replica.seq || epoch !== this.replica.epoch) {
      this.#showSoon();
      this.onEvent('received');
    }
    this.#saveSoon();
    this.onEvent('heard');
    return true;
  }

  #attempt(entry) {
    return this.replica.attempt((records) => applyQueued(records, entry, this.user.id, this.now()));
  }

  #show() {
    clearTimeout(this.#timers.show);
    this.#timers.show = null;
    this.replica.reset();
    this.pendingIds = new Set();
    for (const entry of this.queue) {
      if (entry.error || this.#included.has(entry.key) || this.#isSettled(entry) || !ACTIONS[entry.name]) continue;
      const { touched } = this.#attempt(entry);
      if (!entry.seq) for (const { id } of touched) this.pendingIds.add(id);
    }
    this.onEvent('shown');
  }

  /** Applying a long queue again after every reply would freeze the screen. */
  #showSoon() {
    if (this.unsent.length <= SHORT_QUEUE) this.#show();
    else this.#timers.show ??= setTimeout(() => this.#show(), REDRAW_DELAY_MS);
  }

  #saveSoon() {
    if (this.#closed) return;
    // A failed save costs only a longer catch-up: the queue keeps its actions until one succeeds.
    this.#timers.save ??= setTimeout(() => this.save().catch(() => {}), SAVE_DELAY_MS);
  }

  /** Stores the served records, and only then lets go of the actions that they include. */
  async save() {
    clearTimeout(this.#timers.save);
    this.#timers.save = null;
    const { seq, epoch, served } = this.replica;
    const settled = this.queue.filter((entry) => this.#isSettled(entry));
    const inPlay = ([table, held]) => [table, [...held.values()].filter((row) => row.inPlay)];
    const rows = Object.fromEntries([...served].map(inPlay));
    await this.store.saveRecords({ seq, epoch, rows, included: [...this.#included], syncedAt: this.syncedAt });
    await this.store.removeActions(settled);
    this.queue = this.queue.filter((entry) => !settled.includes(entry));
    for (const { key } of settled) this.#included.delete(key);
  }
}
