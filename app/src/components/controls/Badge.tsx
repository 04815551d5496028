import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, themedStyles } from '@/theme';
import { Row } from './layout';
import { Text } from './Text';

export function Badge({ label, mark }: { label: string; mark?: ReactNode }): ReactNode {
  return (
    <Row gap={4} style={useStyles().badge}>
      {mark}
      <Text variant="caption" colour="quiet" numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

export function Dot({ lit }: { lit: boolean }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.dot, lit && styles.lit]} />;
}

const useStyles = themedStyles(({ raised, outline, decisionEdge }) => ({
  badge: {
    paddingHorizontal: 8,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: raised,
  },
  dot: { width: 7, height: 7, borderRadius: 4, borderWidth: 1, borderColor: outline },
  lit: { borderColor: decisionEdge, backgroundColor: decisionEdge },
}));
