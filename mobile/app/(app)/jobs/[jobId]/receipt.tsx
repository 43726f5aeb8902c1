import { isJobOpen } from '@fieldvouch/domain';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { JobSignatures } from '@/components/jobs/JobSignatures';
import { JobUnavailableScreen } from '@/components/jobs/JobUnavailableScreen';
import { DoubleTapGuard } from '@/components/layout/DoubleTapGuard';
import { closeScreen } from '@/components/layout/navigation';
import { ScrollScreen } from '@/components/layout/Screen';
import { ReceiptBanners } from '@/components/signOff/ReceiptBanners';
import { ScoreCard } from '@/components/signOff/ScoreCard';
import { Button } from '@/components/ui/Button';
import { findJobDetails } from '@/database/queries/jobs';
import { useLiveQuery } from '@/hooks/useLiveQuery';

export default function ReceiptScreen(): ReactNode {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const details = useLiveQuery(findJobDetails, jobId);
  if (!details) return <JobUnavailableScreen />;
  // A rejected Submit or a Return opens the job again, and Job Detail gives the reason.
  if (isJobOpen(details.job)) return <Redirect href={`/jobs/${jobId}`} />;

  return (
    <ScrollScreen
      title="Job submitted"
      footer={
        <DoubleTapGuard>
          <Button label="Done" onPress={closeScreen} />
        </DoubleTapGuard>
      }
    >
      <ReceiptBanners details={details} />
      <ScoreCard details={details} />
      <JobSignatures details={details} />
      <Button
        variant="plain"
        label="View answers"
        onPress={() => router.navigate(`/jobs/${jobId}`)}
      />
    </ScrollScreen>
  );
}
