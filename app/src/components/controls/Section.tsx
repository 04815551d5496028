import type { ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './Text';

interface Props {
  title: string;
  gap?: number;
  children: ReactNode;
}

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" aria-level={2} variant="overline" colour="quiet">
      {children}
    </Text>
  );
}

export function Section({ title, gap, children }: Props): ReactNode {
  return (
    <Column>
      <SectionTitle>{title}</SectionTitle>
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
