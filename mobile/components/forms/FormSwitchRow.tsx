import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import { SwitchRow } from '../ui/SwitchRow';
import type { FormBinding } from './FormTextField';

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: FormBinding<Values, Output> & { label: string; hint?: string }): ReactNode {
  const { field } = useController({ control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...rowProps} />;
}
