import { i18n } from '@/locales';
import { PUSH_PLATFORM, askToNotify, readPushToken } from '@/platform/notifications';
import { setPreferences, usePreferences } from './preferences';
import { api, useSession } from './session';

export type NotificationRefusal = 'denied' | 'unsupported' | 'unconfigured';

const areOn = (): boolean =>
  usePreferences.getState().notifiedUserId === useSession.getState().user?.id;

async function register(isRenewal: boolean): Promise<NotificationRefusal | null> {
  if (PUSH_PLATFORM && !(await api.pushPlatforms()).includes(PUSH_PLATFORM)) return 'unconfigured';
  const permission = await askToNotify(i18n.t('room.messages'), !isRenewal);
  if (permission !== 'granted') return permission;
  if (!PUSH_PLATFORM) return null;
  const token = await readPushToken();
  // The token can take long enough for the switch, or the user, to have changed.
  if (isRenewal && !areOn()) return null;
  // On a renewal the server still has the last token, and goes on pushing to it.
  if (token === null) return isRenewal ? null : 'unsupported';
  await api.savePushToken(PUSH_PLATFORM, token);
  return null;
}

/** Renews them if they are on already. Resolves with the reason if they have to be off. */
export async function turnNotificationsOn(userId: string): Promise<NotificationRefusal | null> {
  const isRenewal = areOn();
  const refusal = await register(isRenewal);
  if (refusal && isRenewal) await turnNotificationsOff();
  if (!refusal && !isRenewal) setPreferences({ notifiedUserId: userId });
  return refusal;
}

export async function turnNotificationsOff(): Promise<void> {
  if (PUSH_PLATFORM) await api.dropPushToken();
  setPreferences({ notifiedUserId: null });
}
