import type { PushMessageKind } from '../schemas/enums';
import type { PushPayload } from '../schemas/jobRecords';

export interface PushGateway {
  /** `token` is the UUID of an app installation. */
  register(userId: string, token: string): Promise<void>;
  send(userId: string, kind: PushMessageKind, payload: PushPayload): Promise<void>;
}
