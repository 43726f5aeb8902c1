import { randomUUID } from 'node:crypto';
import type { Clock, PushGateway, PushMessageKind, PushPayload } from '@fieldvouch/domain';
import { eq } from 'drizzle-orm';
import { runChangeTransaction } from '../database/changeTransaction';
import type { Database } from '../database/connection';
import { pushMessages, pushRegistrations, users } from '../database/schema';

/** Stores each message for the recipient's next pull, so that no push vendor is needed. */
export class PollingPushGateway implements PushGateway {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async register(userId: string, token: string): Promise<void> {
    const registration = { userId, registeredAt: this.clock.now().toISOString() };
    await this.database
      .insert(pushRegistrations)
      .values({ token, ...registration })
      .onConflictDoUpdate({ target: pushRegistrations.token, set: registration });
  }

  async send(userId: string, kind: PushMessageKind, payload: PushPayload): Promise<void> {
    const [recipient] = await this.database
      .select({ orgId: users.orgId })
      .from(users)
      .where(eq(users.id, userId));
    if (!recipient) throw new Error(`Push recipient not found: userId=${userId}`);

    const message = {
      id: randomUUID(),
      userId,
      kind,
      payload,
      createdAt: this.clock.now().toISOString(),
    };
    await runChangeTransaction(
      this.database,
      recipient.orgId,
      ({ transaction, orgId, changeNumber }) =>
        transaction.insert(pushMessages).values({ ...message, orgId, changeNumber }),
    );
  }
}
