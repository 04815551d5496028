import { createContext } from 'react';
import type { PressableProps } from 'react-native';

/** The message's answers to a touch, for a part that has to take touches itself. */
export const MessageTouchContext = createContext<Pick<PressableProps, 'onPress' | 'onLongPress'>>(
  {},
);
