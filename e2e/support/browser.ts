import type { BrowserContext, BrowserContextOptions } from '@playwright/test';
import { SESSION_KEY } from '../../app/src/sync/storage/keys';
import { encodeRecord } from '../../app/src/sync/storage/records';

export const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
};

/** What a browser holds once this person has signed in. It is set once, so signing out works. */
export function signedInState(serverUrl: string, { token, user }: { token: string; user: object }) {
  const session = { name: SESSION_KEY, value: encodeRecord({ serverUrl, token, user }) };
  return { cookies: [], origins: [{ origin: serverUrl, localStorage: [session] }] };
}

/** Adds to `faults` each uncaught error, CSP violation and request to another origin. */
export async function watchForFaults(context: BrowserContext, serverUrl: string, faults: string[]) {
  const checkHost = (address: string) => {
    const { protocol, host } = new URL(address);
    if (/^(http|ws)s?:$/.test(protocol) && host !== new URL(serverUrl).host) {
      faults.push(`Request to another origin: ${address}`);
    }
  };
  context.on('request', (request) => checkHost(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => checkHost(socket.url())));
  context.on('weberror', (event) => faults.push(event.error().stack || event.error().message));
  await context.addInitScript(() => {
    addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI }) =>
      reportError(new Error(`CSP violation: ${violatedDirective} ${blockedURI}`)),
    );
  });
}
