import type { NotificationPermission, RoomNotification } from './notifications';

export const PUSH_PLATFORM = null;

// Phone browsers either lack the constructor or throw from it: they allow only Web Push.
const supported =
  'Notification' in window && isSecureContext && !/Android/.test(navigator.userAgent);

const listeners = new Set<(roomId: string) => void>();

export async function askToNotify(): Promise<NotificationPermission> {
  if (!supported) return 'unsupported';
  return (await Notification.requestPermission()) === 'granted' ? 'granted' : 'denied';
}

export const readPushToken = async (): Promise<null> => null;

export function showNotification({ roomId, title, body }: RoomNotification): void {
  // The tag keeps it to one notification a room, however many messages or tabs there are.
  const notification = new Notification(title, { body, tag: roomId });
  notification.onclick = () => {
    window.focus();
    notification.close();
    listeners.forEach((listener) => listener(roomId));
  };
}

export function onNotificationOpened(listener: (roomId: string) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
