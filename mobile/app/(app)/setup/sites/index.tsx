import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { SetupList } from '@/components/setup/SetupList';
import { IconText } from '@/components/ui/IconText';
import { Text } from '@/components/ui/Text';
import { selectActiveSites } from '@/database/queries/setup';
import { useLiveQuery } from '@/hooks/useLiveQuery';

export default function SitesScreen(): ReactNode {
  const sites = useLiveQuery(selectActiveSites);
  return (
    <SetupList
      title="Sites"
      addLabel="Add site"
      records={sites}
      getSearchFields={(site) => [site.name, site.customerName, site.address ?? '']}
      onOpen={(siteId) => router.navigate(`/setup/sites/${siteId}`)}
      renderCardContent={({ name, customerName, address }) => (
        <>
          <Text variant="title">{name}</Text>
          <Text>{customerName}</Text>
          {address !== null && <IconText icon="location-outline">{address}</IconText>}
        </>
      )}
      emptyState={{
        icon: 'business-outline',
        title: 'No sites yet',
        message: 'Add each place that your engineers inspect.',
      }}
    />
  );
}
