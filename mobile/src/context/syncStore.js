import { create } from 'zustand';

/** `revision` goes up whenever the records on screen may have changed. `clockOffset` is the server's time less ours. */
export const useSyncStore = create(() => ({
  engine: null,
  revision: 0,
  online: true,
  pending: 0,
  refused: 0,
  syncedAt: null,
  clockOffset: 0,
}));

export const serverNow = () => new Date(Date.now() + useSyncStore.getState().clockOffset).toISOString();
