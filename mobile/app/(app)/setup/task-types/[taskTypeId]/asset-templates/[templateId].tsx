import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AssetTemplateForm } from '@/components/setup/taskTypes/AssetTemplateForm';

export default function AssetTemplateDraftScreen(): ReactNode {
  const { templateId } = useLocalSearchParams<{ templateId: string }>();
  return <AssetTemplateForm templateId={templateId} />;
}
