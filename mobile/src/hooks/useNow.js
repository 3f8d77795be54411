import { useEffect, useState } from 'react';
import { serverNow } from '../context/syncStore';

const TICK_MS = 30_000;

export function useNow() {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
