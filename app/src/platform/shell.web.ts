import { PALETTES, type Scheme } from '@/theme';

/** Time for the first screen to ask for its fonts before the worker fetches everything else. */
const HEAD_START_MS = 1500;

/** Lets the web app reload offline. Browsers allow it only on HTTPS and localhost. */
function registerServiceWorker(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  setTimeout(() => {
    document.fonts.ready
      .then(() => navigator.serviceWorker.register('/service-worker.js'))
      // The app works without it, and the next load tries again.
      .catch(() => undefined);
  }, HEAD_START_MS);
}

export function revealApp(): void {
  registerServiceWorker();
}

export function dressShell(scheme: Scheme, language: string): void {
  const page = document.documentElement;
  page.lang = language;
  page.style.colorScheme = scheme;
  page.style.setProperty('--canvas', PALETTES[scheme].canvas);
  page.style.setProperty('--focus-ring', PALETTES[scheme].action);
  document
    .querySelectorAll('meta[name=theme-color]')
    .forEach((meta) => meta.setAttribute('content', PALETTES[scheme].bar));
}

export function showSignedOut(title: string, keepAddress: boolean): void {
  document.title = title;
  if (!keepAddress) history.replaceState(null, '', '/');
}

export function restartApp(): void {
  location.reload();
}

export const CAN_CHOOSE_SERVER = false;
