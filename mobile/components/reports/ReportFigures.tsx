import { getRiskCountLabel, listReportFigures } from '@fieldvouch/domain';
import type { ReportMetrics, RiskCount } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, tones } from '@/constants/theme';
import { getRiskTone } from '../risks/RiskPill';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

function RiskBar({
  riskCount,
  maximumCount,
}: {
  riskCount: RiskCount;
  maximumCount: number;
}): ReactNode {
  const { riskLevel, actionCount } = riskCount;
  const label = getRiskCountLabel(riskCount);
  const color = tones[riskLevel ? getRiskTone(riskLevel.score) : 'neutral'].foreground;
  return (
    <View accessible aria-label={`${label}: ${actionCount}`} style={styles.bar}>
      <View style={styles.barHeading}>
        <Text style={styles.barLabel}>{label}</Text>
        <Text variant="strong">{actionCount}</Text>
      </View>
      <ProgressBar label={label} value={actionCount} maximum={maximumCount} color={color} />
    </View>
  );
}

export function ReportFigures({ metrics }: { metrics: ReportMetrics }): ReactNode {
  const { openActionCount, openActionsByRisk } = metrics;
  const maximumCount = Math.max(...openActionsByRisk.map(({ actionCount }) => actionCount));
  return (
    <>
      <View style={styles.grid}>
        {listReportFigures(metrics).map(({ label, value, basis }) => (
          <Card key={label} style={styles.tile}>
            <View accessible aria-label={`${label}: ${value}, ${basis}`} style={styles.figure}>
              <Text variant="label">{label}</Text>
              <Text variant="prompt">{value}</Text>
              <Text variant="secondary">{basis}</Text>
            </View>
          </Card>
        ))}
      </View>
      {openActionCount > 0 && (
        <Card title="Open actions by risk">
          {openActionsByRisk.map((riskCount) => (
            <RiskBar
              key={riskCount.riskLevel?.id ?? 'none'}
              riskCount={riskCount}
              maximumCount={maximumCount}
            />
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexBasis: '40%', flexGrow: 1 },
  figure: { gap: spacing.xs },
  bar: { gap: spacing.xs },
  barHeading: { flexDirection: 'row', gap: spacing.sm },
  barLabel: { flex: 1, minWidth: 0 },
});
