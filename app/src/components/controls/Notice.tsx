import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Panel, Row } from './layout';
import { Text } from './Text';

interface Props {
  text: string;
  /** The words that the notice is about. */
  quote?: string;
  /** Buttons. */
  children?: ReactNode;
}

export function Notice({ text, quote, children }: Props): ReactNode {
  return (
    <Panel gap={4} role="status" style={[styles.notice, Boolean(children) && styles.withButtons]}>
      <Text variant="detail">{text}</Text>
      {quote !== undefined && (
        <Text variant="detail" colour="quiet" numberOfLines={2}>
          {quote}
        </Text>
      )}
      {children && (
        <Row wrap gap={0} style={styles.buttons}>
          {children}
        </Row>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: 12 },
  withButtons: { paddingBottom: 2 },
  buttons: { justifyContent: 'flex-end', marginRight: -10 },
});
