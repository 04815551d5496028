import type { ReactNode } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Lifts its content above the keyboard, which covers the home bar's inset. */
export function AboveKeyboard(props: ViewProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} {...props} />;
}

/** Keeps the focused field, and the error under it, in view. */
export function FormScrollView(props: ScrollViewProps): ReactNode {
  return (
    <KeyboardAwareScrollView bottomOffset={80} keyboardShouldPersistTaps="handled" {...props} />
  );
}
