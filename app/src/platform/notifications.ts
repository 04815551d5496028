import type { PushPlatform } from '@meeting/core';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export type NotificationPermission = 'granted' | 'denied' | 'unsupported';

export interface RoomNotification {
  roomId: string;
  title: string;
  body: string;
}

/** Null where the app shows notifications itself, rather than the server pushing them. */
export const PUSH_PLATFORM: PushPlatform | null = Platform.OS === 'ios' ? 'ios' : 'android';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export async function askToNotify(
  channelName: string,
  mayPrompt: boolean,
): Promise<NotificationPermission> {
  // Android 13 shows its prompt only once a channel exists.
  await Notifications.setNotificationChannelAsync('default', {
    name: channelName,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  const ask = mayPrompt ? Notifications.requestPermissionsAsync : Notifications.getPermissionsAsync;
  return (await ask()).granted ? 'granted' : 'denied';
}

/** Null if the push service is out of reach, or the build has none, as Expo Go on Android. */
export function readPushToken(): Promise<string | null> {
  return Notifications.getDevicePushTokenAsync().then(
    ({ data }) => String(data),
    () => null,
  );
}

/** Phones are told by the server. */
export const showNotification: (notification: RoomNotification) => void = () => {};

/** Hears the tap that launched the app too. */
export function onNotificationOpened(listener: (roomId: string) => void): () => void {
  const hear = (response: Notifications.NotificationResponse | null): void => {
    const roomId = response?.notification.request.content.data?.roomId;
    if (typeof roomId !== 'string') return;
    Notifications.clearLastNotificationResponse();
    listener(roomId);
  };
  hear(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(hear);
  return () => subscription.remove();
}
