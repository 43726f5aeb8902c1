import { randomUUID } from 'node:crypto';
import { TZDate } from '@date-fns/tz';
import type { StoredJob } from '@fieldvouch/domain';
import { appendAuditEvents, createServerEvent } from '../audit/auditEvents';
import type { Change } from '../database/changeTransaction';
import type { Executor } from '../database/connection';
import { findRecord, saveRecords } from '../database/records';
import { certificates } from '../database/schema';
import { upsertCustomer } from '../portal/customers';
import { formatCertificateNumber, selectNextSequence } from './certificateNumbers';
import { loadInspection } from './inspection';
import type { Inspection } from './inspection';

/** A certificate whose number is not reserved yet. */
export interface CertificateDraft {
  id: string;
  year: number;
  sequence: number;
  number: string;
  publishedAt: string;
  inspection: Inspection;
}

export async function createCertificateDraft(
  executor: Executor,
  orgId: string,
  job: StoredJob,
  now: Date,
): Promise<CertificateDraft> {
  const inspection = await loadInspection(executor, orgId, job);
  const { certificatePrefix, timeZone } = inspection.organisation;
  const year = new TZDate(now, timeZone).getFullYear();
  const sequence = await selectNextSequence(executor, orgId, year);
  const number = formatCertificateNumber(certificatePrefix, year, sequence);
  return { id: randomUUID(), year, sequence, number, publishedAt: now.toISOString(), inspection };
}

/**
 * Stores `draft` and marks its job published. Returns false, having written nothing, when another
 * publication has taken the job or the number since the draft was created.
 */
export async function saveCertificateDraft(
  change: Change,
  userId: string,
  { inspection, ...certificate }: CertificateDraft,
): Promise<boolean> {
  const { transaction, orgId, changeNumber } = change;
  const job = await findRecord(transaction, orgId, 'jobs', inspection.job.id);
  const nextSequence = await selectNextSequence(transaction, orgId, certificate.year);
  if (job?.status !== 'approved' || nextSequence !== certificate.sequence) return false;

  await transaction.insert(certificates).values({
    ...certificate,
    orgId,
    changeNumber,
    jobId: job.id,
    customerId: await upsertCustomer(change, inspection.site.customerName),
    pdfPath: `/certificates/${certificate.id}/pdf`,
    title: inspection.taskType.certificateTitle,
    siteName: inspection.site.name,
    inspectedAt: inspection.engineerSignature.signedAt,
    verdict: inspection.outcome.verdict,
    outcomeSummary: inspection.outcome.summary,
  });
  const transition = { status: 'published' as const, version: job.version + 1 };
  await saveRecords(change, 'jobs', [
    { ...job, ...transition, updatedAt: certificate.publishedAt },
  ]);
  await appendAuditEvents(change, [
    createServerEvent('published', {
      entity: 'jobs',
      entityId: job.id,
      jobId: job.id,
      userId,
      at: certificate.publishedAt,
      detail: { row: { ...transition, certificateNumber: certificate.number } },
    }),
  ]);
  return true;
}
