import { setStringAsync } from 'expo-clipboard';

/**
 * Over plain HTTP, expo-clipboard copies from a field that it focuses. An open sheet takes the
 * focus straight back, which would copy nothing, and elsewhere the keyboard would lose its place.
 */
export async function copyText(text: string): Promise<boolean> {
  const focused = document.activeElement as HTMLElement | null;
  const fill = (event: ClipboardEvent): void => {
    event.preventDefault();
    event.clipboardData?.setData('text/plain', text);
  };
  document.addEventListener('copy', fill);
  const copied = await setStringAsync(text);
  document.removeEventListener('copy', fill);
  focused?.focus({ preventScroll: true });
  return copied;
}
