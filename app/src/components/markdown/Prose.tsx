import { createContext, use, type ComponentProps, type ReactNode } from 'react';
import { Text } from '@/components/controls';
import type { Colour } from '@/theme';

/** The text colour that suits the surface under a message. */
export const InkContext = createContext<Colour>('text');

export function Prose(props: ComponentProps<typeof Text>): ReactNode {
  return <Text colour={use(InkContext)} {...props} />;
}
