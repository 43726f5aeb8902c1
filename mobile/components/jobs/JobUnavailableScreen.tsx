import type { ReactNode } from 'react';
import { UnavailableScreen } from '../layout/UnavailableScreen';

export function JobUnavailableScreen(): ReactNode {
  return (
    <UnavailableScreen
      title="This job is no longer on this phone"
      message="It was deleted, given to someone else, or finished a while ago."
    />
  );
}
