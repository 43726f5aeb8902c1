import { formatCount } from '@fieldvouch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { JobDetails } from '@/database/queries/jobs';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { selectChecklistItems } from '@/services/assets/assetChecklist';
import { formatAssetName } from '@/services/assets/jobAssets';
import { ActionNeededPill, AssetResultPill, STEP_RESULT_APPEARANCES } from '../jobs/ResultPills';
import { Card } from '../ui/Card';
import { LinkRow } from '../ui/LinkRow';
import { Pill } from '../ui/Pill';
import { WrapRow } from '../ui/WrapRow';

/** Links to the unchecked, missing and defective assets of a job in progress. */
export function AssetSummaryCard({ details }: { details: JobDetails }): ReactNode {
  const jobId = details.job.id;
  const items = useLiveQuery(selectChecklistItems, details);
  const uncheckedCount = items.filter(({ check }) => check === null).length;
  if (items.length === 0) return null;

  const openAssetCheck = (): void => router.navigate(`/jobs/${jobId}/assets`);
  const openActionPrompt = (assetId: string): void =>
    router.navigate(`/jobs/${jobId}/raise-action?assetId=${assetId}`);

  return (
    <Card title="Assets">
      <LinkRow
        title={uncheckedCount === 0 ? 'Every asset is marked' : 'Check assets'}
        onPress={openAssetCheck}
      >
        {uncheckedCount > 0 && (
          <Pill
            label={`${uncheckedCount} of ${formatCount(items.length, 'asset')} not checked`}
            {...STEP_RESULT_APPEARANCES.unanswered}
          />
        )}
      </LinkRow>
      {items.map(({ asset, check, isUndecided }) => {
        if (check === null || check.result === 'checked') return null;
        return (
          <LinkRow
            key={asset.id}
            title={formatAssetName(asset)}
            onPress={isUndecided ? () => openActionPrompt(asset.id) : openAssetCheck}
          >
            <WrapRow>
              <AssetResultPill result={check.result} />
              {isUndecided && <ActionNeededPill />}
            </WrapRow>
          </LinkRow>
        );
      })}
    </Card>
  );
}
