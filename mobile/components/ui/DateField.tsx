import { getLocalDate } from '@fieldvouch/domain';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useAdapters } from '@/hooks/useRuntime';
import { Field } from './Field';
import type { FieldProps } from './Field';

export interface DateFieldProps extends FieldProps {
  /** Calendar date as `YYYY-MM-DD`. */
  value: string;
  onChange: (value: string) => void;
}

export function DateField({ value, onChange, ...fieldProps }: DateFieldProps): ReactNode {
  const { DateTimeInput } = useAdapters();
  return (
    <Field {...fieldProps}>
      <DateTimeInput
        accessibilityLabel={fieldProps.label}
        mode="date"
        value={parseISO(value)}
        onChange={(date) => onChange(getLocalDate(date))}
      />
    </Field>
  );
}
