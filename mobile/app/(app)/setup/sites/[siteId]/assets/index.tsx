import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RecordUnavailableScreen } from '@/components/setup/RecordLoader';
import { SetupList } from '@/components/setup/SetupList';
import { IconText } from '@/components/ui/IconText';
import { Text } from '@/components/ui/Text';
import { selectActiveSiteAssets } from '@/database/queries/setup';
import { findRecord } from '@/database/records';
import { useLiveQuery } from '@/hooks/useLiveQuery';

export default function SiteAssetsScreen(): ReactNode {
  const { siteId } = useLocalSearchParams<{ siteId: string }>();
  const site = useLiveQuery(findRecord<'sites'>, 'sites', siteId);
  const assets = useLiveQuery(selectActiveSiteAssets, siteId);
  if (!site) return <RecordUnavailableScreen />;
  return (
    <SetupList
      title="Assets"
      addLabel="Add asset"
      records={assets}
      getSearchFields={(asset) => [asset.name, asset.tag, asset.taskTypeName]}
      onOpen={(assetId) => router.navigate(`/setup/sites/${siteId}/assets/${assetId}`)}
      renderCardContent={({ name, tag, taskTypeName }) => (
        <>
          <Text variant="title">{name}</Text>
          {tag !== '' && <IconText icon="pricetag-outline">{tag}</IconText>}
          <IconText icon="list-outline">{taskTypeName}</IconText>
        </>
      )}
      emptyState={{
        icon: 'cube-outline',
        title: 'No assets yet',
        message: `Add the equipment at ${site.name}. Engineers can also add it during a job.`,
      }}
    />
  );
}
