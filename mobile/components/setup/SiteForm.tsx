import { formatCount } from '@fieldvouch/domain';
import type { Site } from '@fieldvouch/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { selectActiveSiteAssets } from '@/database/queries/setup';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useRecordId } from '@/hooks/useRecordId';
import { useServiceContext } from '@/hooks/useSession';
import { siteFormSchema } from '@/services/setup/formSchemas';
import { saveSite } from '@/services/setup/sites';
import { formatTypedNumber } from '@/services/setup/typedNumbers';
import { FormCard } from '../forms/FormCard';
import { FormScreen } from '../forms/FormScreen';
import { FormSignedNumberField } from '../forms/FormSignedNumberField';
import { FormTextField } from '../forms/FormTextField';
import { Text } from '../ui/Text';
import { createArchiveRemoval } from './archiveRemoval';
import { SetupCard } from './SetupList';

function SiteAssetsCard({ siteId }: { siteId: string }): ReactNode {
  const assets = useLiveQuery(selectActiveSiteAssets, siteId);
  return (
    <SetupCard onPress={() => router.navigate(`/setup/sites/${siteId}/assets`)}>
      <Text variant="strong">Assets</Text>
      <Text variant="secondary">{formatCount(assets.length, 'asset')} at this site</Text>
    </SetupCard>
  );
}

export function SiteForm({ site }: { site: Site | null }): ReactNode {
  const context = useServiceContext();
  const form = useForm({
    resolver: zodResolver(siteFormSchema),
    defaultValues: {
      id: useRecordId(site?.id),
      name: site?.name ?? '',
      customerName: site?.customerName ?? '',
      address: site?.address ?? '',
      lat: formatTypedNumber(site?.lat ?? null),
      lng: formatTypedNumber(site?.lng ?? null),
    },
  });
  const { control } = form;

  return (
    <FormScreen
      title={site ? 'Edit site' : 'New site'}
      form={form}
      onSubmit={(row) => saveSite(context, row)}
      removal={site && createArchiveRemoval(context, 'sites', site)}
    >
      {site && <SiteAssetsCard siteId={site.id} />}
      <FormCard>
        <FormTextField control={control} name="name" label="Site name" autoCapitalize="words" />
        <FormTextField
          control={control}
          name="customerName"
          label="Customer"
          hint="Sites with the same customer share one portal link for their certificates."
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="address"
          label="Address (optional)"
          autoCapitalize="words"
          multiline
        />
        <FormSignedNumberField
          control={control}
          name="lat"
          pairedName="lng"
          label="Latitude (optional)"
          hint="Like 51.4545"
        />
        <FormSignedNumberField
          control={control}
          name="lng"
          pairedName="lat"
          label="Longitude (optional)"
          hint="Negative west of Greenwich, like -2.5879"
        />
      </FormCard>
      {!site && <Text variant="secondary">Save the site, then open it to add its assets.</Text>}
    </FormScreen>
  );
}
