/** Hosts that seldom have a certificate: IP addresses, and names on the local network. */
const LOCAL_HOST = /^([\d.]+|\[.*\]|[^.]+|.*\.local)$/;

/** The origin of an address as people type or paste it, or null if it is none. */
export function parseServerUrl(typed: string): string | null {
  const text = typed.normalize('NFKC').trim();
  const hasScheme = text.includes('://');
  if (/\s/.test(text)) return null;
  try {
    const url = new URL(hasScheme ? text : `http://${text}`);
    if (!/^https?:$/.test(url.protocol) || url.username !== '') return null;
    if (!hasScheme && !LOCAL_HOST.test(url.hostname)) url.protocol = 'https:';
    return url.origin;
  } catch {
    return null;
  }
}
