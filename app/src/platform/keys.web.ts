import type { KeyboardEvent } from 'react';
import type { ComposerKey } from './keys';

const COMMANDS: Record<string, ComposerKey> = {
  Enter: 'enter',
  Tab: 'tab',
  ArrowUp: 'up',
  ArrowDown: 'down',
  Escape: 'escape',
};

export const hasKeyboard = (): boolean => !matchMedia('(pointer: coarse)').matches;

export function readComposerKey({ nativeEvent: event }: KeyboardEvent): ComposerKey | null {
  // Safari ends a composition before its Enter arrives, and marks that Enter with code 229.
  const forInputMethod = event.isComposing || event.keyCode === 229;
  if (forInputMethod || event.shiftKey || !hasKeyboard()) return null;
  return COMMANDS[event.key] ?? null;
}

/** react-native-web presses only buttons on Space, not checkboxes, switches, radios or tabs. */
export const pressOnSpace = {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    if (event.key !== ' ' || event.currentTarget.role === 'button') return;
    event.preventDefault();
    event.currentTarget.click();
  },
};
