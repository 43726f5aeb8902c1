import type { ReactNode } from 'react';
import { useIsOnline } from '@/hooks/useSession';
import { Banner } from '../ui/Banner';

/** Shown while offline on a form that carries a password. */
export function ConnectionNotice({ title }: { title: string }): ReactNode {
  if (useIsOnline()) return null;
  return (
    <Banner
      tone="warning"
      title={title}
      message="Passwords are never kept on this phone, so this needs a connection."
    />
  );
}
