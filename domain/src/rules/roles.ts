import type { Role } from '../schemas/enums';

const ROLE_RANKS: Record<Role, number> = { engineer: 0, supervisor: 1, admin: 2 };

/** Returns true when `user.role` has all the rights of `minimumRole`. */
export function hasRole(user: { role: Role }, minimumRole: Role): boolean {
  return ROLE_RANKS[user.role] >= ROLE_RANKS[minimumRole];
}
