import { useEffect, useId } from 'react';
import { create } from 'zustand';
import { DialogHost } from './DialogHost';
import { ToastHost } from './ToastHost';

const useLayers = create(() => ({ ids: [] }));

/**
 * Toasts and dialogs. The app's root and every open sheet hold one, and only the newest draws:
 * nothing shows above a native modal, and iOS opens a second modal only from inside the first.
 */
export function Overlays({ root = false }) {
  const id = useId();
  useEffect(() => {
    useLayers.setState(({ ids }) => ({ ids: root ? [id, ...ids] : [...ids, id] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id, root]);
  const onTop = useLayers(({ ids }) => ids.at(-1) === id);
  if (!onTop) return null;
  return (
    <>
      <ToastHost />
      <DialogHost />
    </>
  );
}
