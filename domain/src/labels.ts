import { isPassFailValue } from './rules/answers';
import type { StepResult } from './rules/answers';
import type { AssetResult, JobStatus, Role } from './schemas/enums';
import type { Coordinates } from './schemas/fields';
import type { StepTemplate } from './schemas/setupRecords';

// Text for users that the app, the CSV, the PDFs and the portal must word identically.

export const ROLE_LABELS: Record<Role, string> = {
  engineer: 'Engineer',
  supervisor: 'Supervisor',
  admin: 'Administrator',
};

export const JOB_STATUS_LABELS: Record<JobStatus, string> = {
  scheduled: 'Scheduled',
  in_progress: 'In progress',
  submitted: 'Submitted',
  returned: 'Returned',
  approved: 'Approved',
  published: 'Published',
};

export const STEP_RESULT_LABELS: Record<StepResult, string> = {
  pass: 'Pass',
  fail: 'Fail',
  na: 'N/A',
  recorded: 'Recorded',
  unanswered: 'Not answered',
};

export const ASSET_RESULT_LABELS: Record<AssetResult, string> = {
  checked: 'Checked',
  missing: 'Missing',
  defective: 'Defective',
};

/** Returns "1 photo" or "3 photos". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Rounds to a whole percentage, but never up to 100%, which would hide a failed step. */
export function formatPercentage(percentage: number): string {
  return `${percentage < 100 ? Math.min(99, Math.round(percentage)) : 100}%`;
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return lat === null || lng === null ? 'No location' : `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

function appendUnit(value: string | number, unit: string | null): string {
  return unit === null ? String(value) : `${value} ${unit}`;
}

/** Returns the allowed range of a number step, or null when it has no limits. */
export function formatLimits({
  min,
  max,
  unit,
}: Pick<StepTemplate, 'min' | 'max' | 'unit'>): string | null {
  if (min === null) return max === null ? null : `${appendUnit(max, unit)} or less`;
  if (max === null) return `${appendUnit(min, unit)} or more`;
  return min === max ? `exactly ${appendUnit(min, unit)}` : `${min} to ${appendUnit(max, unit)}`;
}

/** Returns a wire-format answer `value` as users read it. An empty value stays empty. */
export function formatAnswerValue(
  step: Pick<StepTemplate, 'answerKind' | 'unit'>,
  value: string,
): string {
  if (value === '' || step.answerKind === 'text') return value;
  return isPassFailValue(value) ? STEP_RESULT_LABELS[value] : appendUnit(value, step.unit);
}
