import { Linking, type TextProps } from 'react-native';
import { readSecretLink, type SecretLink } from '@/utils/secretLink';

/** Hears the link that opened the app, and any later one. */
export function onSecretLink(listener: (link: SecretLink) => void): void {
  const hear = (url: string | null): void => {
    const link = url === null ? null : readSecretLink(url);
    if (link) listener(link);
  };
  void Linking.getInitialURL().then(hear);
  Linking.addEventListener('url', ({ url }) => hear(url));
}

/** Opens an invite in the phone app; null where there is none to hand over to. */
export const openInPhoneApp: ((inviteCode: string) => void) | null = null;

/** Makes a text a link. With no app for the address, as for mail, the press does nothing. */
export const opensAddress = (address: string): TextProps => ({
  onPress: () => void Linking.openURL(address).catch(() => {}),
});
