import type { CodeDelivery, SignInProof } from '@meeting/core';
import { defaultServerUrl } from '@/platform/defaultServerUrl';
import { device } from '@/platform/device';
import { Session } from '@/sync/session';
import { bindStore } from './bindStore';

export { roomSettingKey } from '@/sync/storage/keys';

export const session = new Session(device, defaultServerUrl());
export const useSession = bindStore(session.store);

/** For calls that keep no synced state. The rest go through `sync`. */
export const { api } = session;

export const restoreSession = (): Promise<void> => session.restore();
export const setServerUrl = (typed: string): boolean => session.setServerUrl(typed);
export const requestCode = (email: string, language: string): Promise<CodeDelivery> =>
  session.requestCode(email, language);
export const signIn = (proof: SignInProof): Promise<void> => session.signIn(proof);
export const rename = (displayName: string): Promise<void> => session.rename(displayName);
export const signOut = (): Promise<void> => session.signOut();
export const deleteAccount = (): Promise<void> => session.deleteAccount();
