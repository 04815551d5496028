import type { ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import type { Point } from '@/stores/sheet';

export interface MessageSurfaceProps {
  onMenu?: (at?: Point) => void;
  onPress?: () => void;
  /** Tells whether a mouse or the keyboard's focus is on the message. */
  onAttention: (attended: boolean) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** What a message answers to: on a phone, a long-press. */
export function MessageSurface({
  onMenu,
  onPress,
  style,
  children,
}: MessageSurfaceProps): ReactNode {
  return (
    <Pressable
      testID="message"
      // As one element it would hide its links and buttons from a screen reader.
      accessible={false}
      onPress={onPress}
      onLongPress={() => onMenu?.()}
      style={({ pressed }) => [style, pressed && { opacity: 0.7 }]}
    >
      {children}
    </Pressable>
  );
}
