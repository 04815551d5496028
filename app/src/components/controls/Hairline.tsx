import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/theme';
import { Row } from './layout';
import { Text } from './Text';

export function Hairline({ label, accent }: { label: string; accent?: boolean }): ReactNode {
  const styles = useStyles();
  const rule = <View style={[styles.rule, accent && styles.accent]} />;
  return (
    <Row gap={12} style={styles.row}>
      {rule}
      <Text variant="caption" colour={accent ? 'action' : 'quiet'} centred numberOfLines={2}>
        {label}
      </Text>
      {rule}
    </Row>
  );
}

const useStyles = themedStyles(({ line, accent }) => ({
  row: { paddingVertical: 10, paddingHorizontal: 10 },
  rule: { flex: 1, minWidth: 16, height: 1, backgroundColor: line },
  accent: { backgroundColor: accent },
}));
