import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '@fieldvouch/domain';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';
import { colors, fontSizes, radii, spacing } from '@/constants/theme';
import { Field, inputStyles } from './Field';
import type { FieldProps } from './Field';

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  /** Shown inside the outline, before the text. */
  leading?: ReactNode;
  /** Shown inside the outline, after the text. */
  trailing?: ReactNode;
}

export function Input({
  isInvalid,
  leading,
  trailing,
  style,
  ...inputProps
}: InputProps): ReactNode {
  return (
    <View style={[inputStyles.frame, isInvalid && inputStyles.invalid]}>
      {leading}
      <TextInput
        placeholderTextColor={colors.placeholderText}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

export type TextFieldProps = FieldProps & InputProps;

/** `maxLength` defaults to the limit for a note when `multiline`, and otherwise for a name. */
export function TextField({ label, hint, errorMessage, ...inputProps }: TextFieldProps): ReactNode {
  const maxLength =
    inputProps.maxLength ?? (inputProps.multiline ? MAX_TEXT_LENGTH : MAX_NAME_LENGTH);
  const isAtLimit = (inputProps.value?.length ?? 0) >= maxLength;
  return (
    <Field
      label={label}
      hint={isAtLimit ? `You have reached the limit of ${maxLength} characters.` : hint}
      errorMessage={errorMessage}
    >
      <Input
        aria-label={label}
        isInvalid={Boolean(errorMessage)}
        maxLength={maxLength}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: spacing.md,
    borderRadius: radii.input,
    fontSize: fontSizes.body,
    color: colors.text,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});
