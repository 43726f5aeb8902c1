import { useMemo } from 'react';
import { findJobReview } from '@/services/review/jobReview';
import type { JobReview } from '@/services/review/jobReview';
import { useServiceContext } from './useSession';

/**
 * Returns the submitted job as it was when the screen opened, or null in any other status. It is
 * not a live query, so that a decision never applies to a resubmission that arrives meanwhile.
 */
export function useSubmissionSnapshot(jobId: string): JobReview | null {
  const { database } = useServiceContext();
  const review = useMemo(() => findJobReview(database, jobId), [database, jobId]);
  return review?.job.status === 'submitted' ? review : null;
}
