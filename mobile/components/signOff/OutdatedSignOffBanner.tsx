import type { ReactNode } from 'react';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { hasOutdatedSignOff } from '@/services/jobs/receipt';
import { Banner } from '../ui/Banner';

/** Explains why a job that the user submitted is in progress again. */
export function OutdatedSignOffBanner({ jobId }: { jobId: string }): ReactNode {
  const isOutdated = useLiveQuery(hasOutdatedSignOff, jobId);
  if (!isOutdated) return null;
  return (
    <Banner
      tone="fail"
      title="Check this job and sign again"
      message="Someone changed an answer before your signature reached the office, so the job is not submitted."
    />
  );
}
