import type { Asset } from '@fieldvouch/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { selectAssetTemplateChoices, selectTaskTypeChoices } from '@/database/queries/setup';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useRecordId } from '@/hooks/useRecordId';
import { useServiceContext } from '@/hooks/useSession';
import { assetFormSchema } from '@/services/setup/formSchemas';
import { saveAsset } from '@/services/setup/sites';
import { createOption } from '../forms/choiceOptions';
import { FormCard } from '../forms/FormCard';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import { ChoiceField } from '../ui/ChoiceField';
import { createArchiveRemoval } from './archiveRemoval';

export function AssetForm({ siteId, asset }: { siteId: string; asset: Asset | null }): ReactNode {
  const context = useServiceContext();
  const form = useForm({
    resolver: zodResolver(assetFormSchema),
    defaultValues: {
      id: useRecordId(asset?.id),
      siteId: asset?.siteId ?? siteId,
      taskTypeId: asset?.taskTypeId ?? '',
      templateId: asset?.templateId ?? '',
      name: asset?.name ?? '',
      tag: asset?.tag ?? '',
    },
  });
  const { control } = form;
  const { field: taskTypeField, fieldState: taskTypeState } = useController({
    control,
    name: 'taskTypeId',
  });
  const { field: templateField } = useController({ control, name: 'templateId' });
  const taskTypes = useLiveQuery(selectTaskTypeChoices, asset?.taskTypeId ?? null);
  const templates = useLiveQuery(
    selectAssetTemplateChoices,
    taskTypeField.value,
    asset?.templateId,
  );

  function selectTaskType(taskTypeId: string): void {
    if (taskTypeId !== taskTypeField.value) templateField.onChange('');
    taskTypeField.onChange(taskTypeId);
  }

  /** Fills in the name too, unless the user has typed one. */
  function selectTemplate(templateId: string): void {
    const getTemplateName = (id: string): string =>
      templates.find((template) => template.id === id)?.name ?? '';
    const hasTypedName = !['', getTemplateName(templateField.value)].includes(
      form.getValues('name'),
    );
    if (templateId !== '' && !hasTypedName) {
      form.setValue('name', getTemplateName(templateId), { shouldValidate: true });
    }
    templateField.onChange(templateId);
  }

  return (
    <FormScreen
      title={asset ? 'Edit asset' : 'New asset'}
      form={form}
      onSubmit={(row) => saveAsset(context, row)}
      removal={asset && createArchiveRemoval(context, 'assets', asset)}
    >
      <FormCard>
        <ChoiceField
          label="Task type"
          hint={
            taskTypes.length === 0
              ? 'Add a task type in Setup first.'
              : 'The asset is checked on jobs of this type.'
          }
          options={taskTypes.map(createOption)}
          value={taskTypeField.value}
          onChange={selectTaskType}
          errorMessage={taskTypeState.error?.message}
        />
        {templates.length > 0 && (
          <ChoiceField
            label="Asset template (optional)"
            options={[{ value: '', label: 'None' }, ...templates.map(createOption)]}
            value={templateField.value}
            onChange={selectTemplate}
          />
        )}
        <FormTextField control={control} name="name" label="Asset name" />
        <FormTextField
          control={control}
          name="tag"
          label="Tag (optional)"
          hint="The code on its label."
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FormCard>
    </FormScreen>
  );
}
