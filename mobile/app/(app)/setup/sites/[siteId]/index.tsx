import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RecordLoader } from '@/components/setup/RecordLoader';
import { SiteForm } from '@/components/setup/SiteForm';

export default function SiteScreen(): ReactNode {
  const { siteId } = useLocalSearchParams<{ siteId: string }>();
  return (
    <RecordLoader table="sites" id={siteId}>
      {(site) => <SiteForm site={site} />}
    </RecordLoader>
  );
}
