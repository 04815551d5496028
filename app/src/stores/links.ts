import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { SecretLink } from '@/utils/secretLink';
import { setServerUrl, useSession } from './session';

interface Links {
  invite: SecretLink | null;
  signInToken: string | null;
}

/** Opened links that wait for a press. The invite is stored, as sign-in may end in another tab. */
export const useLinks = create<Links>()(
  persist((): Links => ({ invite: null, signInToken: null }), {
    name: 'invite',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ invite }) => ({ invite }),
    skipHydration: true,
  }),
);

export function receiveLink(link: SecretLink): void {
  const signedOut = useSession.getState().status === 'signedOut';
  if (link.kind === 'join') useLinks.setState({ invite: link });
  else if (signedOut) useLinks.setState({ signInToken: link.secret });
  if (signedOut && link.server !== null) setServerUrl(link.server);
}

/** Leaves alone a newer invite that has taken this one's place. */
export function forgetInvite(invite: SecretLink): void {
  if (useLinks.getState().invite === invite) useLinks.setState({ invite: null });
}

export function forgetSignInToken(): void {
  useLinks.setState({ signInToken: null });
}
