import type { Photo } from '@fieldvouch/domain';
import type { Session } from '../auth/sessions';
import type { Executor } from '../database/connection';
import { findRecord } from '../database/records';
import { HttpError } from '../http/errors';
import { requireReadableJob } from '../jobs/jobAccess';

async function requirePhoto(executor: Executor, orgId: string, photoId: string): Promise<Photo> {
  const photo = await findRecord(executor, orgId, 'photos', photoId);
  if (!photo) throw new HttpError('not_found', `Photo not found: photoId=${photoId}`);
  return photo;
}

export async function requireOwnPhoto(
  executor: Executor,
  session: Session,
  photoId: string,
): Promise<Photo> {
  const photo = await requirePhoto(executor, session.orgId, photoId);
  if (photo.authorId !== session.user.id) {
    throw new HttpError(
      'forbidden',
      `User is not the author: photoId=${photoId}, userId=${session.user.id}`,
    );
  }
  return photo;
}

/** The whole organisation may read an action's photo; a job's photo follows the job. */
export async function requireReadablePhoto(
  executor: Executor,
  session: Session,
  photoId: string,
): Promise<Photo> {
  const photo = await requirePhoto(executor, session.orgId, photoId);
  if (photo.actionId === null && photo.authorId !== session.user.id) {
    await requireReadableJob(executor, session, photo.jobId);
  }
  return photo;
}
