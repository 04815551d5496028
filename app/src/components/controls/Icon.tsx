import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { usePalette, type Colour } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  colour?: Colour;
  /** Shows a spinner in its place. */
  busy?: boolean;
}

export function Icon({ name, size = 20, colour = 'text', busy }: Props): ReactNode {
  const color = usePalette()[colour];
  // The box holds the icon's place while its font loads.
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {busy ? (
        <ActivityIndicator size={size} color={color} />
      ) : (
        <Ionicons name={name} size={size} color={color} style={{ lineHeight: size }} />
      )}
    </View>
  );
}
