import type { PublishResponse } from '@fieldvouch/domain';
import type { Session } from '../auth/sessions';
import { runChangeTransaction } from '../database/changeTransaction';
import { selectCertificates } from '../database/records';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/errors';
import { requireReadableJob } from '../jobs/jobAccess';
import { createCertificateDraft, saveCertificateDraft } from './certificateDraft';
import type { CertificateDraft } from './certificateDraft';
import { getCertificateFileKey } from './certificateFiles';
import { renderCertificate } from './pdf/renderCertificate';

/** Renders `draft` while holding no lock or connection, then saves it unless it is out of date. */
async function attemptPublication(
  { database, fileStore }: Dependencies,
  { orgId, user }: Session,
  draft: CertificateDraft,
): Promise<void> {
  const fileKey = getCertificateFileKey(orgId, draft.id);
  await fileStore.writeFile(fileKey, renderCertificate(draft, fileStore));

  // A COMMIT whose response is lost may still have succeeded, so its file must be kept.
  let mayBeCommitted = false;
  try {
    await runChangeTransaction(database, orgId, async (change) => {
      mayBeCommitted = await saveCertificateDraft(change, user.id, draft);
    });
  } finally {
    if (!mayBeCommitted) await fileStore.deleteFile(fileKey);
  }
}

/**
 * Publishes an approved job, or returns the certificate that it already has. The caller checks that
 * the user is a supervisor. An attempt is repeated only after another publication has succeeded.
 */
export async function publishJob(
  dependencies: Dependencies,
  session: Session,
  jobId: string,
): Promise<PublishResponse> {
  const { database, clock } = dependencies;
  while (true) {
    const job = await requireReadableJob(database, session, jobId);
    const [certificate] = await selectCertificates(database, [job.id]);
    if (certificate) return { pdfPath: certificate.pdfPath, certificateNumber: certificate.number };
    if (job.status !== 'approved') {
      throw new HttpError(
        'invalid_state',
        `Job is not approved: jobId=${job.id}, status=${job.status}`,
      );
    }

    const draft = await database.transaction(
      (snapshot) => createCertificateDraft(snapshot, session.orgId, job, clock.now()),
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
    await attemptPublication(dependencies, session, draft);
  }
}
