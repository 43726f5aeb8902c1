import type { RemedialAction } from '@fieldvouch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useNow } from '@/hooks/useNow';
import { getActionReferences } from '@/services/actions/actionQueries';
import { getFirstLine, truncateText } from '@/services/textExcerpts';
import { ActionDueText } from '../actions/ActionDueText';
import { RiskPill } from '../risks/RiskPill';
import { LinkRow } from '../ui/LinkRow';
import { WrapRow } from '../ui/WrapRow';

export function RaisedActionRow({ action }: { action: RemedialAction }): ReactNode {
  const now = useNow();
  const { riskLevel } = useLiveQuery(getActionReferences, action);
  return (
    <LinkRow
      title={truncateText(getFirstLine(action.description))}
      onPress={() => router.navigate(`/actions/${action.id}`)}
    >
      <WrapRow>
        {riskLevel && <RiskPill riskLevel={riskLevel} />}
        <ActionDueText action={action} now={now} />
      </WrapRow>
    </LinkRow>
  );
}
