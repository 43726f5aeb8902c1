import { formatCount } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { useSyncState } from '@/hooks/useSession';
import type { Progress } from '@/services/sync/progress';
import { IconText } from '../ui/IconText';
import { ProgressBar } from '../ui/ProgressBar';

function SendProgress({ progress, noun }: { progress: Progress; noun: string }): ReactNode {
  const { completedCount, totalCount } = progress;
  const label = `${completedCount} of ${formatCount(totalCount, noun)} sent`;
  return (
    <>
      <IconText icon="cloud-upload-outline">{label}</IconText>
      <ProgressBar label={label} value={completedCount} maximum={totalCount} />
    </>
  );
}

/** Renders nothing while neither records nor photos are being transferred. */
export function SyncProgressView(): ReactNode {
  const syncProgress = useSyncState((state) => state.syncProgress);
  const uploadProgress = useSyncState((state) => state.uploadProgress);
  return (
    <>
      {syncProgress?.phase === 'push' && <SendProgress progress={syncProgress} noun="change" />}
      {syncProgress?.phase === 'pull' && (
        <IconText icon="cloud-download-outline">
          {syncProgress.jobCount === 0
            ? 'Checking for updates'
            : `${formatCount(syncProgress.jobCount, 'job')} received so far`}
        </IconText>
      )}
      {uploadProgress && <SendProgress progress={uploadProgress} noun="photo" />}
    </>
  );
}
