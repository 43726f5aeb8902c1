import type { Photo } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import type { JobAsset } from '@/services/assets/jobAssets';
import { AssetResultPill, STEP_RESULT_APPEARANCES } from '../jobs/ResultPills';
import { PhotoGrid } from '../photos/PhotoGrid';
import { Card } from '../ui/Card';
import { IconText } from '../ui/IconText';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { RecordOrigin } from './RecordOrigin';

interface Props {
  jobAsset: JobAsset;
  jobPhotos: Photo[];
}

export function AssetResultCard({ jobAsset: { asset, check }, jobPhotos }: Props): ReactNode {
  return (
    <Card>
      <Text variant="strong">{asset.name}</Text>
      {asset.tag !== '' && <IconText icon="pricetag-outline">{asset.tag}</IconText>}
      {check ? (
        <>
          <AssetResultPill result={check.result} />
          <PhotoGrid photos={jobPhotos.filter((photo) => photo.assetCheckId === check.id)} />
          <RecordOrigin record={check} recordedAt={check.checkedAt} />
        </>
      ) : (
        <Pill label="Not checked" {...STEP_RESULT_APPEARANCES.unanswered} />
      )}
    </Card>
  );
}
