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

let forInputMethod = false;

// Safari ends a composition before its last key arrives, and marks that key with code 229.
addEventListener(
  'keydown',
  (event) => (forInputMethod = event.isComposing || event.keyCode === 229),
  true,
);

// A press can move the focus, and a held Enter would then press whatever has it next.
addEventListener(
  'keydown',
  (event) => {
    if (event.key !== 'Enter' || !event.repeat || event.target instanceof HTMLTextAreaElement)
      return;
    event.preventDefault();
    event.stopPropagation();
  },
  true,
);

export const wasKeyForInputMethod = (): boolean => forInputMethod;

export function readComposerKey({ nativeEvent: event }: KeyboardEvent): ComposerKey | null {
  if (forInputMethod || event.shiftKey || !hasKeyboard()) return null;
  return COMMANDS[event.key] ?? null;
}

export function onUndoKey(undo: () => void): () => void {
  const listen = (event: globalThis.KeyboardEvent): void => {
    const isUndo = (event.ctrlKey || event.metaKey) && !event.shiftKey && /^z$/i.test(event.key);
    if (!isUndo || document.activeElement?.matches('input, textarea')) return;
    event.preventDefault();
    undo();
  };
  addEventListener('keydown', listen);
  return () => removeEventListener('keydown', listen);
}

/** react-native-web presses only buttons on Space, not checkboxes, switches, radios or tabs. */
export const pressOnSpace = {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    if (event.key !== ' ' || event.currentTarget.role === 'button') return;
    event.preventDefault();
    if (!event.repeat) event.currentTarget.click();
  },
};
