import { calculateActionDueDate } from '@fieldvouch/domain';
import type { RiskLevel } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { findRecord } from '@/database/records';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useNow } from '@/hooks/useNow';
import type { PromptValues } from '@/services/actions/actionForms';
import { formatRelativeDate } from '@/services/dateFormats';
import { FormTextField } from '../forms/FormTextField';
import { RiskField } from '../risks/RiskField';
import { DueDateField, OwnerField } from './AssignmentFields';
import { PhotosField } from './PhotosField';

export function NewActionFields({ control }: { control: Control<PromptValues> }): ReactNode {
  const now = useNow();
  const risk = useController({ control, name: 'riskLevelId' });
  const due = useController({ control, name: 'due' });
  const photos = useController({ control, name: 'photos' });
  const riskLevel = useLiveQuery(findRecord<'risk_levels'>, 'risk_levels', risk.field.value);

  /** The due date follows the risk until the user chooses another date. */
  function selectRiskLevel({ id, score }: RiskLevel): void {
    const isDefaultDue = due.field.value === calculateActionDueDate(riskLevel?.score ?? null, now);
    risk.field.onChange(id);
    if (isDefaultDue) due.field.onChange(calculateActionDueDate(score, now));
  }

  return (
    <>
      <RiskField
        label="Risk"
        riskLevelId={risk.field.value}
        onSelect={selectRiskLevel}
        hint={
          riskLevel ? `To be put right by ${formatRelativeDate(due.field.value, now)}` : undefined
        }
        errorMessage={risk.fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="What is wrong, and where?"
        multiline
      />
      <PhotosField label="Photos" photos={photos.field.value} onChange={photos.field.onChange} />
      <OwnerField control={control} name="ownerUserId" />
      <DueDateField control={control} name="due" />
    </>
  );
}
