import type { Asset } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import type { ChecklistItem } from '@/services/assets/assetChecklist';
import { AssetResultPill } from '../jobs/ResultPills';
import { PhotoGrid } from '../photos/PhotoGrid';
import { Card } from '../ui/Card';
import { IconText } from '../ui/IconText';
import { Pill } from '../ui/Pill';
import { AssetDecision } from './AssetDecision';

export function AssetCard({ asset, children }: { asset: Asset; children: ReactNode }): ReactNode {
  return (
    <Card title={asset.name}>
      <IconText icon="pricetag-outline">{asset.tag || 'No tag'}</IconText>
      {children}
    </Card>
  );
}

export function ReadOnlyAssetCard({ item }: { item: ChecklistItem }): ReactNode {
  return (
    <AssetCard asset={item.asset}>
      {item.check ? (
        <AssetResultPill result={item.check.result} />
      ) : (
        <Pill label="Not checked" tone="neutral" icon="ellipse-outline" />
      )}
      <AssetDecision item={item} />
      <PhotoGrid photos={item.photos} />
    </AssetCard>
  );
}
