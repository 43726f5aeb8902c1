import type { ReactNode } from 'react';
import { useAccount } from '@/hooks/useAccount';
import { describeClockOffset } from '@/services/sync/clockOffset';
import { Banner } from '../ui/Banner';

/** Renders nothing while the phone's clock agrees with the server's. */
export function ClockWarning(): ReactNode {
  const offset = describeClockOffset(useAccount().clockOffsetMs);
  return (
    offset !== null && (
      <Banner
        tone="warning"
        title="This phone's clock is wrong"
        message={`It was ${offset} at the last sync, which affects reminders and the times on your work. Switch on automatic date and time in the phone's settings.`}
      />
    )
  );
}
