import type { ReactNode } from 'react';
import { useAdapters } from '@/hooks/useRuntime';
import { Banner } from '../ui/Banner';

export function CameraNeededBanner(): ReactNode {
  const adapters = useAdapters();
  return (
    <Banner
      tone="warning"
      title="Camera needed"
      message="To take photos, allow Fieldvouch to use the camera in Settings."
      action={{ label: 'Open Settings', onPress: () => adapters.openAppSettings() }}
    />
  );
}
