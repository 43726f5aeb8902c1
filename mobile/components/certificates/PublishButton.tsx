import type { Job } from '@fieldvouch/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useCommand } from '@/hooks/useCommand';
import { useIsOnline, useSession } from '@/hooks/useSession';
import { publishJob } from '@/services/certificates/publishJob';
import { Banner, ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { IconText } from '../ui/IconText';

/** The footer of an approved job. */
export function PublishButton({ job }: { job: Job }): ReactNode {
  const { context, syncEngine } = useSession();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [certificateNumber, setCertificateNumber] = useState<string | null>(null);

  const publish = useCommand(async () => {
    setCertificateNumber(await publishJob(context, syncEngine, job.id));
    // A pull does not update what is read online, such as an older job or its audit trail.
    await queryClient.invalidateQueries();
  });

  // The phone's copy of the job stays approved until a pull succeeds.
  if (certificateNumber !== null) {
    return <Banner tone="pass" message={`Published as certificate ${certificateNumber}.`} />;
  }
  return (
    <>
      <ErrorBanner message={publish.errorMessage} />
      {isOnline ? (
        <IconText icon="globe-outline">The customer sees the certificate straight away.</IconText>
      ) : (
        <IconText icon="cloud-offline-outline">Connect to publish</IconText>
      )}
      <Button
        label="Publish"
        icon="ribbon-outline"
        isDisabled={!isOnline}
        isPending={publish.isPending}
        onPress={() => publish.run()}
      />
    </>
  );
}
