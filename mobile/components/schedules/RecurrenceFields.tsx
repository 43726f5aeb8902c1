import type { ScheduleRow, ScheduleRule } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { describeRecurrence } from '@/services/schedules/describeRecurrence';
import { getDefaultUntil, parseRecurrence } from '@/services/schedules/scheduleForm';
import type { ScheduleFormValues } from '@/services/schedules/scheduleForm';
import { FormChoiceField } from '../forms/FormChoiceField';
import { FormTextField } from '../forms/FormTextField';
import { Banner } from '../ui/Banner';
import { DateField } from '../ui/DateField';
import { IconText } from '../ui/IconText';
import { SwitchRow } from '../ui/SwitchRow';
import { DateTimeFields } from './DateTimeFields';

const RULE_OPTIONS: { value: ScheduleRule; label: string }[] = [
  { value: 'none', label: 'Does not repeat' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
  { value: 'every_n', label: 'Every N days' },
];

interface Props {
  control: Control<ScheduleFormValues, unknown, ScheduleRow>;
  now: Date;
}

export function RecurrenceFields({ control, now }: Props): ReactNode {
  const { field: start, fieldState: startState } = useController({
    control,
    name: 'start',
    rules: { deps: 'until' },
  });
  const { field: until, fieldState: untilState } = useController({ control, name: 'until' });
  const [rule, intervalText] = useWatch({ control, name: ['rule', 'intervalText'] });
  const recurrence = parseRecurrence({
    start: start.value,
    rule,
    intervalText,
    until: until.value,
  });
  const isRepeating = rule !== 'none';

  return (
    <>
      <DateTimeFields
        labelPrefix="Start"
        value={start.value}
        onChange={start.onChange}
        errorMessage={startState.error?.message}
      />
      {startState.isDirty && new Date(start.value) < now && (
        <Banner
          tone="warning"
          message={
            isRepeating
              ? 'The start has passed. Jobs are created from today on.'
              : 'The start has passed, so the job will be overdue straight away.'
          }
        />
      )}
      <FormChoiceField control={control} name="rule" label="Repeat" options={RULE_OPTIONS} />
      {rule === 'every_n' && (
        <FormTextField
          control={control}
          name="intervalText"
          label="Days between visits"
          inputMode="numeric"
          enterKeyHint="done"
        />
      )}
      {isRepeating && (
        <SwitchRow
          label="Set an end date"
          value={until.value !== null}
          onChange={(hasEnd) => until.onChange(hasEnd ? getDefaultUntil(start.value, now) : null)}
        />
      )}
      {recurrence.until !== null && (
        <DateField
          label="End date"
          hint="A job that falls on this date is included."
          value={recurrence.until}
          onChange={until.onChange}
          errorMessage={untilState.error?.message}
        />
      )}
      {(rule !== 'every_n' || recurrence.n !== null) && (
        <IconText icon="calendar-outline">{describeRecurrence(recurrence)}</IconText>
      )}
    </>
  );
}
