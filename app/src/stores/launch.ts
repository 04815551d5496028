import { i18n } from '@/locales';
import { device } from '@/platform/device';
import { onSecretLink } from '@/platform/links';
import { showSignedOut } from '@/platform/shell';
import type { SessionState } from '@/sync/session';
import { INVITE_KEY, receiveLink, useLinks } from './links';
import { PREFERENCES_KEY, usePreferences } from './preferences';
import { restoreSession, useSession } from './session';

function followOtherTab(key: string | null): void {
  if (key === PREFERENCES_KEY) void usePreferences.persist.rehydrate();
  // An invite that is answered there is withdrawn here, but a new one doesn't interrupt.
  if (key === INVITE_KEY && useLinks.getState().invite) void useLinks.persist.rehydrate();
}

/** After a sign-out the next person starts at Rooms; after a 401, where they were. */
function followSession({ user, lapsed }: SessionState, before: SessionState): void {
  if (!user && (before.user || before.lapsed)) showSignedOut(i18n.t('app.name'), lapsed);
  if (!user && before.user && !lapsed) useLinks.setState({ invite: null });
}

/** Reads what the device remembers, and then the link that opened the app. */
export async function launch(): Promise<void> {
  await Promise.all([
    usePreferences.persist.rehydrate(),
    useLinks.persist.rehydrate(),
    restoreSession(),
  ]);
  useSession.subscribe(followSession);
  device.onOtherTabWrite(followOtherTab);
  const { invite } = useLinks.getState();
  if (invite) receiveLink(invite);
  onSecretLink(receiveLink);
}
