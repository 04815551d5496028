import type { ReactNode } from 'react';
import { useSpokenAlert } from '@/platform/useSpokenAlert';
import { Text } from './Text';

export function ErrorText({ id, children }: { id?: string; children?: string | null }): ReactNode {
  useSpokenAlert(children);
  if (!children) return null;
  return (
    <Text id={id} role="alert" aria-live="assertive" variant="small" colour="danger">
      {children}
    </Text>
  );
}
