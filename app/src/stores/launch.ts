import { onSecretLink } from '@/platform/links';
import { receiveLink, useLinks } from './links';
import { usePreferences } from './preferences';
import { restoreSession } from './session';

/** Reads what the device remembers, and then the link that opened the app. */
export async function launch(): Promise<void> {
  await Promise.all([
    usePreferences.persist.rehydrate(),
    useLinks.persist.rehydrate(),
    restoreSession(),
  ]);
  onSecretLink(receiveLink);
}
