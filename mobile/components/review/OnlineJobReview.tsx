import type { Job } from '@fieldvouch/domain';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useServiceContext } from '@/hooks/useSession';
import { fetchJobReview } from '@/services/review/jobReview';
import { PublishButton } from '../certificates/PublishButton';
import { Screen, ScrollScreen } from '../layout/Screen';
import { Banner } from '../ui/Banner';
import { LoadingState } from '../ui/EmptyState';
import { JobReviewList } from './JobReviewList';
import { JobLoadFailure } from './JobLoadFailure';

function renderFooter(job: Job): ReactNode {
  if (job.status === 'published') return null;
  if (job.status === 'approved') return <PublishButton job={job} />;
  // A supervisor's phone holds every unapproved job that existed at its last pull.
  return (
    <Banner
      tone="information"
      message="This job was deleted, or has not reached this phone yet. Pull down to check."
    />
  );
}

/** The screen of a job that the phone does not hold. */
export function OnlineJobReview({ jobId }: { jobId: string }): ReactNode {
  const context = useServiceContext();
  const {
    data: review,
    error,
    refetch,
  } = useQuery({
    queryKey: ['jobReview', jobId],
    queryFn: () => fetchJobReview(context, jobId),
  });

  if (review) {
    return (
      <Screen title="Review" footer={renderFooter(review.job)}>
        <JobReviewList review={review} />
      </Screen>
    );
  }
  return (
    <ScrollScreen title="Review">
      {error ? (
        <JobLoadFailure title="This job is not on this phone" error={error} onRetry={refetch} />
      ) : (
        <LoadingState message="Getting the job…" />
      )}
    </ScrollScreen>
  );
}
