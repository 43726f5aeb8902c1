import type { Role } from '@fieldvouch/domain';

export const DEMO_PASSWORD = 'fieldvouch-demo';

export const DEMO_USERS = {
  engineer: { email: 'engineer@fieldvouch.test', displayName: 'Erin Vaughan', role: 'engineer' },
  secondEngineer: {
    email: 'engineer2@fieldvouch.test',
    displayName: 'Łucja Nowak',
    role: 'engineer',
  },
  supervisor: {
    email: 'supervisor@fieldvouch.test',
    displayName: 'Sam Whitfield',
    role: 'supervisor',
  },
  admin: { email: 'admin@fieldvouch.test', displayName: 'Amara Okafor', role: 'admin' },
} satisfies Record<string, { email: string; displayName: string; role: Role }>;
