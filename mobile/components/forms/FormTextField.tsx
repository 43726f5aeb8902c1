import { useState } from 'react';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';
import type { TextFieldProps } from '../ui/TextField';

/** Binds a control to one field of a react-hook-form form. */
export interface FormBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type Props<Values extends FieldValues, Output> = FormBinding<Values, Output> & TextFieldProps;

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...textFieldProps
}: Props<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
      {...textFieldProps}
    />
  );
}

export function FormPasswordField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={`${isVisible ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
