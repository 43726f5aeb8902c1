import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RecordLoader } from '@/components/setup/RecordLoader';
import { RiskLevelForm } from '@/components/setup/RiskLevelForm';

export default function RiskLevelScreen(): ReactNode {
  const { riskLevelId } = useLocalSearchParams<{ riskLevelId: string }>();
  return (
    <RecordLoader table="risk_levels" id={riskLevelId}>
      {(riskLevel) => <RiskLevelForm riskLevel={riskLevel} />}
    </RecordLoader>
  );
}
