import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AssetForm } from '@/components/setup/AssetForm';
import { RecordLoader, RecordUnavailableScreen } from '@/components/setup/RecordLoader';
import { findRecord } from '@/database/records';
import { useLiveQuery } from '@/hooks/useLiveQuery';

export default function SiteAssetScreen(): ReactNode {
  const { siteId, assetId } = useLocalSearchParams<{ siteId: string; assetId: string }>();
  const site = useLiveQuery(findRecord, 'sites', siteId);
  if (!site) return <RecordUnavailableScreen />;
  return (
    <RecordLoader table="assets" id={assetId}>
      {(asset) => <AssetForm siteId={siteId} asset={asset} />}
    </RecordLoader>
  );
}
