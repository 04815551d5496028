import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, themedStyles } from '@/theme';

interface Props extends ViewProps {
  gap?: number;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap = 8, fill = false, style, ...rest }: Props): ReactNode {
  return <View style={[{ rowGap: gap, columnGap: gap }, fill && styles.fill, style]} {...rest} />;
}

export function Row({ wrap = false, style, ...rest }: Props & { wrap?: boolean }): ReactNode {
  return <Column style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

export function Panel({ gap = 12, style, ...rest }: Props): ReactNode {
  return <Column gap={gap} style={[usePanelStyles().panel, style]} {...rest} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});

const usePanelStyles = themedStyles(({ panel }) => ({
  panel: { padding: 16, borderRadius: RADIUS.panel, backgroundColor: panel },
}));
