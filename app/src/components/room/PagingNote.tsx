import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorText } from '@/components/controls';
import { RADIUS, themedStyles } from '@/theme';

/** Floats over the list, so that it moves no message. */
export function PagingNote({ text }: { text: string | null }): ReactNode {
  const styles = useStyles();
  if (!text) return null;
  return (
    <View style={styles.note}>
      <ErrorText>{text}</ErrorText>
    </View>
  );
}

const useStyles = themedStyles(({ raised }) => ({
  note: {
    position: 'absolute',
    top: 4,
    alignSelf: 'center',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: raised,
  },
}));
