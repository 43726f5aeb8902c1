import { formatCount, isJobOpen } from '@fieldvouch/domain';
import type { Job } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import type { JobAsset } from '@/services/assets/jobAssets';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/** A signed-off job shows no total, because it does not record the assets that were not marked. */
export function AssetProgress({ job, jobAssets }: { job: Job; jobAssets: JobAsset[] }): ReactNode {
  const markedCount = jobAssets.filter(({ check }) => check !== null).length;
  if (!isJobOpen(job)) {
    return (
      <Text variant="secondary">{formatCount(markedCount, 'asset')} marked on this visit</Text>
    );
  }
  if (jobAssets.length === 0) {
    return <Text variant="secondary">None recorded at this site for this task.</Text>;
  }
  return (
    <>
      <ProgressBar label="Assets marked" value={markedCount} maximum={jobAssets.length} />
      <Text variant="secondary">
        {markedCount} of {formatCount(jobAssets.length, 'asset')} marked
      </Text>
    </>
  );
}
