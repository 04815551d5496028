import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, themedStyles } from '@/theme';
import { Column } from './layout';
import { Hint } from './Section';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  hint?: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

/** The whole row is the switch, which a platform's own small one would not allow. */
export function SwitchRow({ label, hint, on, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role="switch" aria-checked={on} onPress={() => onChange(!on)} style={styles.row}>
      <Column gap={2} fill>
        <Text variant="label">{label}</Text>
        {hint && <Hint>{hint}</Hint>}
      </Column>
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={[styles.thumb, on && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ quiet, accent, onAccent }) => ({
  row: { gap: 16, marginHorizontal: -8, paddingHorizontal: 8, paddingVertical: 6 },
  track: { width: 44, padding: 3, borderWidth: 1, borderColor: quiet, borderRadius: RADIUS.pill },
  trackOn: { alignItems: 'flex-end', borderColor: accent, backgroundColor: accent },
  thumb: { width: 18, height: 18, borderRadius: 9, backgroundColor: quiet },
  thumbOn: { backgroundColor: onAccent },
}));
