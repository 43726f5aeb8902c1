import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RecordLoader } from '@/components/setup/RecordLoader';
import { TaskTypeDraftProvider } from '@/components/setup/taskTypes/TaskTypeDraftProvider';

/** Puts the screen that saves the draft beneath a step that a link opens. */
export const unstable_settings = { anchor: 'index' };

export default function TaskTypeLayout(): ReactNode {
  const { taskTypeId } = useLocalSearchParams<{ taskTypeId: string }>();
  return (
    <RecordLoader table="task_types" id={taskTypeId}>
      {(taskType) => (
        <TaskTypeDraftProvider taskType={taskType}>
          <Stack screenOptions={{ headerShown: false }} />
        </TaskTypeDraftProvider>
      )}
    </RecordLoader>
  );
}
