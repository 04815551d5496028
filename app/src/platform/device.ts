import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import type { Device } from './deviceTypes';

export const device: Device = {
  storage: AsyncStorage,
  // iOS is `inactive` under a system sheet, while the room is still on screen.
  isForeground: () => AppState.currentState !== 'background',
  onSignal(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener('foreground');
      if (state === 'background') listener('background');
    });
    return () => subscription.remove();
  },
  // A phone runs one copy of the app.
  onOtherTabWrite: () => () => undefined,
};
