import {
  assetResultSchema,
  roleSchema,
  scheduleRuleSchema,
  signatureKindSchema,
} from '@fieldvouch/domain';
import type { AuditAction, AuditEvent } from '@fieldvouch/domain';
import { z } from 'zod';

/** The fields that descriptions read, across all tables. */
const auditedValuesSchema = z
  .object({
    actionId: z.string().nullable(),
    active: z.boolean(),
    assetCheckId: z.string().nullable(),
    assetId: z.string().nullable(),
    assigneeTeamId: z.string().nullable(),
    assigneeUserId: z.string().nullable(),
    certificateNumber: z.string(),
    customerName: z.string(),
    description: z.string(),
    displayName: z.string(),
    due: z.string(),
    evidenceNote: z.string().nullable(),
    kind: signatureKindSchema,
    label: z.string(),
    n: z.number().nullable(),
    name: z.string(),
    noActionNote: z.string().nullable(),
    note: z.string().nullable(),
    ownerUserId: z.string(),
    result: assetResultSchema,
    returnReason: z.string().nullable(),
    riskLevelId: z.string().nullable(),
    role: roleSchema,
    rule: scheduleRuleSchema,
    signerName: z.string(),
    siteId: z.string(),
    start: z.string(),
    status: z.string(),
    stepAnswerId: z.string().nullable(),
    stepId: z.string(),
    taskTypeId: z.string(),
    until: z.string().nullable(),
    value: z.string(),
    version: z.number(),
  })
  .partial()
  .catch({});
type AuditedValues = z.infer<typeof auditedValuesSchema>;

export interface AuditedChange {
  /** An `AuditAction`. For a conflict, the action that was attempted. */
  action: string;
  /** The pushed row over the replaced record, so that a delete has values too. */
  values: AuditedValues;
  /** Empty when the event replaced no record. */
  previous: AuditedValues;
}

export interface ChangeDescription {
  summary: string;
  /** An entry that is not a string is omitted. */
  details?: (string | false | null)[];
}

/** A conflict event holds the row but not its `op`. A delete's row has nothing but ids. */
function getAttemptedAction(row: AuditedValues): AuditAction {
  switch (row.status) {
    case 'in_progress':
      return 'started';
    case 'submitted':
    case 'returned':
    case 'approved':
    case 'closed':
      return row.status;
    default:
      return Object.keys(row).length === 0 ? 'deleted' : 'updated';
  }
}

export function parseAuditedChange({ action, detail }: AuditEvent): AuditedChange {
  const row = auditedValuesSchema.parse(detail.row);
  const previous = auditedValuesSchema.parse(detail.previous);
  return {
    action: action === 'conflict' ? getAttemptedAction(row) : action,
    values: { ...previous, ...row },
    previous,
  };
}

/** Returns "Answer: Pass (was Fail)", or null when there is no value before or after. */
export function describeValue(
  label: string,
  value: string | null | undefined,
  previousValue?: string | null,
): string | null {
  if (previousValue && previousValue !== value) {
    return `${label}: ${value || 'none'} (was ${previousValue})`;
  }
  return value ? `${label}: ${value}` : null;
}

/** Describes the value that `formatValue` reads from the record before and after `change`. */
export function describeField(
  label: string,
  change: AuditedChange,
  formatValue: (values: AuditedValues) => string | null | undefined,
): string | null {
  return describeValue(label, formatValue(change.values), formatValue(change.previous));
}
