import { MAX_TEXT_LENGTH, requiresAction } from '@fieldvouch/domain';
import type { AssetCheck, RemedialAction, RiskLevel, StepOutcome } from '@fieldvouch/domain';
import type { JobDetails } from '@/database/queries/jobs';
import { formatDate } from '../dateFormats';

/**
 * Returns the steps that need an action or a "no action" note and have neither. `riskLevels` must
 * include the archived levels that the answers refer to.
 */
export function findUndecidedSteps(details: JobDetails, riskLevels: RiskLevel[]): StepOutcome[] {
  return details.outcomes.filter(({ answer, result }) => {
    if (answer === null || answer.noActionNote !== null) return false;
    const riskLevel = riskLevels.find(({ id }) => id === answer.riskLevelId) ?? null;
    const hasAction = details.actions.some((action) => action.stepAnswerId === answer.id);
    return requiresAction(result, riskLevel) && !hasAction;
  });
}

/** Returns the missing and defective checks that have neither an action nor a "no action" note. */
export function findUndecidedAssetChecks(details: JobDetails): AssetCheck[] {
  return details.assetChecks.filter(
    (check) =>
      check.result !== 'checked' &&
      check.noActionNote === null &&
      !details.actions.some((action) => action.assetId === check.assetId),
  );
}

/** Returns the "no action" note that refers to the open `earlierAction`. */
export function createAlreadyRaisedNote(earlierAction: RemedialAction): string {
  const note = `Already raised on ${formatDate(earlierAction.createdAt)}: ${earlierAction.description}`;
  return note.slice(0, MAX_TEXT_LENGTH);
}
