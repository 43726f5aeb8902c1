import type { PushGateway, PushMessageKind, PushPayload } from '@fieldvouch/domain';

/** Records its calls in memory and never fails. */
export class RecordingPushGateway implements PushGateway {
  readonly registrations: { userId: string; token: string }[] = [];
  readonly sends: { userId: string; kind: PushMessageKind; payload: PushPayload }[] = [];

  async register(userId: string, token: string): Promise<void> {
    this.registrations.push({ userId, token });
  }

  async send(userId: string, kind: PushMessageKind, payload: PushPayload): Promise<void> {
    this.sends.push({ userId, kind, payload });
  }
}
