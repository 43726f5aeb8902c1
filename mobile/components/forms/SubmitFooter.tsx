import type { ReactNode } from 'react';
import type { Command } from '@/hooks/useCommand';
import { ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';

/** The primary button that runs `command`, under the command's error. */
export function SubmitFooter({
  label,
  command,
}: {
  label: string;
  command: Command<[]>;
}): ReactNode {
  return (
    <>
      <ErrorBanner message={command.errorMessage} />
      <Button label={label} isPending={command.isPending} onPress={command.run} />
    </>
  );
}
