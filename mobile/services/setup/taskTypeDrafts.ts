import { isSameName, MAX_ASSET_TEMPLATE_COUNT, MAX_STEP_COUNT } from '@fieldvouch/domain';
import { compareNames } from '@/database/queries/setup';
import { UserFacingError } from '../errorMessages';
import { FieldError } from '../fieldError';
import { stepDraftSchema } from './formSchemas';
import type { AssetTemplateDraft, StepDraft, TaskTypeDraft } from './formSchemas';

export const STEP_LIMIT_MESSAGE = `A task type can have up to ${MAX_STEP_COUNT} steps.`;
export const ASSET_TEMPLATE_LIMIT_MESSAGE = `A task type can have up to ${MAX_ASSET_TEMPLATE_COUNT} asset templates.`;

/** Parsing a step puts its keys in the schema's order. */
function serialiseDraft({ name, certificateTitle, steps, assetTemplates }: TaskTypeDraft): string {
  return JSON.stringify([
    name,
    certificateTitle,
    steps.map((step) => stepDraftSchema.parse(step)),
    assetTemplates.map((template) => `${template.id} ${template.name}`).sort(),
  ]);
}

export function isSameDraft(left: TaskTypeDraft, right: TaskTypeDraft): boolean {
  return serialiseDraft(left) === serialiseDraft(right);
}

export function removeStep(steps: StepDraft[], stepKey: string): StepDraft[] {
  return steps.filter((step) => step.stepKey !== stepKey);
}

/** Adds, replaces or moves `step`, by its `stepKey`. An `index` past the end appends it. */
export function upsertStep(steps: StepDraft[], step: StepDraft, index: number): StepDraft[] {
  const otherSteps = removeStep(steps, step.stepKey);
  if (otherSteps.length >= MAX_STEP_COUNT) throw new UserFacingError(STEP_LIMIT_MESSAGE);
  return [...otherSteps.slice(0, index), step, ...otherSteps.slice(index)];
}

export function removeAssetTemplate(
  templates: AssetTemplateDraft[],
  id: string,
): AssetTemplateDraft[] {
  return templates.filter((template) => template.id !== id);
}

export function upsertAssetTemplate(
  templates: AssetTemplateDraft[],
  template: AssetTemplateDraft,
): AssetTemplateDraft[] {
  const otherTemplates = removeAssetTemplate(templates, template.id);
  if (otherTemplates.length >= MAX_ASSET_TEMPLATE_COUNT) {
    throw new UserFacingError(ASSET_TEMPLATE_LIMIT_MESSAGE);
  }
  if (otherTemplates.some(({ name }) => isSameName(name, template.name))) {
    throw new FieldError('name', 'Another asset template has this name');
  }
  return [...otherTemplates, template].sort(compareNames);
}
