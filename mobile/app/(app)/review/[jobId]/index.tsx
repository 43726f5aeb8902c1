import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { JobReviewList } from '@/components/review/JobReviewList';
import { OnlineJobReview } from '@/components/review/OnlineJobReview';
import { ReviewFooter } from '@/components/review/ReviewFooter';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { findJobReview } from '@/services/review/jobReview';

export default function JobReviewScreen(): ReactNode {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const review = useLiveQuery(findJobReview, jobId);
  if (!review) return <OnlineJobReview jobId={jobId} />;

  return (
    <Screen
      title="Review"
      footer={review.job.status !== 'published' && <ReviewFooter review={review} />}
    >
      <JobReviewList review={review} />
    </Screen>
  );
}
