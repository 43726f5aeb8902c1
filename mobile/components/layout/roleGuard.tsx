import { hasRole, ROLE_LABELS } from '@fieldvouch/domain';
import type { Role } from '@fieldvouch/domain';
import type { ReactElement, ReactNode } from 'react';
import { getMinimumRole } from '@/constants/sections';
import { useAccount } from '@/hooks/useAccount';
import { UnavailableScreen } from './UnavailableScreen';

function RequireRole({
  minimumRole,
  children,
}: {
  minimumRole: Role;
  children: ReactNode;
}): ReactNode {
  const { user } = useAccount();
  if (hasRole(user, minimumRole)) return children;
  return (
    <UnavailableScreen
      title={`This screen is for ${ROLE_LABELS[minimumRole].toLowerCase()}s`}
      message="Ask your administrator if you need it."
    />
  );
}

/** A navigator's `screenLayout` that closes each screen to lower roles, however it was opened. */
export function renderRoleGuard({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  return <RequireRole minimumRole={getMinimumRole(route.name)}>{children}</RequireRole>;
}
