import { getLocalDate, isActionOverdue } from '@fieldvouch/domain';
import type { RemedialAction } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { Pill } from '../ui/Pill';

export function ActionStatusPill({
  action,
  now,
}: {
  action: RemedialAction;
  now: Date;
}): ReactNode {
  if (action.status === 'closed') {
    return <Pill label="Closed" tone="pass" icon="checkmark-circle-outline" />;
  }
  if (isActionOverdue(action, getLocalDate(now))) {
    return <Pill label="Overdue" tone="fail" icon="alarm-outline" />;
  }
  return <Pill label="Open" tone="information" icon="construct-outline" />;
}
