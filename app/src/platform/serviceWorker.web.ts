/** Time for the first screen to ask for its fonts before the worker fetches everything else. */
const HEAD_START_MS = 1500;

/** Lets the web app reload offline. Browsers allow it only on HTTPS and localhost. */
export function registerServiceWorker(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  setTimeout(() => {
    document.fonts.ready
      .then(() => navigator.serviceWorker.register('/service-worker.js'))
      // The app works without it, and the next load tries again.
      .catch(() => undefined);
  }, HEAD_START_MS);
}
