import { evaluateAnswer } from '@fieldvouch/domain';
import type { StepResult, StepTemplate } from '@fieldvouch/domain';
import type { ReactNode } from 'react';
import type { HapticFeedback } from '@/adapters/types/deviceAdapters';
import type { AnswerEditor } from '@/hooks/useAnswerEditor';
import { useAdapters } from '@/hooks/useRuntime';
import { ResultButtons } from '../jobs/ResultButtons';
import { Chip } from '../ui/Chip';
import { AnswerTextField } from './AnswerTextField';
import { ReadingField } from './ReadingField';

const HAPTICS: Partial<Record<StepResult, HapticFeedback>> = { pass: 'success', fail: 'error' };

interface Props {
  step: StepTemplate;
  editor: AnswerEditor;
  /** Called once a complete, failing value is saved. */
  onFail: () => void;
}

/** The control for the step's `answerKind`. A photo step has none, because it has no value. */
export function AnswerInput({ step, editor, onFail }: Props): ReactNode {
  const adapters = useAdapters();
  const { value } = editor.fields;

  function commitValue(newValue: string): void {
    const result = evaluateAnswer(step, newValue);
    const isSaved = editor.saveEdits({ value: newValue });
    adapters.playHaptic(isSaved ? (HAPTICS[result] ?? 'selection') : 'error');
    if (isSaved && result === 'fail') onFail();
  }

  function toggleReadingNotTaken(): void {
    editor.resetReadingText();
    commitValue(value === 'na' ? '' : 'na');
  }

  switch (step.answerKind) {
    case 'passfail':
      return (
        <ResultButtons
          label="Answer"
          results={['pass', 'fail', 'na']}
          value={value}
          onSelect={commitValue}
        />
      );
    case 'number':
      return (
        <>
          {value !== 'na' && (
            <ReadingField step={step} editor={editor} onSubmit={() => commitValue(value)} />
          )}
          <Chip
            role="checkbox"
            label="N/A: reading not taken"
            isSelected={value === 'na'}
            onPress={toggleReadingNotTaken}
          />
          {value === 'na' && (
            <AnswerTextField
              editor={editor}
              fieldName="note"
              label="Why was it not taken?"
              autoFocus={editor.fields.note === ''}
            />
          )}
        </>
      );
    case 'text':
      return <AnswerTextField editor={editor} fieldName="value" label="Answer" />;
    case 'photo':
      return null;
  }
}
