/** A link whose fragment holds a secret. Only an invite handed to the phone app names a `server`. */
export interface SecretLink {
  kind: 'join' | 'sign-in';
  secret: string;
  server: string | null;
}

export const APP_LINK_PREFIX = 'meetings://';

export function readSecretLink(url: string): SecretLink | null {
  const [, kind, query, secret] = /\/(join|sign-in)\/?(?:\?([^#]*))?#(.+)$/.exec(url) ?? [];
  if (secret === undefined) return null;
  if (kind === 'sign-in') return { kind, secret, server: null };
  const server = url.startsWith(APP_LINK_PREFIX) ? new URLSearchParams(query).get('server') : null;
  return { kind: 'join', secret, server };
}

export function handOverLink(server: string, inviteCode: string): string {
  return `${APP_LINK_PREFIX}join?server=${encodeURIComponent(server)}#${inviteCode}`;
}
