import type { PhotoUploadResponse } from '@fieldvouch/domain';
import { appendAuditEvents, createServerEvent } from '../audit/auditEvents';
import type { Session } from '../auth/sessions';
import { runChangeTransaction } from '../database/changeTransaction';
import { saveRecords, touchRecords } from '../database/records';
import type { Dependencies } from '../dependencies';
import { requireOwnPhoto } from './photoAccess';
import { getPhotoFileKey, requireCompleteJpeg } from './photoFiles';

/** Stores the file of a pushed photo row. A repeated upload succeeds and changes nothing. */
export async function storePhoto(
  { database, fileStore, clock }: Dependencies,
  session: Session,
  photoId: string,
  content: Buffer,
): Promise<PhotoUploadResponse> {
  await requireCompleteJpeg(content);

  return runChangeTransaction(database, session.orgId, async (change) => {
    const photo = await requireOwnPhoto(change.transaction, session, photoId);
    if (photo.remotePath !== null) return { remotePath: photo.remotePath };

    const remotePath = `/photos/${photo.id}`;
    await fileStore.writeFile(getPhotoFileKey(session.orgId, photo.id), content);
    await saveRecords(change, 'photos', [{ ...photo, remotePath }]);
    await touchRecords(change, 'jobs', [photo.jobId]);
    if (photo.actionId !== null) await touchRecords(change, 'remedial_actions', [photo.actionId]);
    await appendAuditEvents(change, [
      createServerEvent('uploaded', {
        entity: 'photos',
        entityId: photo.id,
        jobId: photo.jobId,
        userId: session.user.id,
        at: clock.now().toISOString(),
        detail: { row: { remotePath } },
      }),
    ]);
    return { remotePath };
  });
}
