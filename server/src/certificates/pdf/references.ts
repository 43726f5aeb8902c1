import type { Asset, Photo, RemedialAction } from '@fieldvouch/domain';
import type { Inspection } from '../inspection';

// Steps, actions and photos are numbered from 1, in the order of the inspection's arrays.

function describeStep({ stepOutcomes }: Inspection, stepIndex: number): string | null {
  const outcome = stepOutcomes[stepIndex];
  return outcome ? `Step ${stepIndex + 1}: ${outcome.step.prompt}` : null;
}

function describeAsset(asset: Asset | undefined): string | null {
  if (!asset) return null;
  return asset.tag === '' ? `Asset: ${asset.name}` : `Asset: ${asset.name} (${asset.tag})`;
}

/** Returns the step or asset that `action` was raised for, or null when it has neither. */
export function describeActionSource(
  inspection: Inspection,
  action: RemedialAction,
): string | null {
  const stepIndex = inspection.stepOutcomes.findIndex(
    ({ step, answer }) => step.stepKey === action.stepKey || answer?.id === action.stepAnswerId,
  );
  return (
    describeStep(inspection, stepIndex) ??
    describeAsset(inspection.assets.find(({ asset }) => asset.id === action.assetId)?.asset)
  );
}

/** Returns the action, step or asset that `photo` shows, or null when that row was deleted. */
export function describePhotoSubject(inspection: Inspection, photo: Photo): string | null {
  const { actions, assets, stepOutcomes } = inspection;
  const action = actions.find(({ id }) => id === photo.actionId);
  if (action) {
    const label = photo.isClosingEvidence ? 'Closing evidence for action' : 'Action';
    return `${label} ${actions.indexOf(action) + 1}: ${action.description}`;
  }
  const stepIndex = stepOutcomes.findIndex(({ answer }) => answer?.id === photo.stepAnswerId);
  return (
    describeStep(inspection, stepIndex) ??
    describeAsset(assets.find(({ check }) => check?.id === photo.assetCheckId)?.asset)
  );
}

/** Returns "See photos 2, 3", or null when no photo satisfies `isMatch`. */
export function formatPhotoReference(
  { photos }: Inspection,
  isMatch: (photo: Photo) => boolean,
): string | null {
  const photoNumbers = photos.flatMap((photo, index) => (isMatch(photo) ? index + 1 : []));
  if (photoNumbers.length === 0) return null;
  return `See ${photoNumbers.length === 1 ? 'photo' : 'photos'} ${photoNumbers.join(', ')}`;
}
