import { MAX_ASSET_TEMPLATE_COUNT, MAX_STEP_COUNT } from '@fieldvouch/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useAdapters } from '@/hooks/useRuntime';
import { useServiceContext } from '@/hooks/useSession';
import { useSubmitCommand } from '@/hooks/useSubmitCommand';
import { taskTypeFormSchema } from '@/services/setup/formSchemas';
import {
  ASSET_TEMPLATE_LIMIT_MESSAGE,
  isSameDraft,
  STEP_LIMIT_MESSAGE,
} from '@/services/setup/taskTypeDrafts';
import { replacesNewerVersion, saveTaskType } from '@/services/setup/taskTypes';
import { FormCard } from '../../forms/FormCard';
import { FormTextField } from '../../forms/FormTextField';
import { RemovalButton } from '../../forms/RemovalButton';
import { closeScreen } from '../../layout/navigation';
import { Screen } from '../../layout/Screen';
import { ErrorBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { WrapRow } from '../../ui/WrapRow';
import { createArchiveRemoval } from '../archiveRemoval';
import { NEW_RECORD_ID } from '../RecordLoader';
import { DraftList } from './DraftList';
import type { DraftSection } from './DraftList';
import { useTaskTypeDraft } from './TaskTypeDraftProvider';

const REPLACE_CONFIRMATION = {
  title: 'Replace the newer version?',
  message:
    'Someone else saved this task type while you were editing it. Saving yours undoes their changes.',
  confirmLabel: 'Save mine',
  isDestructive: true,
};

export function TaskTypeForm(): ReactNode {
  const context = useServiceContext();
  const adapters = useAdapters();
  const { savedTaskType, initialDraft, steps, assetTemplates } = useTaskTypeDraft();
  const { id, name, certificateTitle } = initialDraft;
  const [section, setSection] = useState<DraftSection>('steps');
  const form = useForm({
    resolver: zodResolver(taskTypeFormSchema),
    defaultValues: { id, name, certificateTitle },
  });
  const { isDirty, isSubmitted } = form.formState;
  const hasListEdits = useMemo(
    () => !isSameDraft(initialDraft, { ...initialDraft, steps, assetTemplates }),
    [initialDraft, steps, assetTemplates],
  );
  const { allowExit } = useDiscardGuard(isDirty || hasListEdits);
  const addition =
    section === 'steps'
      ? {
          label: 'Add step',
          isAtLimit: steps.length >= MAX_STEP_COUNT,
          limitMessage: STEP_LIMIT_MESSAGE,
        }
      : {
          label: 'Add template',
          isAtLimit: assetTemplates.length >= MAX_ASSET_TEMPLATE_COUNT,
          limitMessage: ASSET_TEMPLATE_LIMIT_MESSAGE,
        };

  function closeForm(): void {
    allowExit();
    closeScreen();
  }

  function openItem(key: string): void {
    const routeId = savedTaskType?.id ?? NEW_RECORD_ID;
    router.navigate(`/setup/task-types/${routeId}/${section}/${encodeURIComponent(key)}`);
  }

  const saveCommand = useSubmitCommand(form, async (fields) => {
    if (steps.length === 0) return setSection('steps');
    const draft = { ...fields, steps, assetTemplates };
    const needsConfirmation = replacesNewerVersion(
      context.database,
      draft,
      savedTaskType?.version ?? 0,
    );
    if (needsConfirmation && !(await adapters.requestConfirmation(REPLACE_CONFIRMATION))) return;
    saveTaskType(context, draft);
    closeForm();
  });

  return (
    <Screen
      title={savedTaskType ? 'Edit task type' : 'New task type'}
      footer={
        <>
          <ErrorBanner
            message={
              isSubmitted && steps.length === 0
                ? 'Add at least one step.'
                : saveCommand.errorMessage
            }
          />
          {addition.isAtLimit && <Text variant="secondary">{addition.limitMessage}</Text>}
          <WrapRow style={styles.buttons}>
            <Button
              variant="secondary"
              icon="add-outline"
              label={addition.label}
              isDisabled={addition.isAtLimit}
              onPress={() => openItem(NEW_RECORD_ID)}
              style={styles.button}
            />
            <Button label="Save" onPress={saveCommand.run} style={styles.button} />
          </WrapRow>
        </>
      }
    >
      <DraftList
        section={section}
        onSectionChange={setSection}
        onOpen={openItem}
        header={
          <FormCard>
            <FormTextField control={form.control} name="name" label="Task type name" />
            <FormTextField
              control={form.control}
              name="certificateTitle"
              label="Certificate title"
              hint="The heading of its certificates."
            />
            {savedTaskType && (
              <Text variant="secondary">
                Saving a change makes version {savedTaskType.version + 1}. Jobs that have started
                keep their steps.
              </Text>
            )}
          </FormCard>
        }
        footer={
          savedTaskType && (
            <RemovalButton
              removal={createArchiveRemoval(context, 'task_types', savedTaskType)}
              onRemoved={closeForm}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ buttons: { alignItems: 'stretch' }, button: { flexGrow: 1 } });
