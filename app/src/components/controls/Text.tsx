import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { TYPE, usePalette, type Colour, type TypeVariant } from '@/theme';

interface Props extends TextProps {
  variant?: TypeVariant;
  colour?: Colour;
  centred?: boolean;
}

export function Text({
  variant = 'body',
  colour = 'text',
  centred = false,
  style,
  ...rest
}: Props): ReactNode {
  const color = usePalette()[colour];
  return (
    <NativeText
      style={[variants[variant], styles.text, centred && styles.centred, { color }, style]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create(TYPE);

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centred: { textAlign: 'center', textWrapStyle: 'balance' },
});
