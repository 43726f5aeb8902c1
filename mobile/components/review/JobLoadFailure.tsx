import type { ReactNode } from 'react';
import { ApiError } from '@/services/api/apiError';
import { getUserMessage } from '@/services/errorMessages';
import { EmptyState } from '../ui/EmptyState';

interface Props {
  title: string;
  error: Error;
  onRetry: () => unknown;
}

/** The failure of a request for a job or its history. */
export function JobLoadFailure({ title, error, onRetry }: Props): ReactNode {
  const isTransient = error instanceof ApiError && error.kind !== 'rejected';
  return (
    <EmptyState
      icon={isTransient ? 'cloud-offline-outline' : 'help-circle-outline'}
      title={title}
      message={isTransient ? getUserMessage(error) : 'It could not be found. Sync, then try again.'}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
