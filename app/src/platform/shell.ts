import { dismissAllNotificationsAsync } from 'expo-notifications';
import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { reloadAppAsync } from 'expo';
import { PALETTES, type Scheme } from '@/theme';

void SplashScreen.preventAutoHideAsync();

export function revealApp(): void {
  SplashScreen.hide();
}

/** Matches what the platform draws around the app to the theme and language. */
export function dressShell(scheme: Scheme, _language: string): void {
  void SystemUI.setBackgroundColorAsync(PALETTES[scheme].canvas);
}

/** Takes the last session's traces out of the notification tray, or a browser's tab. */
export function showSignedOut(_title: string, _keepAddress: boolean): void {
  void dismissAllNotificationsAsync();
}

export function restartApp(): void {
  void reloadAppAsync();
}

export const CAN_CHOOSE_SERVER: boolean = true;
