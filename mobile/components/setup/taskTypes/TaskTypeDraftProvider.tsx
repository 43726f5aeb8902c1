import type { TaskType } from '@fieldvouch/domain';
import { createContext, use, useState } from 'react';
import type { ReactNode } from 'react';
import { useServiceContext } from '@/hooks/useSession';
import type { AssetTemplateDraft, StepDraft, TaskTypeDraft } from '@/services/setup/formSchemas';
import { loadTaskTypeDraft } from '@/services/setup/taskTypes';

interface DraftState {
  /** Null for a new task type. */
  savedTaskType: TaskType | null;
  initialDraft: TaskTypeDraft;
  steps: StepDraft[];
  setSteps: (steps: StepDraft[]) => void;
  assetTemplates: AssetTemplateDraft[];
  setAssetTemplates: (assetTemplates: AssetTemplateDraft[]) => void;
}

const DraftContext = createContext<DraftState | null>(null);

/** Holds the unsaved steps and asset templates, which several screens edit before one Save. */
export function TaskTypeDraftProvider({
  taskType,
  children,
}: {
  taskType: TaskType | null;
  children: ReactNode;
}): ReactNode {
  const { database, adapters } = useServiceContext();
  const [initialDraft] = useState<TaskTypeDraft>(() =>
    taskType
      ? loadTaskTypeDraft(database, taskType)
      : { id: adapters.createId(), name: '', certificateTitle: '', steps: [], assetTemplates: [] },
  );
  const [steps, setSteps] = useState(initialDraft.steps);
  const [assetTemplates, setAssetTemplates] = useState(initialDraft.assetTemplates);
  return (
    <DraftContext
      value={{
        savedTaskType: taskType,
        initialDraft,
        steps,
        setSteps,
        assetTemplates,
        setAssetTemplates,
      }}
    >
      {children}
    </DraftContext>
  );
}

export function useTaskTypeDraft(): DraftState {
  const draftState = use(DraftContext);
  if (!draftState) throw new Error('DraftContext has no provider');
  return draftState;
}
