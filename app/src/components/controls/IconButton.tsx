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
}

export function IconButton({ label, icon, size = 22, colour, style, ...rest }: Props): ReactNode {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...rest}>
      <Icon name={icon} size={size} colour={colour} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { justifyContent: 'center' } });
