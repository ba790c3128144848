import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { size, space, typography } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Field, FieldBox, type FieldProps } from './Field';
import { InSheetContext } from './Sheet';

interface InputProps extends TextInputProps, Pick<FieldProps, 'label' | 'error'> {
  start?: ReactNode;
  end?: ReactNode;
  /** With `multiline`: as low as a single line until its text needs more. */
  compact?: boolean;
  inputRef?(input: Pick<TextInput, 'focus'> | null | undefined): void;
}

/** A text box whose label only screen readers get. */
export function TextBox({
  label,
  error,
  start,
  end,
  compact,
  inputRef,
  onFocus,
  onBlur,
  ...input
}: InputProps) {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet rises above the keyboard only for its own kind of input.
  const Input = useContext(InSheetContext) ? BottomSheetTextInput : TextInput;

  return (
    <FieldBox hasError={error !== undefined} isFocused={isFocused}>
      {start}
      <Input
        {...input}
        ref={inputRef}
        aria-label={label}
        accessibilityHint={error}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          compact && styles.compact,
          { color: colors.text },
        ]}
      />
      {end}
    </FieldBox>
  );
}

export type TextFieldProps = InputProps & FieldProps;

export function TextField({ hint, ...input }: TextFieldProps) {
  return (
    <Field label={input.label} hint={hint} error={input.error}>
      <TextBox {...input} />
    </Field>
  );
}

export interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A TextField bound to one field of a form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...rest}
      inputRef={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  compact: { minHeight: size.target, maxHeight: 104, textAlignVertical: 'center' },
});
