import { evaluateAnswer, formatLimits, isDecimal } from '@fieldvouch/domain';
import type { StepTemplate } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, fontSizes, spacing, targetSizes } from '@/constants/theme';
import type { AnswerEditor } from '@/hooks/useAnswerEditor';
import { toggleSign } from '@/services/setup/typedNumbers';
import { StepResultPill } from '../jobs/ResultPills';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';
import { WrapRow } from '../ui/WrapRow';

interface Props {
  step: StepTemplate;
  editor: AnswerEditor;
  /** Called when the keyboard's Done key is pressed. */
  onSubmit: () => void;
}

/** Has its own sign control, because the decimal keypad has no minus key on either platform. */
export function ReadingField({ step, editor, onSubmit }: Props): ReactNode {
  const { value } = editor.fields;
  const limits = formatLimits(step);
  return (
    <>
      <TextField
        label="Reading"
        value={editor.readingText}
        onChangeText={editor.typeReading}
        onBlur={editor.finishTyping}
        onSubmitEditing={onSubmit}
        errorMessage={editor.readingErrorMessage}
        inputMode="decimal"
        enterKeyHint="done"
        autoComplete="off"
        style={styles.input}
        leading={
          <Touchable
            aria-label="Plus or minus"
            onPress={() => editor.typeReading(toggleSign(editor.readingText))}
            style={styles.signButton}
          >
            <Text variant="title" color={colors.primaryText}>
              +/−
            </Text>
          </Touchable>
        }
        trailing={
          step.unit !== null && (
            <Text variant="strong" color={colors.secondaryText} style={styles.unit}>
              {step.unit}
            </Text>
          )
        }
      />
      {limits !== null && (
        <WrapRow aria-live="polite" style={styles.result}>
          <Text style={styles.limits}>Allowed: {limits}</Text>
          {isDecimal(value) && <StepResultPill result={evaluateAnswer(step, value)} />}
        </WrapRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: fontSizes.prompt, fontWeight: '700' },
  signButton: {
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'center',
    minWidth: targetSizes.large,
    minHeight: targetSizes.large,
    borderRightWidth: 1,
    borderRightColor: colors.inputBorder,
    backgroundColor: colors.background,
  },
  unit: { maxWidth: '40%', paddingLeft: spacing.xs, paddingRight: spacing.md },
  result: { justifyContent: 'space-between', minHeight: spacing.xl },
  limits: { flexShrink: 1 },
});
