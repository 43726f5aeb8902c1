import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';
import type { ReactNode } from 'react';
import { useAdapters } from '@/hooks/useRuntime';
import { Field } from '../ui/Field';

interface Props {
  /** "Start" labels the fields "Start date" and "Start time". */
  labelPrefix: string;
  /** ISO 8601 instant. */
  value: string;
  onChange: (value: string) => void;
  errorMessage?: string;
}

function combineDateAndTime(date: Date, time: Date): string {
  const timeOfDay = { hours: time.getHours(), minutes: time.getMinutes() };
  return set(date, { ...timeOfDay, seconds: 0, milliseconds: 0 }).toISOString();
}

/** Edits one instant with two pickers, because Android has no combined one. */
export function DateTimeFields({ labelPrefix, value, onChange, errorMessage }: Props): ReactNode {
  const { DateTimeInput } = useAdapters();
  const instant = parseISO(value);
  return (
    <>
      <Field label={`${labelPrefix} date`} errorMessage={errorMessage}>
        <DateTimeInput
          accessibilityLabel={`${labelPrefix} date`}
          mode="date"
          value={instant}
          onChange={(date) => onChange(combineDateAndTime(date, instant))}
        />
      </Field>
      <Field label={`${labelPrefix} time`}>
        <DateTimeInput
          accessibilityLabel={`${labelPrefix} time`}
          mode="time"
          value={instant}
          onChange={(time) => onChange(combineDateAndTime(instant, time))}
        />
      </Field>
    </>
  );
}
