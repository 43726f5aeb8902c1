import { assetResultSchema } from '@fieldvouch/domain';
import type { AssetResult, Job } from '@fieldvouch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCommand } from '@/hooks/useCommand';
import { useAdapters } from '@/hooks/useRuntime';
import { useServiceContext } from '@/hooks/useSession';
import { isAssetUndecided } from '@/services/assets/assetChecklist';
import type { ChecklistItem } from '@/services/assets/assetChecklist';
import {
  addAssetPhoto,
  canClearAssetCheck,
  clearAssetCheck,
  markAsset,
} from '@/services/assets/assetChecks';
import { formatAssetName } from '@/services/assets/jobAssets';
import { canDeleteJobPhoto, deleteJobPhoto } from '@/services/jobs/jobPhotos';
import { ResultButtons } from '../jobs/ResultButtons';
import { AddPhotoButton } from '../photos/AddPhotoButton';
import { PhotoGrid } from '../photos/PhotoGrid';
import { Banner, ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { AssetCard } from './AssetCard';
import { AssetDecision } from './AssetDecision';

interface Props {
  job: Job;
  item: ChecklistItem;
  isCameraDenied: boolean;
}

export function EditableAssetCard({ job, item, isCameraDenied }: Props): ReactNode {
  const { asset, check, photos } = item;
  const adapters = useAdapters();
  const context = useServiceContext();
  const reference = { jobId: job.id, assetId: asset.id };

  function openActionPrompt(): void {
    router.navigate(`/jobs/${job.id}/raise-action?assetId=${asset.id}`);
  }

  const markCommand = useCommand((result: AssetResult) => {
    markAsset(context, reference, result);
    adapters.playHaptic(result === 'checked' ? 'success' : 'error');
    if (isAssetUndecided(context.database, job.id, asset.id)) openActionPrompt();
  });

  const clearCommand = useCommand(async () => {
    const hasOnlyResult = photos.length === 0 && !check?.noActionNote;
    const isConfirmed =
      hasOnlyResult ||
      (await adapters.requestConfirmation({
        title: 'Clear this check?',
        message: 'Any photos and note on it are deleted too.',
        confirmLabel: 'Clear',
        isDestructive: true,
      }));
    if (isConfirmed) clearAssetCheck(context, reference);
  });

  const checkControls = check && (
    <>
      {!isCameraDenied && (
        <AddPhotoButton
          variant="icon"
          onCapture={(photo) => addAssetPhoto(context, reference, photo)}
        />
      )}
      {canClearAssetCheck(context.userId, job, check, photos) && (
        <Button variant="plain" label="Clear" onPress={clearCommand.run} />
      )}
    </>
  );

  return (
    <AssetCard asset={asset} controls={checkControls}>
      <ResultButtons
        isCompact
        label={formatAssetName(asset)}
        results={assetResultSchema.options}
        value={check?.result ?? null}
        onSelect={markCommand.run}
      />
      <ErrorBanner message={markCommand.errorMessage ?? clearCommand.errorMessage} />
      {item.isUndecided && (
        <Banner
          tone="warning"
          message="Raise an action, or say why none is needed."
          action={{ label: 'Raise action', onPress: openActionPrompt }}
        />
      )}
      <AssetDecision item={item} />
      <PhotoGrid
        photos={photos}
        canDelete={(photo) => canDeleteJobPhoto(context.userId, job, photo)}
        onDelete={(photo) => deleteJobPhoto(context, photo)}
      />
    </AssetCard>
  );
}
