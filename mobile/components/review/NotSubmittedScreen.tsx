import type { ReactNode } from 'react';
import { UnavailableScreen } from '../layout/UnavailableScreen';

export function NotSubmittedScreen(): ReactNode {
  return (
    <UnavailableScreen
      title="This job is not waiting for review"
      message="Only a submitted job can be approved or returned."
    />
  );
}
