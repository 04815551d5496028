import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Language } from '@/locales';
import type { Scheme } from '@/theme';

interface Preferences {
  /** Null follows the device. */
  language: Language | null;
  theme: Scheme | 'system';
  /** The user who turned notifications on here, so that the next one starts with them off. */
  notifiedUserId: string | null;
}

export const PREFERENCES_KEY = 'preferences';

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: null, theme: 'system', notifiedUserId: null }), {
    name: PREFERENCES_KEY,
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function setPreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
}
