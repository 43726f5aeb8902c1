import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import { selectAllUsers } from '@/database/queries/setup';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useNow } from '@/hooks/useNow';
import { formatDaysOverdue, formatRelativeDate } from '@/services/dateFormats';
import { FormChoiceField } from '../forms/FormChoiceField';
import type { FormBinding } from '../forms/FormTextField';
import { DateField } from '../ui/DateField';

/** Offers the active users, and the current owner even if deactivated. */
export function OwnerField<Values extends FieldValues>(
  binding: FormBinding<Values, Values>,
): ReactNode {
  const ownerUserId = useWatch(binding);
  const options = useLiveQuery(selectAllUsers)
    .filter((user) => user.active || user.id === ownerUserId)
    .map(({ id, displayName, active }) => ({
      value: id,
      label: active ? displayName : `${displayName} (deactivated)`,
    }));
  return <FormChoiceField {...binding} label="Owner" options={options} />;
}

export function DueDateField<Values extends FieldValues>(
  binding: FormBinding<Values, Values>,
): ReactNode {
  const now = useNow();
  const { field, fieldState } = useController(binding);
  return (
    <DateField
      label="Due date"
      value={field.value}
      onChange={field.onChange}
      hint={formatDaysOverdue(field.value, now) ?? `Due ${formatRelativeDate(field.value, now)}`}
      errorMessage={fieldState.error?.message}
    />
  );
}
