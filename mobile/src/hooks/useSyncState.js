import { useShallow } from 'zustand/react/shallow';
import { useSyncStore } from '../context/syncStore';
import { useUploads } from '../services/photos/uploads';

export const useOnline = () => useSyncStore((state) => state.online);

/** The counts include photos. */
export function useSyncState() {
  const state = useSyncStore(
    useShallow(({ online, pending, refused, syncedAt }) => ({ online, pending, refused, syncedAt })),
  );
  const photos = useUploads((uploads) => uploads.photos);
  const failed = photos.filter((photo) => photo.error).length;
  return { ...state, pending: state.pending + photos.length - failed, refused: state.refused + failed };
}
