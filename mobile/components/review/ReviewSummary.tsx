import { formatCount } from '@fieldvouch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useJobAuditEvents } from '@/hooks/useJobAuditEvents';
import { useSession } from '@/hooks/useSession';
import { describePhotoProgress } from '@/services/review/photoProgress';
import type { JobReview } from '@/services/review/jobReview';
import { CertificateCard } from '../certificates/CertificateCard';
import { RowSyncBanner } from '../layout/RowSyncBanner';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { LinkRow } from '../ui/LinkRow';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { ReviewFlags } from './ReviewFlags';

/** Rejected work appears only in the history, so the link says when there is some. */
function HistoryLink({ jobId }: { jobId: string }): ReactNode {
  const { data: events = [] } = useJobAuditEvents(jobId);
  const conflictCount = events.filter((event) => event.action === 'conflict').length;
  return (
    <LinkRow title="History" onPress={() => router.navigate(`/review/${jobId}/history`)}>
      {conflictCount > 0 && (
        <Pill
          label={`${formatCount(conflictCount, 'change')} not accepted`}
          tone="warning"
          icon="warning-outline"
        />
      )}
    </LinkRow>
  );
}

export function ReviewSummary({ review }: { review: JobReview }): ReactNode {
  const { job, site, taskType, photos, certificate } = review;
  const { syncEngine } = useSession();
  const photoProgress = describePhotoProgress(photos);
  return (
    <>
      <Card title={site.name}>
        <Text>{taskType.name}</Text>
        <ReviewFlags review={review} />
        <HistoryLink jobId={job.id} />
      </Card>
      <RowSyncBanner rowId={job.id} pendingMessage="Others see your change after sync." />
      {job.returnReason !== null && (
        <Banner tone="warning" title="Reason for the return" message={job.returnReason} />
      )}
      {photoProgress !== null && (
        <Banner
          tone="warning"
          title={photoProgress}
          message="The rest are still on the engineer's phone, which sends them when it has a connection."
          action={{ label: 'Check again', onPress: () => void syncEngine.syncRecords() }}
        />
      )}
      {certificate && <CertificateCard certificate={certificate} />}
    </>
  );
}
