import { isJobOpen } from '../rules/transitions';
import type { JobEditRow } from '../schemas/jobRows';
import { acceptUpsert } from './acceptance';
import { requireAssignmentReferences, requireRecord, requireRole } from './checks';
import { ItemRejection } from './rejections';
import { assignJob } from './scheduleJobs';
import type { Acceptance, PushContext, StoredJob } from './state';

export function evaluateJobEdit(context: PushContext, row: JobEditRow): Acceptance {
  requireRole(context, 'supervisor');
  const job = requireRecord(context, 'jobs', row.id);
  requireAssignmentReferences(context, row);
  if (job.deletionCause !== null) {
    throw new ItemRejection('job_deleted', `Job is deleted: jobId=${job.id}`);
  }
  if (!isJobOpen(job)) {
    throw new ItemRejection(
      'job_submitted',
      `Job is read-only: jobId=${job.id}, status=${job.status}`,
    );
  }
  const movedJob = { ...job, due: row.due, updatedAt: context.now };
  return acceptUpsert(context, 'jobs', assignJob(movedJob, row));
}

export function evaluateJobDelete(context: PushContext, jobId: string): Acceptance {
  requireRole(context, 'supervisor');
  const job = requireRecord(context, 'jobs', jobId);
  if (job.status !== 'scheduled') {
    throw new ItemRejection(
      'job_started',
      `Only a scheduled job can be deleted: jobId=${job.id}, status=${job.status}`,
    );
  }
  const deletedJob: StoredJob = { ...job, deletionCause: 'supervisor', updatedAt: context.now };
  return { ...acceptUpsert(context, 'jobs', deletedJob), action: 'deleted' };
}
