import type { ReactNode } from 'react';
import type { AnswerEditor } from '@/hooks/useAnswerEditor';
import { TextField } from '../ui/TextField';

interface Props {
  editor: AnswerEditor;
  fieldName: 'value' | 'note';
  label: string;
  autoFocus?: boolean;
}

/** A multiline field that is saved on every keystroke. */
export function AnswerTextField({ editor, fieldName, label, autoFocus }: Props): ReactNode {
  return (
    <TextField
      multiline
      label={label}
      autoFocus={autoFocus}
      value={editor.fields[fieldName]}
      onChangeText={(text) => editor.typeText(fieldName, text)}
      onBlur={editor.finishTyping}
      // A text answer is often a serial number or a tag, which autocorrect would alter.
      autoCorrect={fieldName === 'note'}
    />
  );
}
