const EVENTS = ['online', 'offline'];

export function watchNetwork(onChange) {
  const listener = () => onChange(navigator.onLine);
  for (const name of EVENTS) window.addEventListener(name, listener);
  return () => EVENTS.forEach((name) => window.removeEventListener(name, listener));
}
