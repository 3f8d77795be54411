import { useEffect, useMemo } from 'react';
import { can } from '@domain/permissions.js';
import { useSession } from '../context/sessionStore';
import { useSyncStore } from '../context/syncStore';
import { chooseYard, useYardChoice } from '../context/yardStore';

/** `select(records)`, run again when the records or `deps` change; without `deps`, also when `select` is new. */
export function useRecords(select, deps = [select]) {
  const engine = useSyncStore((state) => state.engine);
  const revision = useSyncStore((state) => state.revision);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the records change in place, and `revision` says when
  return useMemo(() => select(engine.records), [engine, revision, ...deps]);
}

export const isPending = (id) => useSyncStore.getState().engine.pendingIds.has(id);
export const withPending = (row) => row && { ...row, pending: isPending(row.id) };
export const usePending = (id) => useSyncStore((state) => state.engine.pendingIds.has(id));

export const useUser = () => useSession((state) => state.user);
export const useCan = (permission) => useSession((state) => can(state.user?.role, permission));
export const useCompany = () => useSyncStore((state) => state.engine.records.company);

const byName = (a, b) => a.name.localeCompare(b.name);

export function useYards() {
  const yards = useSyncStore((state) => state.engine.records.all('yards'));
  return useMemo(() => [...yards].sort(byName), [yards]);
}

export function useYard() {
  const yards = useYards();
  const yardId = useYardChoice((state) => state.yardId);
  const yard = yards.find(({ id }) => id === yardId) ?? yards[0];
  // Keeping the default stops a new yard that sorts first from taking over the screen.
  useEffect(() => {
    if (!yardId) chooseYard(yard.id);
  }, [yard.id, yardId]);
  return yard;
}
