import type {
  Asset,
  AssetCheck,
  RemedialAction,
  RiskLevel,
  StepAnswer,
  StepOutcome,
} from '@fieldvouch/domain';
import type { JobAsset } from '../assets/jobAssets';

interface BaseFinding {
  id: string;
  isFailed: boolean;
  /** The highest of the answer's risk level and those of the open `actions`. */
  riskLevel: RiskLevel | null;
  actions: RemedialAction[];
}

export interface StepFinding extends BaseFinding, StepOutcome {
  kind: 'step';
  answer: StepAnswer;
  /** Starts at 1. */
  stepNumber: number;
}

export interface AssetFinding extends BaseFinding {
  kind: 'asset';
  asset: Asset;
  check: AssetCheck;
}

/** An action that belongs to none of the job's answers or asset checks. */
export interface HazardFinding extends BaseFinding {
  kind: 'hazard';
  description: string;
}

export type Finding = StepFinding | AssetFinding | HazardFinding;

interface JobResults {
  outcomes: StepOutcome[];
  jobAssets: JobAsset[];
  actions: RemedialAction[];
}

/** Sorts the levels that trigger an action first, then by descending score, and null last. */
function compareRiskLevels(left: RiskLevel | null, right: RiskLevel | null): number {
  return (
    Number(right?.triggersAction ?? false) - Number(left?.triggersAction ?? false) ||
    (right?.score ?? 0) - (left?.score ?? 0)
  );
}

function findHighestRiskLevel(
  riskLevels: RiskLevel[],
  actions: RemedialAction[],
  answer?: StepAnswer,
): RiskLevel | null {
  const openActions = actions.filter(({ status }) => status === 'open');
  const riskLevelIds = [answer?.riskLevelId, ...openActions.map(({ riskLevelId }) => riskLevelId)];
  const usedLevels = riskLevels.filter(({ id }) => riskLevelIds.includes(id));
  return usedLevels.sort(compareRiskLevels)[0] ?? null;
}

function assessSteps(results: JobResults, riskLevels: RiskLevel[]): StepFinding[] {
  return results.outcomes.flatMap(({ answer, ...outcome }, index) => {
    if (answer === null) return [];
    const actions = results.actions.filter(({ stepAnswerId }) => stepAnswerId === answer.id);
    return {
      ...outcome,
      kind: 'step',
      id: answer.id,
      isFailed: outcome.result === 'fail',
      riskLevel: findHighestRiskLevel(riskLevels, actions, answer),
      actions,
      answer,
      stepNumber: index + 1,
    };
  });
}

function assessAssets(results: JobResults, riskLevels: RiskLevel[]): AssetFinding[] {
  return results.jobAssets.flatMap(({ asset, check }) => {
    if (check === null) return [];
    const actions = results.actions.filter(({ assetId }) => assetId === asset.id);
    return {
      kind: 'asset',
      id: check.id,
      isFailed: check.result !== 'checked',
      riskLevel: findHighestRiskLevel(riskLevels, actions),
      actions,
      asset,
      check,
    };
  });
}

function assessHazard(action: RemedialAction, riskLevels: RiskLevel[]): HazardFinding {
  return {
    kind: 'hazard',
    id: action.id,
    isFailed: false,
    riskLevel: findHighestRiskLevel(riskLevels, [action]),
    actions: [action],
    description: action.description,
  };
}

/** Returns the steps, assets and hazards that failed or have a high risk, highest risk first. */
export function listFindings(results: JobResults, riskLevels: RiskLevel[]): Finding[] {
  const subjects = [...assessSteps(results, riskLevels), ...assessAssets(results, riskLevels)];
  const hazards = results.actions
    .filter((action) => !subjects.some(({ actions }) => actions.includes(action)))
    .map((action) => assessHazard(action, riskLevels));
  return [...subjects, ...hazards]
    .filter(({ isFailed, riskLevel }) => isFailed || riskLevel?.triggersAction)
    .sort((left, right) => compareRiskLevels(left.riskLevel, right.riskLevel));
}
