import { like } from 'drizzle-orm';
import { z } from 'zod';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { deleteLocalValue, findLocalValue, saveLocalValue } from '@/database/queries/localValues';
import { localValues } from '@/database/schema';
import type { CapturedPhoto } from '../photos/photoFiles';

const KEY_PREFIX = 'formDraft:';

/** Addresses the unsubmitted values of one form, which survive a restart of the app. */
export interface FormDraft<Values> {
  key: string;
  /** The draft is deleted together with this job. */
  jobId: string;
  /** Must accept incomplete values. */
  schema: z.ZodType<Values>;
}

export const capturedPhotoSchema = z.object({
  id: z.string(),
  takenAt: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
}) satisfies z.ZodType<CapturedPhoto>;

const draftPhotosSchema = z.object({ photos: z.array(capturedPhotoSchema) });

export function findDraftValues<Values>(
  database: SqliteDatabase,
  draft: FormDraft<Values>,
): Values | null {
  return findLocalValue(database, KEY_PREFIX + draft.key, draft.schema);
}

export function saveDraftValues<Values>(
  database: SqliteDatabase,
  draft: FormDraft<Values>,
  values: Values,
): void {
  saveLocalValue(database, { key: KEY_PREFIX + draft.key, jobId: draft.jobId, value: values });
}

export function deleteDraft(database: SqliteDatabase, draft: FormDraft<unknown>): void {
  deleteLocalValue(database, KEY_PREFIX + draft.key);
}

/** Returns the ids of the photo files that a draft refers to. They have no `photos` row yet. */
export function selectDraftPhotoIds(database: SqliteDatabase): string[] {
  return database
    .select()
    .from(localValues)
    .where(like(localValues.key, `${KEY_PREFIX}%`))
    .all()
    .flatMap(({ value }) => draftPhotosSchema.safeParse(value).data?.photos ?? [])
    .map((photo) => photo.id);
}
