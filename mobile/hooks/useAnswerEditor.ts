import { isDecimal, parseReading } from '@fieldvouch/domain';
import type { StepOutcome } from '@fieldvouch/domain';
import { useRef, useState } from 'react';
import { getUserMessage } from '@/services/errorMessages';
import { getAnswerFields, hasAnswerChanges, saveStepAnswer } from '@/services/jobs/stepAnswers';
import type { AnswerFields } from '@/services/jobs/stepAnswers';
import type { RecordOptions } from '@/services/sync/recordChanges';
import { useServiceContext } from './useSession';

export interface AnswerEditor {
  /** The stored answer with the user's edits on top, so that a pull never replaces typed text. */
  fields: AnswerFields;
  readingText: string;
  readingErrorMessage: string | null;
  /** Says what the user must correct before they leave the step. */
  incompleteInputMessage: string | null;
  saveErrorMessage: string | null;
  /** True when a save failed, or when a pull overwrote the saved edits. */
  hasUnsavedEdits: boolean;
  /** Saves `newEdits` together with any unsaved edits. Returns false when the save fails. */
  saveEdits: (newEdits?: Partial<AnswerFields>) => boolean;
  typeText: (fieldName: 'value' | 'note', text: string) => void;
  typeReading: (text: string) => void;
  /** Ends one run of autosaves, so that the next edit is a separate audit event. */
  finishTyping: () => void;
  /** Derives `readingText` from `fields.value` again. */
  resetReadingText: () => void;
  /** Shows the stored answer again. */
  resetEdits: () => void;
}

/** Edits the answer to one step, saving each change as it is made. */
export function useAnswerEditor(jobId: string, { step, answer }: StepOutcome): AnswerEditor {
  const context = useServiceContext();
  const [edits, setEdits] = useState<Partial<AnswerFields>>({});
  const [typedReading, setTypedReading] = useState<string | null>(null);
  const [saveErrorMessage, setSaveErrorMessage] = useState<string | null>(null);
  const autosaveKey = useRef<string | null>(null);

  function saveEdits(newEdits: Partial<AnswerFields> = {}, options?: RecordOptions): boolean {
    const allEdits = { ...edits, ...newEdits };
    try {
      saveStepAnswer(context, { jobId, stepId: step.id }, allEdits, options);
    } catch (error) {
      setEdits(allEdits);
      setSaveErrorMessage(getUserMessage(error));
      return false;
    }
    // The action prompt also writes riskLevelId, so the stored value takes over once it is saved.
    const { riskLevelId, ...retainedEdits } = allEdits;
    setEdits(retainedEdits);
    setSaveErrorMessage(null);
    return true;
  }

  function typeText(fieldName: 'value' | 'note', text: string): void {
    autosaveKey.current ??= context.adapters.createId();
    saveEdits({ [fieldName]: text }, { autosaveKey: autosaveKey.current });
  }

  const fields = { ...getAnswerFields(answer), ...edits };
  const parsedReading = parseReading(typedReading ?? '');

  function getIncompleteInputMessage(): string | null {
    if (parsedReading.kind === 'invalid') return 'Correct or delete the reading to move on.';
    const isReadingNotTaken = step.answerKind === 'number' && fields.value === 'na';
    return isReadingNotTaken && fields.note.trim() === ''
      ? 'Say why the reading was not taken.'
      : null;
  }

  return {
    fields,
    readingText: typedReading ?? (isDecimal(fields.value) ? fields.value : ''),
    readingErrorMessage: parsedReading.kind === 'invalid' ? parsedReading.message : null,
    incompleteInputMessage: getIncompleteInputMessage(),
    saveErrorMessage,
    hasUnsavedEdits: hasAnswerChanges(answer, edits),
    saveEdits,
    typeText,
    typeReading(text) {
      const reading = parseReading(text);
      setTypedReading(text);
      // Text that is not a number empties the value, so that an earlier number never stands for it.
      typeText('value', reading.kind === 'number' ? reading.value : '');
    },
    finishTyping() {
      autosaveKey.current = null;
    },
    resetReadingText: () => setTypedReading(null),
    resetEdits() {
      setEdits({});
      setTypedReading(null);
      setSaveErrorMessage(null);
    },
  };
}
