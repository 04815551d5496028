import type { ReactNode } from 'react';
import { scaled, themedStyles } from '@/theme';
import { ErrorText } from './ErrorText';
import { Column, Row } from './layout';
import { Section } from './Section';
import { Text } from './Text';

interface Props {
  buttons?: ReactNode;
  error?: string | null;
  children: ReactNode;
}

/** A ruled row whose buttons drop under its words when both don't fit. */
export function ListRow({ buttons, error, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Row wrap gap={0} style={styles.row}>
      <Column gap={2} style={styles.words}>
        {children}
        <ErrorText>{error}</ErrorText>
      </Column>
      <Row gap={0} style={styles.buttons}>
        {buttons}
      </Row>
    </Row>
  );
}

/** A short titled list of names, such as of what a confirmation will affect. */
export function NameList({ title, names }: { title: string; names: string[] }): ReactNode {
  if (names.length === 0) return null;
  return (
    <Section title={title} gap={4}>
      {names.map((name, index) => (
        <Text key={index} variant="detail">
          {name}
        </Text>
      ))}
    </Section>
  );
}

const useStyles = themedStyles(({ line }) => ({
  row: { paddingVertical: 8, borderBottomWidth: 1, borderColor: line },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: scaled(180) },
  buttons: { marginLeft: 'auto', marginRight: -10 },
}));
