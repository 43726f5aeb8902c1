import type { ReactNode } from 'react';
import { UnavailableScreen } from '../layout/UnavailableScreen';

export function ScheduleUnavailableScreen(): ReactNode {
  return (
    <UnavailableScreen
      title="This schedule is not available"
      message="It was deleted, or it has not reached this phone yet."
    />
  );
}
