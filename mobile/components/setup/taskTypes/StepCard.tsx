import { formatLimits } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import type { StepDraft } from '@/services/setup/formSchemas';
import { upsertStep } from '@/services/setup/taskTypeDrafts';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { ANSWER_KIND_LABELS } from './answerKindLabels';
import { useTaskTypeDraft } from './TaskTypeDraftProvider';

function describeStep(step: StepDraft): string {
  return [
    ANSWER_KIND_LABELS[step.answerKind],
    formatLimits(step) ?? step.unit,
    step.required ? 'Required' : 'Optional',
  ]
    .filter((part) => part !== null)
    .join(' · ');
}

export function StepCard({ step, onPress }: { step: StepDraft; onPress: () => void }): ReactNode {
  const { steps, setSteps } = useTaskTypeDraft();
  const stepIndex = steps.indexOf(step);
  const position = stepIndex + 1;
  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress} style={styles.summary}>
        <Text variant="strong" numberOfLines={3}>
          {position}. {step.prompt}
        </Text>
        <Text variant="secondary">{describeStep(step)}</Text>
      </Touchable>
      <View>
        <IconButton
          icon="arrow-up-outline"
          label={`Move step ${position} up`}
          isDisabled={stepIndex === 0}
          onPress={() => setSteps(upsertStep(steps, step, stepIndex - 1))}
        />
        <IconButton
          icon="arrow-down-outline"
          label={`Move step ${position} down`}
          isDisabled={position === steps.length}
          onPress={() => setSteps(upsertStep(steps, step, stepIndex + 1))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  summary: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
  },
});
