import { useState } from 'react';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { selectRiskLevelChoices } from '@/database/queries/setup';
import { useCommand } from '@/hooks/useCommand';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useRecentCoordinates } from '@/hooks/useRecentCoordinates';
import { useNow } from '@/hooks/useNow';
import { useRecordId } from '@/hooks/useRecordId';
import { useAdapters } from '@/hooks/useRuntime';
import { useServiceContext } from '@/hooks/useSession';
import { useSubmitCommand } from '@/hooks/useSubmitCommand';
import { createAlreadyRaisedNote } from '@/services/actions/actionDecisions';
import {
  createPromptSchema,
  getDefaultPromptValues,
  promptValuesSchema,
} from '@/services/actions/actionForms';
import { getSubjectTarget } from '@/services/actions/actionSubjects';
import type { ActionSubject } from '@/services/actions/actionSubjects';
import { raiseAction, saveNoActionNote } from '@/services/actions/raiseAction';
import { FormCard } from '../forms/FormCard';
import { FormTextField } from '../forms/FormTextField';
import { closeScreen } from '../layout/navigation';
import { ScrollScreen } from '../layout/Screen';
import { ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/ChipGroup';
import { NewActionFields } from './NewActionFields';
import { OpenSubjectActions } from './OpenSubjectActions';
import { RestoredDraftBanner } from './RestoredDraftBanner';
import { SubjectCard } from './SubjectCard';

const DECISION_OPTIONS = [
  { value: 'action', label: 'New action' },
  { value: 'noAction', label: 'No action' },
];

export function ActionPrompt({ subject }: { subject: ActionSubject }): ReactNode {
  const adapters = useAdapters();
  const context = useServiceContext();
  const now = useNow();
  const hasRiskLevels = useLiveQuery(selectRiskLevelChoices).length > 0;
  const actionId = useRecordId(undefined);
  const [defaultValues] = useState(() => getDefaultPromptValues(context, subject));
  const target = getSubjectTarget(subject);
  const { jobId, stepId, assetId } = target;
  const { form, isRestored, saveOnce } = useDraftForm({
    draft: {
      key: `raiseAction:${jobId}:${stepId ?? assetId ?? 'hazard'}`,
      jobId,
      schema: promptValuesSchema,
    },
    schema: createPromptSchema(hasRiskLevels, now),
    defaultValues,
    onSaved: closeScreen,
  });
  const { field: decision } = useController({ control: form.control, name: 'decision' });
  const isNewAction = decision.value === 'action';
  useRecentCoordinates();

  async function saveNote(noActionNote: string): Promise<void> {
    const { description, photos } = form.getValues();
    const isActionUntouched = description === defaultValues.description && photos.length === 0;
    const isConfirmed =
      isActionUntouched ||
      (await adapters.requestConfirmation({
        title: 'Discard the action you started?',
        message: 'Its description and photos will not be saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (isConfirmed) saveOnce(() => saveNoActionNote(context, target, noActionNote));
  }

  const alreadyRaisedCommand = useCommand(saveNote);
  const submitCommand = useSubmitCommand(form, (values) =>
    isNewAction
      ? saveOnce(() => raiseAction(context, subject, { ...values, id: actionId }))
      : saveNote(values.noActionNote),
  );
  // A failed submit scrolls only to a text input, so the footer repeats the other fields' errors.
  const unfocusableError = form.formState.errors.riskLevelId ?? form.formState.errors.due;

  return (
    <ScrollScreen
      title="Raise action"
      footer={
        <>
          <ErrorBanner message={submitCommand.errorMessage ?? alreadyRaisedCommand.errorMessage} />
          {isNewAction && <ErrorBanner message={unfocusableError?.message ?? null} />}
          <Button label={isNewAction ? 'Create action' : 'Save note'} onPress={submitCommand.run} />
        </>
      }
    >
      {isRestored && <RestoredDraftBanner />}
      <SubjectCard subject={subject} />
      <OpenSubjectActions
        subject={subject}
        onAlreadyRaised={(action) => alreadyRaisedCommand.run(createAlreadyRaisedNote(action))}
      />
      {subject.kind !== 'hazard' && (
        <ChipGroup
          label="Decision"
          options={DECISION_OPTIONS}
          value={decision.value}
          onChange={decision.onChange}
        />
      )}
      <FormCard>
        {isNewAction ? (
          <NewActionFields control={form.control} />
        ) : (
          <FormTextField
            control={form.control}
            name="noActionNote"
            label="Why is no action needed?"
            hint="Your supervisor reads this when reviewing the job."
            multiline
            autoFocus
          />
        )}
      </FormCard>
    </ScrollScreen>
  );
}
