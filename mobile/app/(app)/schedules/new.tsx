import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { createOption, createSiteOptions } from '@/components/forms/choiceOptions';
import { FormChoiceField } from '@/components/forms/FormChoiceField';
import { ScheduleFormScreen } from '@/components/schedules/ScheduleFormScreen';
import { SetupNeededScreen } from '@/components/schedules/SetupNeededScreen';
import { selectActiveSites, selectActiveTaskTypes } from '@/database/queries/setup';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useServiceContext } from '@/hooks/useSession';
import { createScheduleFormValues } from '@/services/schedules/scheduleForm';

export default function NewScheduleScreen(): ReactNode {
  const { adapters, clock } = useServiceContext();
  const siteOptions = createSiteOptions(useLiveQuery(selectActiveSites));
  const taskTypeOptions = useLiveQuery(selectActiveTaskTypes).map(createOption);
  const [defaultValues] = useState(() =>
    createScheduleFormValues(adapters.createId(), clock.now()),
  );
  if (siteOptions.length === 0) return <SetupNeededScreen missingRecord="site" />;
  if (taskTypeOptions.length === 0) return <SetupNeededScreen missingRecord="task type" />;

  return (
    <ScheduleFormScreen
      title="New schedule"
      defaultValues={defaultValues}
      renderSubject={(control) => (
        <>
          <FormChoiceField control={control} name="siteId" label="Site" options={siteOptions} />
          <FormChoiceField
            control={control}
            name="taskTypeId"
            label="Task type"
            options={taskTypeOptions}
          />
        </>
      )}
      onClose={() => router.replace(`/schedules/${defaultValues.id}`)}
    />
  );
}
