import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import { ChoiceField } from '../ui/ChoiceField';
import type { ChoiceFieldProps } from '../ui/ChoiceField';
import type { FormBinding } from './FormTextField';

export function FormChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  ...choiceFieldProps
}: FormBinding<Values, Output> & Omit<ChoiceFieldProps, 'value' | 'onChange'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChoiceField
      value={field.value ?? ''}
      onChange={field.onChange}
      errorMessage={fieldState.error?.message}
      {...choiceFieldProps}
    />
  );
}
