import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Device } from './deviceTypes';

const isForeground = (): boolean => document.visibilityState === 'visible';

export const device: Device = {
  storage: AsyncStorage,
  isForeground,
  onSignal(listener) {
    const listening = new AbortController();
    const options = { signal: listening.signal };
    const onVisibility = () => listener(isForeground() ? 'foreground' : 'background');
    document.addEventListener('visibilitychange', onVisibility, options);
    window.addEventListener('pagehide', () => listener('background'), options);
    window.addEventListener('online', () => listener('online'), options);
    window.addEventListener('offline', () => listener('offline'), options);
    return () => listening.abort();
  },
  onOtherTabWrite(listener) {
    const onStorage = ({ key }: StorageEvent) => listener(key);
    window.addEventListener('storage', onStorage);
    return () => window.removeEventListener('storage', onStorage);
  },
};
