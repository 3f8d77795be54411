import { create } from 'zustand';

const CHECK_EVERY_MS = 30 * 60_000;

const useUpdateStore = create(() => ({ install: null }));

/** A function that switches to the new version, once one has been downloaded; until then null. */
export const useAppUpdate = () => useUpdateStore((state) => state.install);

// The queue is in IndexedDB, which a new worker and a reload leave alone.
function switchTo(worker) {
  if (worker.state !== 'installed') return window.location.reload();
  navigator.serviceWorker.addEventListener('controllerchange', () => window.location.reload());
  worker.postMessage({ type: 'SKIP_WAITING' });
}

async function register() {
  const registration = await navigator.serviceWorker.register('/app/sw.js');
  function offerWaiting() {
    const { waiting } = registration;
    if (waiting && navigator.serviceWorker.controller) useUpdateStore.setState({ install: () => switchTo(waiting) });
  }
  const watchInstalling = () => registration.installing?.addEventListener('statechange', offerWaiting);
  offerWaiting();
  watchInstalling();
  registration.addEventListener('updatefound', watchInstalling);
  // Offline the check fails, and the next one tries again.
  setInterval(() => registration.update().catch(() => {}), CHECK_EVERY_MS);
}

/** Browsers allow a service worker only on HTTPS and localhost; elsewhere the app still runs online. */
export function keepAppOffline() {
  if (__DEV__ || !navigator.serviceWorker) return;
  register().catch((error) => console.warn('The app will not start offline:', error.message));
}
