import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/theme';
import { toggleSign } from '@/services/setup/typedNumbers';
import type { FieldProps } from '../ui/Field';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';
import type { FormBinding } from './FormTextField';

interface Props<Values extends FieldValues, Output>
  extends FormBinding<Values, Output>, FieldProps {
  /** A field whose error an edit of this one can resolve, such as the other limit of a range. */
  pairedName: FieldPath<Values>;
}

/** Has a sign button, because the decimal keypad of a phone has no minus key. */
export function FormSignedNumberField<Values extends FieldValues, Output>({
  control,
  name,
  pairedName,
  ...fieldProps
}: Props<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name, rules: { deps: pairedName } });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
      inputMode="decimal"
      trailing={
        <Touchable
          aria-label={`Change the sign of ${fieldProps.label}`}
          onPress={() => field.onChange(toggleSign(field.value))}
          style={styles.signButton}
        >
          <Text variant="strong" color={colors.primaryText}>
            +/−
          </Text>
        </Touchable>
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  signButton: { alignItems: 'center', justifyContent: 'center' },
});
