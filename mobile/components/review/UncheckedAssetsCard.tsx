import type { Asset } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { formatAssetName } from '@/services/assets/jobAssets';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function UncheckedAssetsCard({ assets }: { assets: Asset[] }): ReactNode {
  return (
    <Card>
      {assets.map((asset) => (
        <Text key={asset.id} variant="strong">
          {formatAssetName(asset)}
        </Text>
      ))}
      <Text variant="secondary">This can include assets added to the site since the visit.</Text>
    </Card>
  );
}
