import { randomUUID } from 'node:crypto';
import {
  collectChangedIds,
  createRecordStore,
  evaluatePush,
  parsePushItems,
} from '@fieldvouch/domain';
import type {
  Calendar,
  Certificate,
  Photo,
  PushResponse,
  StoredJob,
  StoredTable,
  StoredUser,
} from '@fieldvouch/domain';

/** Recurrence belongs to the real server: here a schedule generates its first job only. */
const FIRST_OCCURRENCE_CALENDAR: Calendar = {
  getDate: (instant) => instant.slice(0, 10),
  listOccurrences: ({ start }) => [{ date: start.slice(0, 10), due: start }],
};

/** The records of one organisation, and the writes to them. */
export class InMemoryOrganisation {
  readonly profile = { id: randomUUID(), name: 'Test organisation', timeZone: 'Europe/London' };
  readonly store = createRecordStore();
  readonly certificatesByJobId = new Map<string, Certificate>();
  readonly changeNumbersById = new Map<string, number>();
  changeCounter = 0;
  private readonly appliedItemIds = new Set<string>();

  markChanged(ids: string[]): void {
    this.changeCounter += 1;
    for (const id of ids) this.changeNumbersById.set(id, this.changeCounter);
  }

  applyPush(actor: StoredUser, items: unknown[], now: Date): PushResponse {
    const { store } = this;
    const parsedItems = parsePushItems(items);
    const { response, appliedItems } = evaluatePush(
      { store, actor, now: now.toISOString(), calendar: FIRST_OCCURRENCE_CALENDAR },
      parsedItems,
      { appliedItemIds: this.appliedItemIds, foreignRecordIds: new Set() },
    );
    for (const { item } of appliedItems) this.appliedItemIds.add(item.id);

    const changedIds = collectChangedIds(store, parsedItems, appliedItems);
    this.markChanged(Object.keys(store).flatMap((table) => changedIds.get(table as StoredTable)));
    return response;
  }

  /** Returns the `remotePath`. The file itself is not kept. */
  markUploaded(photo: Photo): string {
    const remotePath = `/photos/${photo.id}`;
    this.store.photos.set(photo.id, { ...photo, remotePath });
    this.markChanged(photo.actionId === null ? [photo.jobId] : [photo.jobId, photo.actionId]);
    return remotePath;
  }

  publishJob(job: StoredJob, now: Date): Certificate {
    const sequence = String(this.certificatesByJobId.size + 1).padStart(4, '0');
    const id = randomUUID();
    const certificate = {
      id,
      jobId: job.id,
      number: `TEST-${now.getUTCFullYear()}-${sequence}`,
      pdfPath: `/certificates/${id}/pdf`,
      publishedAt: now.toISOString(),
    };
    this.certificatesByJobId.set(job.id, certificate);
    this.store.jobs.set(job.id, { ...job, status: 'published', version: job.version + 1 });
    this.markChanged([job.id]);
    return certificate;
  }
}
