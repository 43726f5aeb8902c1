import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { FieldError } from '@/services/fieldError';
import { useCommand } from './useCommand';
import type { Command } from './useCommand';

/** Validates `form` and passes its output to `submit`. A `FieldError` is shown beside its field. */
export function useSubmitCommand<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  submit: (output: Output) => unknown,
): Command<[]> {
  return useCommand(
    form.handleSubmit(async (output) => {
      try {
        await submit(output);
      } catch (error) {
        if (!(error instanceof FieldError)) throw error;
        const fieldName = error.fieldName as FieldPath<Values>;
        form.setError(fieldName, { message: error.message }, { shouldFocus: true });
      }
    }),
  );
}
