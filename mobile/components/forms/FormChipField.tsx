import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import type { Tone } from '@/constants/theme';
import { ChipGroup } from '../ui/ChipGroup';
import { Field } from '../ui/Field';
import type { FormBinding } from './FormTextField';

interface Props<Value> {
  label: string;
  hint?: string;
  options: { value: Value; label: string; tone?: Tone }[];
  /** Called after the user chooses a different option. */
  onValueChange?: (value: Value) => void;
}

/** A single choice among a few options, all in view. */
export function FormChipField<Values extends FieldValues, Output, Value extends string | number>({
  control,
  name,
  label,
  hint,
  options,
  onValueChange,
}: FormBinding<Values, Output> & Props<Value>): ReactNode {
  const { field, fieldState } = useController({ control, name });

  function selectValue(value: Value): void {
    if (value === field.value) return;
    field.onChange(value);
    onValueChange?.(value);
  }

  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <ChipGroup label={label} options={options} value={field.value} onChange={selectValue} />
    </Field>
  );
}
