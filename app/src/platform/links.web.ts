import type { TextProps } from 'react-native';
import { handOverLink, readSecretLink, type SecretLink } from '@/utils/secretLink';
import { hasKeyboard } from './keys';

export function onSecretLink(listener: (link: SecretLink) => void): void {
  const link = readSecretLink(location.href);
  if (!link) return;
  // The secret leaves the address bar and the tab's history.
  history.replaceState(null, '', '/');
  listener(link);
}

export const openInPhoneApp = hasKeyboard()
  ? null
  : (inviteCode: string): void => location.assign(handOverLink(location.origin, inviteCode));

export const opensAddress = (href: string): TextProps => ({
  href,
  hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' },
});
