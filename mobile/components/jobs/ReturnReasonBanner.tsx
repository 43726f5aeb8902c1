import type { Job } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { Banner } from '../ui/Banner';

/** Shows why the job was returned, until it is submitted again. */
export function ReturnReasonBanner({ job }: { job: Job }): ReactNode {
  if (job.returnReason === null) return null;
  return <Banner tone="warning" title="Returned by the office" message={job.returnReason} />;
}
