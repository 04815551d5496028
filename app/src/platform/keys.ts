import type { TextInputKeyPressEvent } from 'react-native';

export type ComposerKey = 'enter' | 'tab' | 'up' | 'down' | 'escape';

/** On a phone, Return makes a new line and no key is a command. */
export const readComposerKey: (event: TextInputKeyPressEvent) => ComposerKey | null = () => null;

export const pressOnSpace: object = {};

/** Whether focusing a field would leave the screen uncovered. */
export const hasKeyboard = (): boolean => false;
