import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

const store = createStore('transload-yard', 'values');

export const storage = {
  recordsLimit: 50_000_000,
  keys: () => keys(store),
  read: (names) => getMany(names, store),
  write: (pairs) => setMany(pairs, store),
  remove: (names) => delMany(names, store),
};

/** One tab sends at a time. Plain HTTP has no locks; there the idempotency keys make a second sender harmless. */
export const exclusively = (run) => (navigator.locks ? navigator.locks.request('transload-yard-sender', run) : run());
