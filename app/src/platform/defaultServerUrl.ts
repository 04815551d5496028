import Constants from 'expo-constants';
import { parseServerUrl } from '@/config/serverUrl';

/** The build's setting, or in development the computer that serves the bundle. Empty if neither. */
export function defaultServerUrl(): string {
  const bundler = __DEV__ ? Constants.expoConfig?.hostUri : undefined;
  const beside = bundler ? `http://${new URL(`http://${bundler}`).hostname}:3000` : '';
  return parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL ?? '') ?? beside;
}
