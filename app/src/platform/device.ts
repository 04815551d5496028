import AsyncStorage from '@react-native-async-storage/async-storage';
import { NetworkStateType, addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import type { Device } from './deviceTypes';

export const device: Device = {
  storage: AsyncStorage,
  // iOS is `inactive` under a system sheet, while the room is still on screen.
  isForeground: () => AppState.currentState !== 'background',
  onSignal(listener) {
    let lastNetwork: NetworkStateType | undefined;
    const subscriptions = [
      AppState.addEventListener('change', (state) => {
        if (state === 'active') listener('foreground');
        if (state === 'background') listener('background');
      }),
      // By type, since a server on the LAN needs no internet, and Android repeats itself often.
      addNetworkStateListener(({ type }) => {
        if (type !== lastNetwork) listener(type === NetworkStateType.NONE ? 'offline' : 'online');
        lastNetwork = type;
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
  // A phone runs one copy of the app.
  onOtherTabWrite: () => () => undefined,
};
