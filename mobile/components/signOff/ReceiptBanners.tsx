import type { ReactNode } from 'react';
import type { Tone } from '@/constants/theme';
import type { JobDetails } from '@/database/queries/jobs';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { formatReceiptTitle, getReceipt } from '@/services/jobs/receipt';
import type { DeliveryState } from '@/services/jobs/receipt';
import { openSyncStatus } from '../layout/navigation';
import { Banner } from '../ui/Banner';
import { UrgentActionBanners } from './UrgentActionBanners';

const NOTICES: Record<DeliveryState, { tone: Tone; message: string }> = {
  rejected: { tone: 'fail', message: 'Your work is kept on this phone. Sync status says why.' },
  unsent: {
    tone: 'information',
    message: 'It is safe here, and is sent to the office when you have a signal.',
  },
  photos_pending: {
    tone: 'information',
    message:
      'Each photo is sent by the phone that took it. Keep the app open where there is a signal.',
  },
  delivered: { tone: 'pass', message: 'There is nothing left to send.' },
};

const SYNC_STATUS_ACTION = { label: 'Open Sync status', onPress: openSyncStatus };

/** Says how much of a submitted job the office has, and follows each sync. */
export function ReceiptBanners({ details }: { details: JobDetails }): ReactNode {
  const receipt = useLiveQuery(getReceipt, details);
  return (
    <>
      <UrgentActionBanners details={details} />
      <Banner
        {...NOTICES[receipt.state]}
        title={formatReceiptTitle(receipt)}
        action={receipt.state === 'rejected' ? SYNC_STATUS_ACTION : undefined}
      />
    </>
  );
}
