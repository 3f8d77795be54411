import { useEffect, useState } from 'react';
import { storage } from '../services/storage';
import { useUser } from './useRecords';

/**
 * A track check in progress, `{trackId, fromHigh, found}`, kept on the device so that it outlives a restart.
 * It is undefined while it loads and null when there is none.
 */
export function useTrackWalk() {
  const key = `walk/${useUser().id}`;
  const [walk, setWalk] = useState();
  useEffect(() => {
    storage.read([key]).then(([text]) => setWalk(JSON.parse(text ?? 'null')));
  }, [key]);

  function saveWalk(next) {
    setWalk(next);
    return storage.write([[key, JSON.stringify(next)]]);
  }
  return [walk, saveWalk];
}
