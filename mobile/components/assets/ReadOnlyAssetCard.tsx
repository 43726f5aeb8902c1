import type { ReactNode } from 'react';
import type { ChecklistItem } from '@/services/assets/assetChecklist';
import { AssetResultPill } from '../jobs/ResultPills';
import { PhotoGrid } from '../photos/PhotoGrid';
import { Pill } from '../ui/Pill';
import { AssetCard } from './AssetCard';
import { AssetDecision } from './AssetDecision';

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
