import AsyncStorage from '@react-native-async-storage/async-storage';
import useSWR from 'swr';
import { roomSettingKey, useSession } from '@/stores/session';
import { useRoomId } from './useRoom';

interface Assistant {
  /** Undefined until read from the device. */
  enabled: boolean | undefined;
  enable: () => Promise<void>;
  disable: () => Promise<void>;
}

/** Consent stays on this device, so that the assistant never makes a request. */
export function useAssistant(): Assistant {
  const userId = useSession(({ user }) => user?.id ?? '');
  const key = roomSettingKey(userId, useRoomId(), 'assistantConsentAt');
  const { data: consentAt, mutate } = useSWR(key, () => AsyncStorage.getItem(key));
  return {
    enabled: consentAt === undefined ? undefined : consentAt !== null,
    async enable() {
      await AsyncStorage.setItem(key, new Date().toISOString());
      await mutate();
    },
    async disable() {
      await AsyncStorage.removeItem(key);
      await mutate();
    },
  };
}
