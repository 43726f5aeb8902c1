import type { Asset, AssetCheck, Photo } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { formatAssetName } from '@/services/assets/jobAssets';
import { AssetResultPill } from '../jobs/ResultPills';
import { PhotoGrid } from '../photos/PhotoGrid';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { RecordOrigin } from './RecordOrigin';

interface Props {
  asset: Asset;
  check: AssetCheck;
  jobPhotos: Photo[];
}

export function AssetResultCard({ asset, check, jobPhotos }: Props): ReactNode {
  return (
    <Card>
      <Text variant="strong">{formatAssetName(asset)}</Text>
      <AssetResultPill result={check.result} />
      <PhotoGrid photos={jobPhotos.filter((photo) => photo.assetCheckId === check.id)} />
      <RecordOrigin record={check} recordedAt={check.checkedAt} />
    </Card>
  );
}
