// The web app's service worker. It holds the app's own files and never an answer of the API.
import { clientsClaim } from 'workbox-core';
import { matchPrecache, type PrecacheEntry, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by the build. */
declare const APP_FILES: PrecacheEntry[];

const SLOW_NETWORK_MS = 3000;

/** Asks the server first, so that a reload always brings the newest version it can reach. */
async function loadPage(request: Request): Promise<Response> {
  const fresh = fetch(request);
  const slow = new Promise<undefined>((resolve) => setTimeout(resolve, SLOW_NETWORK_MS));
  const response = await Promise.race([fresh, slow]).catch(() => undefined);
  // A proxy answers 5xx while the server behind it is down.
  if (response && response.status < 500) return response;
  return (await matchPrecache('/index.html')) ?? fresh;
}

registerRoute(new NavigationRoute(({ request }) => loadPage(request)));
precacheAndRoute(APP_FILES);

void self.skipWaiting();
clientsClaim();
