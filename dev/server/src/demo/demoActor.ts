import type { SessionUser } from '@fieldvouch/domain';
import type { ItemFixture } from '@fieldvouch/fakes';
import { createSession, resumeSession } from '@fieldvouch/server/auth/sessions';
import { publishJob } from '@fieldvouch/server/certificates/publishJob';
import type { Dependencies } from '@fieldvouch/server/dependencies';
import { storePhoto } from '@fieldvouch/server/photos/storePhoto';
import { processPush } from '@fieldvouch/server/sync/push';

/** Calls the server's use cases as one user, with the server's clock set to `time`. */
export interface DemoActor {
  user: SessionUser;
  /** Throws unless every item is accepted. */
  pushItems(time: Date, items: ItemFixture[]): Promise<void>;
  uploadPhoto(time: Date, photoId: string, content: Buffer): Promise<unknown>;
  publishJob(time: Date, jobId: string): Promise<unknown>;
}

export async function createDemoActor(
  dependencies: Dependencies,
  userId: string,
): Promise<DemoActor> {
  const { database, clock } = dependencies;
  const token = await createSession(database, userId, clock.now());
  const session = await resumeSession(database, token, clock.now());
  if (!session) throw new Error(`Demo user has no session: userId=${userId}`);

  // The copy matters: the server needs UTC instants, and a TZDate prints its own offset.
  const getDependenciesAt = (time: Date): Dependencies => ({
    ...dependencies,
    clock: { now: () => new Date(time) },
  });

  return {
    user: session.user,
    async pushItems(time, items) {
      const stampedItems = items.map((item) => ({ ...item, recordedAt: time.toISOString() }));
      const { conflicts } = await processPush(getDependenciesAt(time), session, stampedItems);
      if (conflicts.length > 0) {
        throw new Error(`Demo items were rejected: ${JSON.stringify(conflicts)}`);
      }
    },
    uploadPhoto: (time, photoId, content) =>
      storePhoto(getDependenciesAt(time), session, photoId, content),
    publishJob: (time, jobId) => publishJob(getDependenciesAt(time), session, jobId),
  };
}
