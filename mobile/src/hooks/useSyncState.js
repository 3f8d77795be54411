import { useShallow } from 'zustand/react/shallow';
import { useSyncStore } from '../context/syncStore';

export const useOnline = () => useSyncStore((state) => state.online);

export const useSyncState = () =>
  useSyncStore(useShallow(({ online, pending, refused, syncedAt }) => ({ online, pending, refused, syncedAt })));
