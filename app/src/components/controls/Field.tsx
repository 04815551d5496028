import { useId, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { RADIUS, SIZE, TYPE, themedStyles, usePalette, useScheme } from '@/theme';
import { ErrorText } from './ErrorText';
import { Column } from './layout';
import { Text } from './Text';

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A bare text input in the app's type and colours. */
export function Input({ style, ...rest }: InputProps): ReactNode {
  return (
    <TextInput
      placeholderTextColor={usePalette().quiet}
      keyboardAppearance={useScheme()}
      style={[useStyles().input, style]}
      {...rest}
    />
  );
}

interface FieldProps extends InputProps {
  label: string;
  /** Leaves the label to screen readers, where the placeholder or the surroundings say it. */
  unlabelled?: boolean;
  error?: string | null;
  /** A button inside the field's right edge. */
  accessory?: ReactNode;
}

export function Field({ label, unlabelled, error, accessory, ...rest }: FieldProps): ReactNode {
  const styles = useStyles();
  const errorId = useId();
  return (
    <Column gap={6}>
      {!unlabelled && (
        <Text variant="small" colour="quiet">
          {label}
        </Text>
      )}
      <View>
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error ? errorId : undefined}
          submitBehavior={rest.multiline ? 'newline' : 'submit'}
          blurOnSubmit={false}
          style={[styles.box, Boolean(error) && styles.invalid, Boolean(accessory) && styles.inset]}
          {...rest}
        />
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
      <ErrorText id={errorId}>{error}</ErrorText>
    </Column>
  );
}

const useStyles = themedStyles(({ text, outline, danger }) => ({
  input: { ...TYPE.label, color: text },
  box: {
    minHeight: SIZE.control,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderWidth: 1,
    borderColor: outline,
    borderRadius: RADIUS.control,
    outlineOffset: -1,
  },
  invalid: { borderColor: danger },
  inset: { paddingRight: SIZE.control },
  accessory: { position: 'absolute', top: 0, bottom: 0, right: 2, justifyContent: 'center' },
}));
