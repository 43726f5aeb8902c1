import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { AddAssetForm } from '@/components/assets/AddAssetForm';
import { JobUnavailableScreen } from '@/components/jobs/JobUnavailableScreen';
import { findRecord } from '@/database/records';
import { useServiceContext } from '@/hooks/useSession';

export default function AddAssetScreen(): ReactNode {
  const { jobId, templateId } = useLocalSearchParams<{ jobId: string; templateId?: string }>();
  const { database } = useServiceContext();
  // Read once, so that a pull cannot replace the form while the user is typing.
  const [job] = useState(() => findRecord(database, 'jobs', jobId));

  return job ? <AddAssetForm job={job} templateId={templateId} /> : <JobUnavailableScreen />;
}
