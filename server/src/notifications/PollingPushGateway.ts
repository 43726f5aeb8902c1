import { randomUUID } from 'node:crypto';
import type { Clock, PushGateway, PushMessageKind, PushPayload } from '@fieldvouch/domain';
import { sql } from 'drizzle-orm';
import type { Database } from '../database/connection';
import { organisations, pushMessages, pushRegistrations, users } from '../database/schema';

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

  /**
   * Takes the change number as `runChangeTransaction` does, but in the statement that inserts the
   * message, so that a burst of sends never holds the organisation's lock across a round trip.
   */
  async send(userId: string, kind: PushMessageKind, payload: PushPayload): Promise<void> {
    const { rowCount } = await this.database.execute(sql`
      with organisation as (
        update ${organisations} set change_counter = change_counter + 1
        where id = (select org_id from ${users} where id = ${userId})
        returning id, change_counter
      )
      insert into ${pushMessages} (id, org_id, change_number, user_id, kind, payload, created_at)
      select ${randomUUID()}, id, change_counter, ${userId}, ${kind}, ${JSON.stringify(payload)},
        ${this.clock.now().toISOString()}
      from organisation`);
    if (rowCount === 0) throw new Error(`Push recipient not found: userId=${userId}`);
  }
}
