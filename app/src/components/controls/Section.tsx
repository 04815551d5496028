import type { ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './Text';

interface Props {
  title: string;
  gap?: number;
  children: ReactNode;
}

export function Section({ title, gap, children }: Props): ReactNode {
  return (
    <Column>
      <Text role="heading" aria-level={2} variant="overline" colour="quiet">
        {title}
      </Text>
      <Column gap={gap}>{children}</Column>
    </Column>
  );
}

export function Hint({ children }: { children: string }): ReactNode {
  return (
    <Text variant="small" colour="quiet">
      {children}
    </Text>
  );
}
