import { formatCount } from '@fieldvouch/domain';
import type { TaskType } from '@fieldvouch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { SetupList } from '@/components/setup/SetupList';
import { IconText } from '@/components/ui/IconText';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { WrapRow } from '@/components/ui/WrapRow';
import {
  selectActiveTaskTypes,
  selectAssetTemplateChoices,
  selectSteps,
} from '@/database/queries/setup';
import { useLiveQuery } from '@/hooks/useLiveQuery';

function TaskTypeSummary({ taskType }: { taskType: TaskType }): ReactNode {
  const steps = useLiveQuery(selectSteps, taskType.id, taskType.version);
  const assetTemplates = useLiveQuery(selectAssetTemplateChoices, taskType.id);
  return (
    <>
      <Text variant="title">{taskType.name}</Text>
      <WrapRow>
        <IconText icon="list-outline">{formatCount(steps.length, 'step')}</IconText>
        <IconText icon="cube-outline">
          {formatCount(assetTemplates.length, 'asset template')}
        </IconText>
      </WrapRow>
      <Pill label={`Version ${taskType.version}`} tone="information" icon="layers-outline" />
    </>
  );
}

export default function TaskTypesScreen(): ReactNode {
  const taskTypes = useLiveQuery(selectActiveTaskTypes);
  return (
    <SetupList
      title="Task types"
      addLabel="Add task type"
      records={taskTypes}
      getSearchFields={(taskType) => [taskType.name]}
      onOpen={(taskTypeId) => router.navigate(`/setup/task-types/${taskTypeId}`)}
      renderCardContent={(taskType) => <TaskTypeSummary taskType={taskType} />}
      emptyState={{
        icon: 'list-outline',
        title: 'No task types yet',
        message: 'Add each kind of inspection that you do, with its steps.',
      }}
    />
  );
}
