import { ROLE_LABELS } from '@fieldvouch/domain';
import type { AuditEvent } from '@fieldvouch/domain';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { findRecord } from '@/database/records';
import { describeField } from './auditedChange';
import type { AuditedChange, ChangeDescription } from './auditedChange';

const VERBS_BY_ACTION: Record<string, string> = {
  created: 'Added',
  archived: 'Archived',
  deleted: 'Removed',
};

const NOUNS_BY_ENTITY: Record<string, string> = {
  teams: 'a team',
  sites: 'a site',
  risk_levels: 'a risk level',
  task_types: 'a task type',
  assets: 'an asset',
};

export function describeSetupChange(entity: string, change: AuditedChange): ChangeDescription {
  const verb = VERBS_BY_ACTION[change.action] ?? 'Changed';
  return {
    summary: `${verb} ${NOUNS_BY_ENTITY[entity] ?? 'a record'}`,
    details: [
      describeField('Name', change, ({ name, label }) => name ?? label),
      describeField('Customer', change, ({ customerName }) => customerName),
      describeField('Version', change, ({ version }) => version?.toString()),
    ],
  };
}

function summariseUserChange(
  { userId, entityId }: AuditEvent,
  { action, values, previous }: AuditedChange,
): string {
  if (action === 'created') return 'Added a user';
  if (action === 'password_changed') {
    return userId === entityId ? 'Changed their password' : "Reset a user's password";
  }
  if (values.active === previous.active) return 'Changed a user';
  return values.active ? 'Reactivated a user' : 'Deactivated a user';
}

export function describeUserChange(
  database: SqliteDatabase,
  event: AuditEvent,
  change: AuditedChange,
): ChangeDescription {
  const currentName = findRecord(database, 'users', event.entityId)?.displayName;
  const namedChange = { ...change, values: { displayName: currentName, ...change.values } };
  return {
    summary: summariseUserChange(event, change),
    details: [
      describeField('Name', namedChange, ({ displayName }) => displayName),
      describeField('Role', change, ({ role }) => role && ROLE_LABELS[role]),
    ],
  };
}
