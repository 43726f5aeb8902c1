import type { Job } from '@fieldvouch/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { selectAssetTemplateChoices } from '@/database/queries/setup';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useRecordId } from '@/hooks/useRecordId';
import { useServiceContext } from '@/hooks/useSession';
import { addAsset } from '@/services/assets/addAsset';
import { assetFormSchema } from '@/services/setup/formSchemas';
import { FormCard } from '../forms/FormCard';
import { FormChoiceField } from '../forms/FormChoiceField';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';

interface Props {
  job: Job;
  /** The asset template that supplies the default name and type. */
  templateId?: string;
}

export function AddAssetForm({ job, templateId }: Props): ReactNode {
  const context = useServiceContext();
  const assetId = useRecordId(undefined);
  const templates = useLiveQuery(selectAssetTemplateChoices, job.taskTypeId);
  const template = templates.find(({ id }) => id === templateId);
  const form = useForm({
    resolver: zodResolver(assetFormSchema),
    defaultValues: {
      id: assetId,
      siteId: job.siteId,
      taskTypeId: job.taskTypeId,
      templateId: template?.id ?? '',
      name: template?.name ?? '',
      tag: '',
    },
  });

  return (
    <FormScreen
      title="New asset"
      form={form}
      submitLabel="Add asset"
      onSubmit={(row) => addAsset(context, row)}
    >
      <FormCard>
        <FormTextField
          control={form.control}
          name="name"
          label="Name"
          hint="Say what it is and where to find it."
          autoFocus={!template}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('tag')}
        />
        <FormTextField
          control={form.control}
          name="tag"
          label="Tag"
          hint="As on its label, if it has one."
          autoFocus={Boolean(template)}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
        />
        {templates.length > 0 && (
          <FormChoiceField
            control={form.control}
            name="templateId"
            label="Asset type"
            options={[
              ...templates.map(({ id, name }) => ({ value: id, label: name })),
              { value: '', label: 'Other' },
            ]}
          />
        )}
      </FormCard>
    </FormScreen>
  );
}
