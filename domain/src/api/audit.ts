import { z } from 'zod';

export type AuditAction =
  | 'created'
  | 'updated'
  | 'archived'
  | 'deleted'
  | 'restored'
  | 'started'
  | 'joined'
  | 'reopened'
  | 'submitted'
  | 'returned'
  | 'approved'
  | 'published'
  | 'closed'
  | 'uploaded'
  | 'password_changed'
  | 'conflict';

export const auditEventSchema = z.object({
  id: z.string(),
  /** Table name. */
  entity: z.string(),
  entityId: z.string(),
  jobId: z.string().nullable(),
  /** An `AuditAction`. Typed as a string so that a newer server can add actions. */
  action: z.string(),
  /** Null when the server made the change by itself. */
  userId: z.string().nullable(),
  /** Server time. */
  at: z.string(),
  /** Device time. Null when the change did not come through a push. */
  recordedAt: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  detail: z.object({
    /** The pushed row, or the values that the server set. */
    row: z.record(z.string(), z.unknown()).optional(),
    /** The record that the change replaced. */
    previous: z.record(z.string(), z.unknown()).optional(),
    /** The `RejectionReason` of a conflict. */
    reason: z.string().optional(),
  }),
});
export type AuditEvent = z.infer<typeof auditEventSchema>;

export const auditEventsResponseSchema = z.object({ auditEvents: z.array(auditEventSchema) });
