import { i18n } from '@/locales';
import { PUSH_PLATFORM, askToNotify, readPushToken } from '@/platform/notifications';
import { setPreferences } from './preferences';
import { api } from './session';

export type NotificationRefusal = 'denied' | 'unsupported' | 'unconfigured';

async function register(): Promise<NotificationRefusal | null> {
  if (PUSH_PLATFORM && !(await api.pushPlatforms()).includes(PUSH_PLATFORM)) return 'unconfigured';
  const permission = await askToNotify(i18n.t('room.messages'));
  if (permission !== 'granted') return permission;
  if (!PUSH_PLATFORM) return null;
  const token = await readPushToken();
  if (token === null) return 'unsupported';
  await api.savePushToken(PUSH_PLATFORM, token);
  return null;
}

/** Resolves with the reason if they have to stay off. */
export async function turnNotificationsOn(userId: string): Promise<NotificationRefusal | null> {
  const refusal = await register();
  setPreferences({ notifiedUserId: refusal ? null : userId });
  return refusal;
}

export async function turnNotificationsOff(): Promise<void> {
  if (PUSH_PLATFORM) await api.dropPushToken();
  setPreferences({ notifiedUserId: null });
}
