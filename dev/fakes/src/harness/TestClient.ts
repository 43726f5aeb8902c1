import { createEmptyPulledRows, pullResponseSchema, pushResponseSchema } from '@fieldvouch/domain';
import type { PulledRows, PullResponse, PullTable, PushResponse } from '@fieldvouch/domain';
import { createPhotoUploadBody, JPEG_FIXTURE } from '../fixtures/photoFixtures';
import type { TestRequest, TestResponse, TestServer } from './testServer';

/** Calls the API directly as one user. */
export class TestClient {
  constructor(
    private readonly server: Pick<TestServer, 'handleRequest'>,
    readonly userId: string,
    readonly email: string,
    readonly token: string,
  ) {}

  sendRequest(method: TestRequest['method'], url: string, body?: unknown): Promise<TestResponse> {
    return this.server.handleRequest({ method, url, body, token: this.token });
  }

  async pushItems(items: unknown[]): Promise<PushResponse> {
    const { status, body } = await this.sendRequest('POST', '/sync/push', { items });
    if (status !== 200 && status !== 409) {
      throw new Error(`Push failed: status=${status}, body=${JSON.stringify(body)}`);
    }
    return pushResponseSchema.parse(body);
  }

  /** Throws unless every item is accepted. */
  async pushAcceptedItems(items: unknown[]): Promise<void> {
    const { conflicts } = await this.pushItems(items);
    if (conflicts.length > 0) throw new Error(`Push has conflicts: ${JSON.stringify(conflicts)}`);
  }

  /** Returns, for each item, `accepted` or its conflict code. */
  async pushForResults(items: { id: string }[]): Promise<(string | undefined)[]> {
    const { acceptedIds, conflicts } = await this.pushItems(items);
    return items.map(({ id }) =>
      acceptedIds.includes(id)
        ? 'accepted'
        : conflicts.find((conflict) => conflict.id === id)?.code,
    );
  }

  async pullPage(cursor = ''): Promise<PullResponse> {
    const { body } = await this.sendRequest(
      'GET',
      `/sync/pull?since=${encodeURIComponent(cursor)}`,
    );
    return pullResponseSchema.parse(body);
  }

  /** Returns the rows of all the pages of a first pull. */
  async pullRows(): Promise<PulledRows> {
    const rows: Record<PullTable, unknown[]> = createEmptyPulledRows();
    let page: PullResponse | undefined;
    do {
      page = await this.pullPage(page?.cursor);
      for (const table of Object.keys(rows) as PullTable[]) rows[table].push(...page.rows[table]);
    } while (page.hasMore);
    return rows as PulledRows;
  }

  uploadPhoto(photoId: string, content: Uint8Array = JPEG_FIXTURE): Promise<TestResponse> {
    return this.sendRequest('POST', '/photos', createPhotoUploadBody(photoId, content));
  }
}
