import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import type { JobDetails } from '@/database/queries/jobs';
import { calculateStepProgress } from '@/services/jobs/stepProgress';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

interface Props {
  details: JobDetails;
  onOpenOverview: () => void;
}

export function RunnerProgress({ details, onOpenOverview }: Props): ReactNode {
  const { answeredCount, stepCount } = calculateStepProgress(details.outcomes);
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <Text variant="label" numberOfLines={1}>
          {details.site.name}
        </Text>
        <ProgressBar label="Steps answered" value={answeredCount} maximum={stepCount} />
      </View>
      <Button variant="plain" icon="list-outline" label="All steps" onPress={onOpenOverview} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginVertical: -spacing.xs },
  progress: { flex: 1, gap: spacing.xs, paddingLeft: spacing.xs },
});
