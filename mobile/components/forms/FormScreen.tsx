import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSubmitCommand } from '@/hooks/useSubmitCommand';
import { closeScreen } from '../layout/navigation';
import { ScrollScreen } from '../layout/Screen';
import { ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { RemovalButton } from './RemovalButton';
import type { Removal } from './RemovalButton';

interface Props<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel?: string;
  onSubmit: (output: Output) => unknown;
  removal?: Removal | null;
  children: ReactNode;
}

/** A pushed form that closes after a submit or a removal, and asks before discarding edits. */
export function FormScreen<Values extends FieldValues, Output>({
  title,
  form,
  submitLabel = 'Save',
  onSubmit,
  removal,
  children,
}: Props<Values, Output>): ReactNode {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const { allowExit } = useDiscardGuard(isDirty);

  function closeForm(): void {
    allowExit();
    // The user can leave while a slow submit is pending.
    if (navigation.isFocused()) closeScreen();
  }

  const submitCommand = useSubmitCommand(form, async (output) => {
    await onSubmit(output);
    closeForm();
  });

  return (
    <ScrollScreen
      title={title}
      footer={
        <>
          <ErrorBanner message={submitCommand.errorMessage} />
          <Button
            label={submitLabel}
            isPending={submitCommand.isPending}
            onPress={submitCommand.run}
          />
        </>
      }
    >
      {children}
      {removal && <RemovalButton removal={removal} onRemoved={closeForm} />}
    </ScrollScreen>
  );
}
