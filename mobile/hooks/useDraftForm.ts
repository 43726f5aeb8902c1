import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { deleteDraft, findDraftValues, saveDraftValues } from '@/services/actions/formDrafts';
import type { FormDraft } from '@/services/actions/formDrafts';
import { useDiscardGuard } from './useDiscardGuard';
import { useServiceContext } from './useSession';

interface Options<Values extends FieldValues> {
  draft: FormDraft<Values>;
  schema: z.ZodType<Values, Values>;
  defaultValues: Values;
  /** Closes the screen. */
  onSaved: () => void;
}

interface DraftForm<Values extends FieldValues> {
  form: UseFormReturn<Values, unknown, Values>;
  /** True when the form opened with the values of a stored draft. */
  isRestored: boolean;
  /** Runs `save`, deletes the draft and calls `onSaved`. After one success it does nothing. */
  saveOnce: (save: () => void) => void;
}

function attemptDraftWrite(write: () => void): void {
  try {
    write();
  } catch {
    // Full storage must not block typing or leaving. The form's own save reports it.
  }
}

/** A form whose values survive a restart of the app, until they are saved or the user discards them. */
export function useDraftForm<Values extends FieldValues>({
  draft,
  schema,
  defaultValues,
  onSaved,
}: Options<Values>): DraftForm<Values> {
  const { database } = useServiceContext();
  const isSaved = useRef(false);
  const [restoredValues] = useState(() => findDraftValues(database, draft));
  const isRestored = restoredValues !== null;
  const form = useForm<Values, unknown, Values>({
    resolver: zodResolver(schema),
    defaultValues: (restoredValues ?? defaultValues) as DefaultValues<Values>,
  });
  const { subscribe } = form;

  const discardDraft = (): void => attemptDraftWrite(() => deleteDraft(database, draft));
  const { allowExit } = useDiscardGuard(form.formState.isDirty || isRestored, discardDraft);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          if (!isSaved.current) attemptDraftWrite(() => saveDraftValues(database, draft, values));
        },
      }),
    [subscribe, database, draft],
  );

  function saveOnce(save: () => void): void {
    if (isSaved.current) return;
    save();
    isSaved.current = true;
    discardDraft();
    allowExit();
    onSaved();
  }

  return { form, isRestored, saveOnce };
}
