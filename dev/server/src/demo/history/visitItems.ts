import { calculateActionDueDate, getStepAnswerId } from '@fieldvouch/domain';
import type { RiskLevelRow, SessionUser, StepRow } from '@fieldvouch/domain';
import {
  createActionItem,
  createAnswerItem,
  createAssetCheckItem,
  createClosureItem,
  createPhotoItem,
  createSignatureItem,
  createStartItem,
  createSubmitItem,
} from '@fieldvouch/fakes';
import type { ItemFixture } from '@fieldvouch/fakes';
import type { ContractRecords } from '../demoItems';
import { PASSING_VALUES } from './visits';
import type { DemoFinding } from './visits';

/** A `DemoVisit` with its records and times. */
export interface VisitPlan extends ContractRecords {
  job: { id: string };
  engineer: SessionUser;
  findings: DemoFinding[];
  riskLevels: RiskLevelRow[];
  startTime: Date;
  signOffTime: Date;
  /** When the job is reviewed and its actions are closed. */
  followUpTime: Date;
}

function findRiskLevelId({ riskLevels }: VisitPlan, finding?: DemoFinding): string | undefined {
  return riskLevels.find(({ score }) => score === finding?.riskScore)?.id;
}

function createStepItems(plan: VisitPlan, step: StepRow): ItemFixture[] {
  const { job, contract, findings } = plan;
  const { lat, lng } = plan.site;
  const answeredAt = plan.signOffTime.toISOString();
  if (step.answerKind === 'photo' && step.required) {
    const answerItem = createAnswerItem(job, step, { value: '', answeredAt, lat, lng });
    const photo = { stepAnswerId: answerItem.row.id, takenAt: answeredAt, lat, lng };
    return [answerItem, createPhotoItem(job, photo)];
  }

  const finding = findings.find(({ stepIndex }) => stepIndex === step.order);
  const defaultValue = step.answerKind === 'passfail' ? 'pass' : null;
  const value = finding?.value ?? PASSING_VALUES[contract.regime][step.order] ?? defaultValue;
  if (value === null) return [];
  const riskLevelId = findRiskLevelId(plan, finding);
  return [createAnswerItem(job, step, { value, riskLevelId, answeredAt, lat, lng })];
}

/** Returns the item that raises the finding's action, and its closure if it has one. */
function createFindingItems(
  plan: VisitPlan,
  finding: DemoFinding,
): { actionItem: ItemFixture; closureItems: ItemFixture[] } {
  const { job, taskType, engineer, signOffTime, followUpTime } = plan;
  const { stepIndex, riskScore, description, evidenceNote } = finding;
  const step = taskType.steps[stepIndex];
  if (!step) throw new Error(`Step not found: taskType=${taskType.name}, stepIndex=${stepIndex}`);

  const actionItem = createActionItem(job, {
    stepAnswerId: getStepAnswerId(job.id, step.id),
    stepKey: step.stepKey,
    description,
    riskLevelId: findRiskLevelId(plan, finding),
    ownerUserId: engineer.id,
    due: calculateActionDueDate(riskScore, signOffTime),
  });
  const closure = { evidenceNote, closedAt: followUpTime.toISOString() };
  return { actionItem, closureItems: evidenceNote ? [createClosureItem(actionItem, closure)] : [] };
}

/** Returns what the engineer pushes at `startTime`, `signOffTime` and `followUpTime`. */
export function createVisitItems(
  plan: VisitPlan,
): Record<'startItems' | 'signOffItems' | 'closureItems', ItemFixture[]> {
  const { job, taskType, assets, engineer, findings } = plan;
  const { lat, lng } = plan.site;
  const signedAt = plan.signOffTime.toISOString();
  const findingItems = findings.map((finding) => createFindingItems(plan, finding));
  const addLocation = (item: ItemFixture): ItemFixture => Object.assign(item, { lat, lng });
  return {
    startItems: [
      createStartItem(job, {
        startedAt: plan.startTime.toISOString(),
        startLat: lat,
        startLng: lng,
      }),
    ].map(addLocation),
    signOffItems: [
      ...taskType.steps.flatMap((step) => createStepItems(plan, step)),
      ...assets.map((asset) => createAssetCheckItem(job, asset, { checkedAt: signedAt, lat, lng })),
      ...findingItems.map(({ actionItem }) => actionItem),
      createSignatureItem(job, { signerName: engineer.displayName, signedAt, lat, lng }),
      createSubmitItem(job),
    ].map(addLocation),
    closureItems: findingItems.flatMap(({ closureItems }) => closureItems).map(addLocation),
  };
}
