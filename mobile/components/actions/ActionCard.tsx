import type { RemedialAction } from '@fieldvouch/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useNow } from '@/hooks/useNow';
import { findAction, getActionReferences } from '@/services/actions/actionQueries';
import { RiskPill } from '../risks/RiskPill';
import { Card } from '../ui/Card';
import { IconText } from '../ui/IconText';
import { WrapRow } from '../ui/WrapRow';
import { ActionDescription } from './ActionDescription';
import { ActionDueText } from './ActionDueText';
import { ActionStatusPill } from './ActionStatusPill';

interface Props {
  action: RemedialAction;
  /** For a list that spans several sites. */
  isSiteShown?: boolean;
}

/** Opens the action when the phone stores it. One that was fetched online is shown in full. */
export function ActionCard({ action, isSiteShown = false }: Props): ReactNode {
  const now = useNow();
  const { site, riskLevel, ownerName } = useLiveQuery(getActionReferences, action);
  const isStored = useLiveQuery(findAction, action.id) !== null;

  return (
    <Card onPress={isStored ? () => router.navigate(`/actions/${action.id}`) : undefined}>
      <ActionDescription
        description={action.description}
        numberOfLines={isStored ? 4 : undefined}
      />
      <WrapRow>
        <ActionStatusPill action={action} now={now} />
        {riskLevel && <RiskPill riskLevel={riskLevel} />}
      </WrapRow>
      {isSiteShown && site && <IconText icon="business-outline">{site.name}</IconText>}
      <WrapRow style={styles.assignment}>
        <ActionDueText action={action} now={now} />
        <IconText icon="person-outline">{ownerName}</IconText>
      </WrapRow>
    </Card>
  );
}

const styles = StyleSheet.create({ assignment: { justifyContent: 'space-between' } });
