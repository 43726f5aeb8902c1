import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useRecordId } from '@/hooks/useRecordId';
import { assetTemplateDraftSchema } from '@/services/setup/formSchemas';
import { removeAssetTemplate, upsertAssetTemplate } from '@/services/setup/taskTypeDrafts';
import { FormCard } from '../../forms/FormCard';
import { FormScreen } from '../../forms/FormScreen';
import { FormTextField } from '../../forms/FormTextField';
import { useTaskTypeDraft } from './TaskTypeDraftProvider';

const REMOVE_CONFIRMATION = {
  title: 'Remove this template?',
  message: 'Assets that were made from it stay at their sites.',
  confirmLabel: 'Remove',
};

/** Edits one asset template of the draft, or adds one when none has `templateId`. */
export function AssetTemplateForm({ templateId }: { templateId: string }): ReactNode {
  const { assetTemplates, setAssetTemplates } = useTaskTypeDraft();
  const [template] = useState(() => assetTemplates.find(({ id }) => id === templateId));
  const form = useForm({
    resolver: zodResolver(assetTemplateDraftSchema),
    defaultValues: { id: useRecordId(template?.id), name: template?.name ?? '' },
  });

  return (
    <FormScreen
      title={template ? 'Edit asset template' : 'New asset template'}
      form={form}
      submitLabel="Done"
      onSubmit={(editedTemplate) =>
        setAssetTemplates(upsertAssetTemplate(assetTemplates, editedTemplate))
      }
      removal={
        template && {
          label: 'Remove template',
          createConfirmation: () => REMOVE_CONFIRMATION,
          removeRecord: () => setAssetTemplates(removeAssetTemplate(assetTemplates, templateId)),
        }
      }
    >
      <FormCard>
        <FormTextField
          control={form.control}
          name="name"
          label="Template name"
          hint="A kind of equipment. It is offered when someone adds an asset for this task type."
        />
      </FormCard>
    </FormScreen>
  );
}
