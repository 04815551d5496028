import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, TextInput, View, type ScrollViewProps, type ViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardEvents,
} from 'react-native-keyboard-controller';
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

/** Leaves a field's label in view above it. */
const LABEL_HEIGHT = 32;

/** For a sheet that `AboveKeyboard` shortens, where iOS would leave the focused field cut off. */
export function SheetScrollView({ children, ...rest }: ScrollViewProps): ReactNode {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (!content.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, y) =>
        scroll.current?.scrollTo({ y: Math.max(0, y - LABEL_HEIGHT) }),
      );
    });
    return () => subscription.remove();
  }, []);
  return (
    <ScrollView ref={scroll} {...rest}>
      <View ref={content}>{children}</View>
    </ScrollView>
  );
}
