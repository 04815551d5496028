import type { ReactNode } from 'react';
import {
  Keyboard,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { Point } from '@/stores/sheet';
import { MessageTouchContext } from './MessageTouch';
import { useMenuHint } from './useMenuHint';

export interface MessageSurfaceProps {
  onMenu?: (at?: Point) => void;
  onPress?: () => void;
  /** Tells whether a mouse or the keyboard's focus is on the message. */
  onAttention: (attended: boolean) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Long enough that a finger which lands to scroll doesn't dim the message. */
const PRESS_DELAY_MS = 120;

/** What a message answers to: on a phone, a long-press. */
export function MessageSurface(props: MessageSurfaceProps): ReactNode {
  const { onMenu, onPress, style, children } = props;
  const hintAtMenu = useMenuHint();
  // Messages cover the list and take its taps, and an iPhone has no key that hides the keyboard.
  const idleTap = (): void => (Keyboard.isVisible() ? Keyboard.dismiss() : hintAtMenu());
  const touch: PressableProps = { onPress: onPress ?? idleTap, onLongPress: () => onMenu?.() };
  return (
    <Pressable
      testID="message"
      // As one element it would hide its links and buttons from a screen reader.
      accessible={false}
      unstable_pressDelay={PRESS_DELAY_MS}
      style={({ pressed }) => [style, pressed && { opacity: 0.7 }]}
      {...touch}
    >
      <MessageTouchContext value={touch}>{children}</MessageTouchContext>
    </Pressable>
  );
}
