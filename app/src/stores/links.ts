import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { i18n } from '@/locales';
import type { SecretLink } from '@/utils/secretLink';
import { session, useSession } from './session';
import { showToast } from './toast';

interface Links {
  invite: SecretLink | null;
  signInToken: string | null;
}

export const INVITE_KEY = 'invite';

/** Opened links that wait for a press. The invite is stored, as sign-in may end in another tab. */
export const useLinks = create<Links>()(
  persist((): Links => ({ invite: null, signInToken: null }), {
    name: INVITE_KEY,
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ invite }) => ({ invite }),
    skipHydration: true,
  }),
);

export function receiveLink(link: SecretLink): void {
  const { user } = useSession.getState();
  if (link.kind === 'join') useLinks.setState({ invite: link });
  // A link from a stranger must not swap the account for theirs.
  else if (user) showToast(i18n.t('settings.signedInAs', { email: user.email }));
  else useLinks.setState({ signInToken: link.secret });
  if (link.server !== null) session.suggestServerUrl(link.server);
}

/** Leaves alone a newer invite in this one's place, and one whose offer a 401 cut short. */
export function forgetInvite(invite: SecretLink): void {
  const isCurrent = useLinks.getState().invite === invite;
  if (isCurrent && useSession.getState().user) useLinks.setState({ invite: null });
}

export function forgetSignInToken(): void {
  useLinks.setState({ signInToken: null });
}
