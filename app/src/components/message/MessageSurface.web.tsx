import type { FocusEvent, KeyboardEvent, MouseEvent, ReactNode } from 'react';
import { Pressable, StyleSheet, type GestureResponderEvent } from 'react-native';
import { hasKeyboard } from '@/platform/keys';
import type { MessageSurfaceProps } from './MessageSurface';
import { MessageTouchContext } from './MessageTouch';
import { useMenuHint } from './useMenuHint';

const isSelecting = (): boolean => getSelection()?.isCollapsed === false;

const isOnLink = (target: unknown): boolean => target instanceof Element && !!target.closest('a');

/** Lifting the finger would otherwise click the menu entry that has appeared under it. */
function swallowLift(): void {
  addEventListener('touchend', (event) => event.cancelable && event.preventDefault(), {
    once: true,
    capture: true,
  });
}

/** On the web a message also answers to right-click, the keyboard and hovering. */
export function MessageSurface(props: MessageSurfaceProps): ReactNode {
  const { onMenu, onPress, onAttention, style, children } = props;
  const hintAtMenu = useMenuHint();

  const onLongPress = ({ nativeEvent }: GestureResponderEvent): void => {
    if (!onMenu || isSelecting()) return;
    if ('type' in nativeEvent && nativeEvent.type === 'touchstart') swallowLift();
    onMenu();
  };

  const webHandlers: object = {
    onContextMenu(event: MouseEvent) {
      // The browser's own menu is for copying a selection or a link.
      if (!onMenu || (hasKeyboard() && (isSelecting() || isOnLink(event.target)))) return;
      event.preventDefault();
      onMenu({ x: event.clientX, y: event.clientY });
    },
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== 'Enter' || event.target !== event.currentTarget || onPress) return;
      event.preventDefault();
      const { left, top } = event.currentTarget.getBoundingClientRect();
      onMenu?.({ x: left, y: top });
    },
    onMouseEnter: () => onAttention(hasKeyboard()),
    onMouseLeave: () => onAttention(false),
    onFocus: (event: FocusEvent) => event.target.matches(':focus-visible') && onAttention(true),
    onBlur: (event: FocusEvent) =>
      event.currentTarget.contains(event.relatedTarget) || onAttention(false),
  };

  return (
    <Pressable
      role="article"
      testID="message"
      onPress={({ target, type }) => {
        if (isSelecting() || isOnLink(target)) return;
        if (onPress) onPress();
        else if (type === 'click') hintAtMenu();
      }}
      onLongPress={onLongPress}
      style={[style, styles.surface, !onPress && styles.passive, !hasKeyboard() && styles.touched]}
      {...webHandlers}
    >
      <MessageTouchContext value={{ onLongPress }}>{children}</MessageTouchContext>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  surface: { outlineOffset: -2 },
  passive: { cursor: 'auto' },
  // A long-press would start a selection. The menu has the text to select instead.
  touched: { userSelect: 'none' },
});
