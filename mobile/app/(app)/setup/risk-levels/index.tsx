import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { getRiskTone } from '@/components/risks/RiskPill';
import { SetupList } from '@/components/setup/SetupList';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { WrapRow } from '@/components/ui/WrapRow';
import { selectRiskLevelChoices } from '@/database/queries/setup';
import { useCommand } from '@/hooks/useCommand';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useServiceContext } from '@/hooks/useSession';
import { addStandardRiskLevels } from '@/services/setup/riskLevels';

export default function RiskLevelsScreen(): ReactNode {
  const context = useServiceContext();
  const addCommand = useCommand(() => addStandardRiskLevels(context));
  const riskLevels = useLiveQuery(selectRiskLevelChoices);
  return (
    <SetupList
      title="Risk levels"
      addLabel="Add risk level"
      records={riskLevels}
      getSearchFields={(riskLevel) => [riskLevel.label]}
      onOpen={(riskLevelId) => router.navigate(`/setup/risk-levels/${riskLevelId}`)}
      renderCardContent={({ label, score, triggersAction }) => (
        <>
          <Text variant="title">{label}</Text>
          <WrapRow>
            <Pill label={`Score ${score}`} tone={getRiskTone(score)} icon="warning-outline" />
            {triggersAction && (
              <Pill label="Needs an action" tone="neutral" icon="construct-outline" />
            )}
          </WrapRow>
        </>
      )}
      emptyState={{
        icon: 'warning-outline',
        title: 'No risk levels yet',
        message: 'Start with five levels from Very low to Critical, or add your own.',
        action: { label: 'Use the standard five', onPress: addCommand.run },
      }}
      errorMessage={addCommand.errorMessage}
    />
  );
}
