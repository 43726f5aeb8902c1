import { answerKindSchema } from '@fieldvouch/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useRecordId } from '@/hooks/useRecordId';
import { stepFormSchema } from '@/services/setup/formSchemas';
import { removeStep, upsertStep } from '@/services/setup/taskTypeDrafts';
import { formatTypedNumber } from '@/services/setup/typedNumbers';
import { FormCard } from '../../forms/FormCard';
import { FormChoiceField } from '../../forms/FormChoiceField';
import { FormScreen } from '../../forms/FormScreen';
import { FormSignedNumberField } from '../../forms/FormSignedNumberField';
import { FormSwitchRow } from '../../forms/FormSwitchRow';
import { FormTextField } from '../../forms/FormTextField';
import { ANSWER_KIND_LABELS } from './answerKindLabels';
import { useTaskTypeDraft } from './TaskTypeDraftProvider';

const ANSWER_KIND_OPTIONS = answerKindSchema.options.map((answerKind) => ({
  value: answerKind,
  label: ANSWER_KIND_LABELS[answerKind],
}));

const REMOVE_CONFIRMATION = {
  title: 'Remove this step?',
  message: 'Jobs that have already started keep it.',
  confirmLabel: 'Remove',
};

/** Edits one step of the draft, or adds one when no step has `stepKey`. */
export function StepForm({ stepKey }: { stepKey: string }): ReactNode {
  const { steps, setSteps } = useTaskTypeDraft();
  const [step] = useState(() => steps.find((candidate) => candidate.stepKey === stepKey));
  const lastPosition = step ? steps.length : steps.length + 1;
  const form = useForm({
    resolver: zodResolver(stepFormSchema),
    defaultValues: {
      stepKey: useRecordId(step?.stepKey),
      prompt: step?.prompt ?? '',
      answerKind: step?.answerKind ?? 'passfail',
      min: formatTypedNumber(step?.min ?? null),
      max: formatTypedNumber(step?.max ?? null),
      unit: step?.unit ?? '',
      required: step?.required ?? true,
      allowRisk: step?.allowRisk ?? true,
      position: String(step ? steps.indexOf(step) + 1 : lastPosition),
    },
  });
  const { control } = form;
  const answerKind = useWatch({ control, name: 'answerKind' });

  return (
    <FormScreen
      title={step ? 'Edit step' : 'New step'}
      form={form}
      submitLabel="Done"
      onSubmit={({ position, ...editedStep }) =>
        setSteps(upsertStep(steps, editedStep, position - 1))
      }
      removal={
        step && {
          label: 'Remove step',
          createConfirmation: () => REMOVE_CONFIRMATION,
          removeRecord: () => setSteps(removeStep(steps, stepKey)),
        }
      }
    >
      <FormCard>
        <FormTextField
          control={control}
          name="prompt"
          label="Prompt"
          hint="What the engineer checks or records."
          multiline
        />
        <FormChoiceField
          control={control}
          name="answerKind"
          label="Answer"
          options={ANSWER_KIND_OPTIONS}
        />
        {answerKind === 'number' && (
          <>
            <FormSignedNumberField
              control={control}
              name="min"
              pairedName="max"
              label="Minimum (optional)"
              hint="A lower reading fails."
            />
            <FormSignedNumberField
              control={control}
              name="max"
              pairedName="min"
              label="Maximum (optional)"
              hint="A higher reading fails."
            />
            <FormTextField
              control={control}
              name="unit"
              label="Unit (optional)"
              autoCapitalize="none"
              autoCorrect={false}
            />
          </>
        )}
      </FormCard>
      <FormCard>
        <FormSwitchRow
          control={control}
          name="required"
          label="Required"
          hint="The job cannot be submitted without it."
        />
        <FormSwitchRow control={control} name="allowRisk" label="Offer a risk rating" />
        {lastPosition > 1 && (
          <FormTextField
            control={control}
            name="position"
            label="Position"
            hint={`From 1 to ${lastPosition}.`}
            inputMode="numeric"
            selectTextOnFocus
          />
        )}
      </FormCard>
    </FormScreen>
  );
}
