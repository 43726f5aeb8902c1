import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ReturnForm } from '@/components/review/ReturnForm';
import { NotSubmittedScreen } from '@/components/review/NotSubmittedScreen';
import { useSubmissionSnapshot } from '@/hooks/useSubmissionSnapshot';

export default function ReturnJobScreen(): ReactNode {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const review = useSubmissionSnapshot(jobId);
  return review ? <ReturnForm review={review} /> : <NotSubmittedScreen />;
}
