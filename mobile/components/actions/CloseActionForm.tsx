import type { RemedialAction } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useRecentCoordinates } from '@/hooks/useRecentCoordinates';
import { usePermission } from '@/hooks/usePermission';
import { useServiceContext } from '@/hooks/useSession';
import { useSubmitCommand } from '@/hooks/useSubmitCommand';
import { closureValuesSchema, createClosureSchema } from '@/services/actions/actionForms';
import { closeAction } from '@/services/actions/updateAction';
import { FormCard } from '../forms/FormCard';
import { FormTextField } from '../forms/FormTextField';
import { closeScreen } from '../layout/navigation';
import { ScrollScreen } from '../layout/Screen';
import { ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { ActionDescription } from './ActionDescription';
import { PhotosField } from './PhotosField';
import { RestoredDraftBanner } from './RestoredDraftBanner';

export function CloseActionForm({ action }: { action: RemedialAction }): ReactNode {
  const context = useServiceContext();
  const isCameraDenied = usePermission('camera').status === 'denied';
  const { form, isRestored, saveOnce } = useDraftForm({
    draft: { key: `closeAction:${action.id}`, jobId: action.jobId, schema: closureValuesSchema },
    schema: createClosureSchema(isCameraDenied),
    defaultValues: { evidenceNote: '', photos: [] },
    onSaved: closeScreen,
  });
  const photos = useController({ control: form.control, name: 'photos' });
  const submitCommand = useSubmitCommand(form, (values) =>
    saveOnce(() => closeAction(context, action.id, values)),
  );
  // The footer repeats this error, because the keyboard can cover the field.
  const photoErrorMessage = isCameraDenied ? null : (photos.fieldState.error?.message ?? null);
  useRecentCoordinates();

  return (
    <ScrollScreen
      title="Close action"
      footer={
        <>
          <ErrorBanner message={submitCommand.errorMessage ?? photoErrorMessage} />
          <Button label="Close action" onPress={submitCommand.run} />
        </>
      }
    >
      {isRestored && <RestoredDraftBanner />}
      <FormCard>
        <ActionDescription description={action.description} numberOfLines={3} />
        <FormTextField
          control={form.control}
          name="evidenceNote"
          label="What was done?"
          multiline
        />
        <PhotosField
          label="Photo of the finished work"
          hint={
            isCameraDenied
              ? 'Without the camera, you can close this with the note alone.'
              : undefined
          }
          photos={photos.field.value}
          onChange={photos.field.onChange}
          errorMessage={photoErrorMessage}
        />
      </FormCard>
      <Text variant="secondary">
        Closing records your name and the time. A closed action cannot be reopened.
      </Text>
    </ScrollScreen>
  );
}
