import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSubmitCommand } from '@/hooks/useSubmitCommand';
import { closeScreen } from '../layout/navigation';
import { ScrollScreen } from '../layout/Screen';
import { Banner } from '../ui/Banner';
import { RemovalButton } from './RemovalButton';
import type { Removal } from './RemovalButton';
import { SubmitFooter } from './SubmitFooter';

interface Props<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel?: string;
  onSubmit: (output: Output) => unknown;
  /** Navigates away after a submit or a removal. The default goes back. */
  onClose?: () => void;
  removal?: Removal | null;
  isScrollEnabled?: boolean;
  children: ReactNode;
}

/** A pushed form that closes after a submit or a removal, and asks before discarding edits. */
export function FormScreen<Values extends FieldValues, Output>({
  title,
  form,
  submitLabel = 'Save',
  onSubmit,
  onClose = closeScreen,
  removal,
  isScrollEnabled,
  children,
}: Props<Values, Output>): ReactNode {
  const navigation = useNavigation();
  const { isDirty, errors } = useFormState({ control: form.control });
  const { allowExit } = useDiscardGuard(isDirty);
  const mayHaveOffscreenError =
    Object.keys(errors).length > 0 && Object.keys(form.getValues()).length > 1;

  function closeForm(): void {
    allowExit();
    // The user can leave while a slow submit is pending.
    if (navigation.isFocused()) onClose();
  }

  const submitCommand = useSubmitCommand(form, async (output) => {
    await onSubmit(output);
    closeForm();
  });

  return (
    <ScrollScreen
      title={title}
      isScrollEnabled={isScrollEnabled}
      footer={
        <>
          {mayHaveOffscreenError && <Banner tone="fail" message="Check the marked fields." />}
          <SubmitFooter label={submitLabel} command={submitCommand} />
        </>
      }
    >
      {children}
      {removal && <RemovalButton removal={removal} onRemoved={closeForm} />}
    </ScrollScreen>
  );
}
