import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { SIZE, themedStyles, usePalette, type Colour } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: 'main' | 'filled' | 'plain';
  colour?: Colour;
  /** Ignores presses, but unlike `disabled` keeps the keyboard's focus. */
  busy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'filled',
  colour: chosenColour,
  busy = false,
  onPress,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const colour = chosenColour ?? (variant === 'main' ? 'onAccent' : 'text');
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, styles[variant], style]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden size="small" color={palette[colour]} />}
      {icon && !busy && <Icon name={icon} size={18} colour={colour} />}
      <Text variant={variant === 'plain' ? 'detail' : 'strong'} colour={colour} centred>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ accent, raised, line }) => {
  const solid = { minHeight: SIZE.control, paddingHorizontal: 16, paddingVertical: 8 };
  return {
    button: { justifyContent: 'center', maxWidth: '100%' },
    main: { ...solid, backgroundColor: accent },
    filled: { ...solid, backgroundColor: raised, borderWidth: 1, borderColor: line },
    plain: { paddingHorizontal: 10, gap: 6 },
  };
});
