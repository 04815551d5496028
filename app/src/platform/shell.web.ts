import { PALETTES, type Scheme } from '@/theme';
import { registerServiceWorker } from './serviceWorker';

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
