import type { ReactNode } from 'react';
import type { JobDetails } from '@/database/queries/jobs';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { getReceipt } from '@/services/jobs/receipt';
import { Banner } from '../ui/Banner';

/** One banner for each of the job's highest-risk actions that the server does not have. */
export function UrgentActionBanners({ details }: { details: JobDetails }): ReactNode {
  const { unsentUrgentActions } = useLiveQuery(getReceipt, details);
  return unsentUrgentActions.map(({ id, description }) => (
    <Banner
      key={id}
      tone="fail"
      title="Phone the office now"
      message={`They have not received this urgent action.\n\n${description}`}
    />
  ));
}
