import { formatCoordinates } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { useNow } from '@/hooks/useNow';
import { usePermission } from '@/hooks/usePermission';
import { useRecentCoordinates } from '@/hooks/useRecentCoordinates';
import { useAdapters } from '@/hooks/useRuntime';
import { formatDateTime } from '@/services/dateFormats';
import { Banner } from '../ui/Banner';
import { IconText } from '../ui/IconText';

const FLAG_MESSAGE = 'You can still submit. The job is then flagged “no location”.';

function LocationState(): ReactNode {
  const adapters = useAdapters();
  const { status } = usePermission('location');
  const coordinates = useRecentCoordinates();

  if (!coordinates || !status)
    return <IconText icon="location-outline">Finding your location…</IconText>;
  if (coordinates.lat !== null) {
    return <IconText icon="location-outline">{formatCoordinates(coordinates)}</IconText>;
  }
  if (status === 'granted') {
    return <Banner tone="warning" title="No location found" message={FLAG_MESSAGE} />;
  }
  return (
    <Banner
      tone="warning"
      title="Location is off"
      message={FLAG_MESSAGE}
      action={{ label: 'Open Settings', onPress: () => adapters.openAppSettings() }}
    />
  );
}

/** The time and location that Submit will record. */
export function SignOffStamp(): ReactNode {
  const now = useNow();
  return (
    <>
      <IconText icon="time-outline">{formatDateTime(now.toISOString())}</IconText>
      <LocationState />
    </>
  );
}
