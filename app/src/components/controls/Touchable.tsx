import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { pressOnSpace } from '@/platform/keys';
import { RADIUS, SIZE, themedStyles } from '@/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of everything that can be pressed: big enough for a thumb, and it shows the press. */
export function Touchable({ role = 'button', style, ...rest }: TouchableProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      style={({ hovered, pressed }) => [
        styles.target,
        hovered && styles.hovered,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...pressOnSpace}
      {...rest}
    />
  );
}

const useStyles = themedStyles(({ wash }) => ({
  target: {
    minHeight: SIZE.target,
    minWidth: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: RADIUS.control,
  },
  hovered: { backgroundColor: wash },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
}));
