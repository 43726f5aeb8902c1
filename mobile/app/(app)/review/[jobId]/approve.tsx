import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ApprovalForm } from '@/components/review/ApprovalForm';
import { NotSubmittedScreen } from '@/components/review/NotSubmittedScreen';
import { useSubmissionSnapshot } from '@/hooks/useSubmissionSnapshot';

export default function ApproveJobScreen(): ReactNode {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const review = useSubmissionSnapshot(jobId);
  return review ? <ApprovalForm review={review} /> : <NotSubmittedScreen />;
}
