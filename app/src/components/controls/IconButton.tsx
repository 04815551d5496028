import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Colour } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon: IconName;
  size?: number;
  colour?: Colour;
  busy?: boolean;
}

export function IconButton(props: Props): ReactNode {
  const { label, icon, size = 22, colour, busy, style, ...rest } = props;
  return (
    <Touchable aria-label={label} aria-busy={busy} style={[styles.button, style]} {...rest}>
      <Icon name={icon} size={size} colour={colour} busy={busy} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { justifyContent: 'center' } });
