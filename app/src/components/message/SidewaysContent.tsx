import { use, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { MessageTouchContext } from './MessageTouch';

/** What a scroller inside a message holds. It can't scroll while a view around it has the touch. */
export function SidewaysContent({ children }: { children: ReactNode }): ReactNode {
  return (
    <Pressable accessible={false} {...use(MessageTouchContext)}>
      {children}
    </Pressable>
  );
}
