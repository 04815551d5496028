import { act } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { addNetworkStateListener } from 'expo-network';
import * as Notifications from 'expo-notifications';
import {
  AppState,
  BackHandler,
  DeviceEventEmitter,
  Dimensions,
  Linking,
  Platform,
} from 'react-native';

export const PUSH_TOKEN = 'device-token';

export interface SystemOptions {
  language?: string;
  /** The link, or the notification's room, whose tap started the app. */
  link?: string;
  notifiedRoomId?: string;
}

const listeners = {
  appState: new Set(),
  link: new Set(),
  network: new Set(),
  notification: new Set(),
};

function subscribe(to, listener) {
  to.add(listener);
  return { remove: () => to.delete(listener) };
}

const tell = (to, event) => act(() => to.forEach((listener) => listener(event)));

const responseFor = (roomId) => ({ notification: { request: { content: { data: { roomId } } } } });

/** What the operating system does to the app. */
export const system = {
  reset({ language = 'en', link, notifiedRoomId }: SystemOptions) {
    Object.values(listeners).forEach((each) => each.clear());
    const size = { width: 390, height: 844, scale: 3, fontScale: 1 };
    Dimensions.set({ window: size, screen: size });
    useLocales.mockReturnValue([{ languageCode: language }]);

    AppState.currentState = 'active';
    AppState.addEventListener.mockImplementation((_, hear) => subscribe(listeners.appState, hear));
    Linking.getInitialURL.mockResolvedValue(link ?? null);
    Linking.addEventListener.mockImplementation((_, hear) => subscribe(listeners.link, hear));
    addNetworkStateListener.mockImplementation((hear) => subscribe(listeners.network, hear));

    let lastResponse = notifiedRoomId ? responseFor(notifiedRoomId) : null;
    Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
    Notifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
    Notifications.addNotificationResponseReceivedListener.mockImplementation((hear) =>
      subscribe(listeners.notification, hear),
    );
    Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: PUSH_TOKEN });
    system.answerPermission(true);
  },

  answerPermission(granted: boolean) {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted });
    Notifications.getPermissionsAsync.mockResolvedValue({ granted });
  },

  moveApp(state: 'active' | 'inactive' | 'background') {
    AppState.currentState = state;
    tell(listeners.appState, state);
  },

  changeNetwork: (type: 'WIFI' | 'CELLULAR' | 'NONE') => tell(listeners.network, { type }),

  openLink: (url: string) => tell(listeners.link, { url }),

  tapNotification: (roomId: string) => tell(listeners.notification, responseFor(roomId)),

  /** True if nothing took the press, so that Android closed the app. */
  pressAndroidBack() {
    const exit = jest.spyOn(BackHandler, 'exitApp').mockReset();
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    return exit.mock.calls.length > 0;
  },
};

export const onAndroid = Platform.OS === 'android';
