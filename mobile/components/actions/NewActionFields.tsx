import { calculateActionDueDate } from '@fieldvouch/domain';
import type { RiskLevel } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Control } from 'react-hook-form';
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
  const defaultDue = useController({ control, name: 'defaultDue' });
  const photos = useController({ control, name: 'photos' });

  /** The due date follows the risk until the user chooses another date. */
  function selectRiskLevel({ id, score }: RiskLevel): void {
    const riskDue = calculateActionDueDate(score, now);
    risk.field.onChange(id);
    if (due.field.value === defaultDue.field.value) {
      due.field.onChange(riskDue);
      defaultDue.field.onChange(riskDue);
    }
  }

  return (
    <>
      <RiskField
        label="Risk"
        riskLevelId={risk.field.value}
        onSelect={selectRiskLevel}
        hint={
          risk.field.value
            ? `To be put right by ${formatRelativeDate(due.field.value, now)}`
            : undefined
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
