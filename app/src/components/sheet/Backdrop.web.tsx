import type { ReactNode } from 'react';

/** A `Pressable` can always take the focus, and a dialog's focus trap would hand it over. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactNode {
  return <div aria-hidden onClick={onPress} style={{ position: 'absolute', inset: 0 }} />;
}
