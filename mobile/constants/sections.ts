import type { Role } from '@fieldvouch/domain';

const MINIMUM_ROLES_BY_SECTION: Record<string, Role> = {
  schedules: 'supervisor',
  review: 'supervisor',
  reports: 'supervisor',
  setup: 'admin',
};

/** Returns the role that a path or route name needs, which its first segment decides. */
export function getMinimumRole(path: string): Role {
  const [section = ''] = path.split('/').filter(Boolean);
  return MINIMUM_ROLES_BY_SECTION[section] ?? 'engineer';
}
