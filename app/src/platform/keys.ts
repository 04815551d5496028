import type { TextInputKeyPressEvent } from 'react-native';

export type ComposerKey = 'enter' | 'tab' | 'up' | 'down' | 'escape';

/** On a phone, Return makes a new line and no key is a command. */
export const readComposerKey: (event: TextInputKeyPressEvent) => ComposerKey | null = () => null;

/** Whether the latest key press only confirmed or cancelled an input method's word. */
export const wasKeyForInputMethod = (): boolean => false;

/** Listens for Ctrl+Z or ⌘Z outside text fields, until the returned function is called. */
export const onUndoKey: (undo: () => void) => () => void = () => () => {};

export const pressOnSpace: object = {};

/** Whether focusing a field would leave the screen uncovered. */
export const hasKeyboard = (): boolean => false;
