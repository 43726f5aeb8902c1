import type { RemedialAction } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { selectOpenSubjectActions } from '@/services/actions/actionQueries';
import type { ActionSubject } from '@/services/actions/actionSubjects';
import { Banner } from '../ui/Banner';
import { ActionCard } from './ActionCard';

interface Props {
  subject: ActionSubject;
  onAlreadyRaised: (earlierAction: RemedialAction) => void;
}

/** Shows the open actions on the same step or asset, so that one fault is not raised twice. */
export function OpenSubjectActions({ subject, onAlreadyRaised }: Props): ReactNode {
  const actions = useLiveQuery(selectOpenSubjectActions, subject);
  const earlierAction = actions.find((action) => action.jobId !== subject.job.id);
  if (actions.length === 0) return null;

  return (
    <>
      {earlierAction ? (
        <Banner
          tone="warning"
          title="Still open from an earlier visit"
          message="If the action below covers what you found, you do not need a new one."
          action={{ label: 'Already raised', onPress: () => onAlreadyRaised(earlierAction) }}
        />
      ) : (
        <Banner tone="information" message="An action was already raised for this on this visit." />
      )}
      {actions.map((action) => (
        <ActionCard key={action.id} action={action} />
      ))}
    </>
  );
}
