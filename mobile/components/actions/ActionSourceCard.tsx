import { hasRole, isAssignee } from '@fieldvouch/domain';
import type { SessionUser } from '@fieldvouch/domain';
import { router } from 'expo-router';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccount } from '@/hooks/useAccount';
import type { ActionDetails } from '@/services/actions/actionDetails';
import { formatAssetName } from '@/services/assets/jobAssets';
import { PhotoGrid } from '../photos/PhotoGrid';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconText } from '../ui/IconText';
import { Text } from '../ui/Text';

/** A supervisor's review screen can also fetch a job that the phone does not store. */
function findJobHref(user: SessionUser, { action, job }: ActionDetails): Href | null {
  const isOwnJob = job !== null && isAssignee(user, job);
  if (hasRole(user, 'supervisor') && !isOwnJob) return `/review/${action.jobId}`;
  return job && `/jobs/${job.id}`;
}

export function ActionSourceCard({ details }: { details: ActionDetails }): ReactNode {
  const { action, site, asset, assetPhotos, sourceStep } = details;
  const jobHref = findJobHref(useAccount().user, details);

  return (
    <Card title="Where it was found">
      {site && <Text variant="strong">{site.name}</Text>}
      {site?.address && <IconText icon="location-outline">{site.address}</IconText>}
      <IconText icon="clipboard-outline">{action.taskTypeName}</IconText>
      {sourceStep === null && action.stepPrompt !== null && (
        <IconText icon="list-outline">Step: {action.stepPrompt}</IconText>
      )}
      {asset && <IconText icon="pricetag-outline">{formatAssetName(asset)}</IconText>}
      <PhotoGrid photos={assetPhotos} />
      {jobHref && (
        <Button variant="secondary" label="Open job" onPress={() => router.navigate(jobHref)} />
      )}
    </Card>
  );
}
