import type { ReactNode } from 'react';
import { UnavailableScreen } from '../layout/UnavailableScreen';

export function ActionUnavailableScreen(): ReactNode {
  return (
    <UnavailableScreen
      title="This action is not on this phone"
      message="It was closed a while ago or discarded. If it is new, it appears here after the next sync."
    />
  );
}
