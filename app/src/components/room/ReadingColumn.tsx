import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SIZE } from '@/theme';

export function ReadingColumn({ style, ...rest }: ViewProps): ReactNode {
  return <View style={[styles.column, style]} {...rest} />;
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', maxWidth: SIZE.column, paddingHorizontal: 8 },
  list: { flex: 1 },
});

/** What the room's lists share. Rows keep state of their own, so they aren't recycled. */
export const READING_LIST = {
  estimatedItemSize: 72,
  recycleItems: false,
  maintainVisibleContentPosition: true,
  keyboardShouldPersistTaps: 'handled',
  style: styles.list,
} as const;
