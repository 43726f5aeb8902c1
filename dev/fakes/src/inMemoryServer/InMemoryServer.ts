import { randomUUID } from 'node:crypto';
import {
  getPushStatusCode,
  hasRole,
  isLegalTransition,
  pushRequestSchema,
  reportFiltersSchema,
  sessionUserSchema,
  signInRequestSchema,
} from '@fieldvouch/domain';
import type { StoredUser } from '@fieldvouch/domain';
import { TEST_PASSWORD, TestClock } from '../harness/testServer';
import type { TestRequest, TestResponse, TestServer, UserProfile } from '../harness/testServer';
import { InMemoryOrganisation } from './InMemoryOrganisation';
import { readChanges } from './readChanges';

interface Account {
  organisation: InMemoryOrganisation;
  user: StoredUser;
}

function createErrorResponse(status: number, code: string): TestResponse {
  return { status, body: { code, message: `In-memory server error: code=${code}` } };
}

/** Serves sign-in, push, pull, photo upload, publish and the report PDF, without a database. */
export class InMemoryServer implements TestServer {
  readonly clock = new TestClock();
  private readonly organisations = new Map<string, InMemoryOrganisation>();
  private readonly userIdsByToken = new Map<string | undefined, string>();

  async addOrganisation(): Promise<string> {
    const organisation = new InMemoryOrganisation();
    this.organisations.set(organisation.profile.id, organisation);
    return organisation.profile.id;
  }

  async addUser(orgId: string, profile: UserProfile): Promise<{ userId: string; token: string }> {
    const organisation = this.organisations.get(orgId);
    if (!organisation) throw new Error(`Organisation not found: orgId=${orgId}`);
    const userId = randomUUID();
    organisation.store.users.set(userId, {
      ...profile,
      id: userId,
      active: true,
      formerTeamIds: [],
    });
    organisation.markChanged([userId]);
    return { userId, token: this.createToken(userId) };
  }

  async handleRequest({ method, url, token, body }: TestRequest): Promise<TestResponse> {
    const { pathname, searchParams } = new URL(url, 'http://localhost');
    const route = `${method} ${pathname}`;
    if (route === 'POST /auth/signin') return this.handleSignIn(body);

    const account = this.findAccount((user) => user.id === this.userIdsByToken.get(token));
    if (!account) return createErrorResponse(401, 'unauthenticated');

    if (route === 'POST /sync/push') return this.handlePush(account, body);
    if (route === 'GET /sync/pull')
      return this.handlePull(account, searchParams.get('since') ?? '');
    if (route === 'POST /photos') return this.handleUpload(account, body as FormData);
    if (route === 'POST /reports/pdf') return this.handleReport(account, body);
    const jobId = /^POST \/jobs\/([^/]+)\/publish$/.exec(route)?.[1];
    return jobId ? this.handlePublish(account, jobId) : createErrorResponse(404, 'not_found');
  }

  private createToken(userId: string): string {
    const token = randomUUID();
    this.userIdsByToken.set(token, userId);
    return token;
  }

  private findAccount(isMatch: (user: StoredUser) => boolean): Account | undefined {
    return [...this.organisations.values()]
      .flatMap((organisation) =>
        [...organisation.store.users.values()].map((user) => ({ organisation, user })),
      )
      .find(({ user }) => user.active && isMatch(user));
  }

  private handleSignIn(body: unknown): TestResponse {
    const credentials = signInRequestSchema.safeParse(body).data;
    if (!credentials) return createErrorResponse(400, 'invalid_request');
    const account = this.findAccount((user) => user.email === credentials.email);
    if (!account || credentials.password !== TEST_PASSWORD)
      return createErrorResponse(403, 'access_denied');

    const user = sessionUserSchema.parse(account.user);
    return {
      status: 200,
      body: { token: this.createToken(user.id), user, organisation: account.organisation.profile },
    };
  }

  private handlePush({ organisation, user }: Account, body: unknown): TestResponse {
    const request = pushRequestSchema.safeParse(body).data;
    if (!request) return createErrorResponse(400, 'invalid_request');
    const response = organisation.applyPush(user, request.items, this.clock.now());
    return { status: getPushStatusCode(response), body: response };
  }

  private handlePull({ organisation, user }: Account, cursor: string): TestResponse {
    return { status: 200, body: readChanges(organisation, user, cursor, this.clock.now()) };
  }

  private handleUpload({ organisation, user }: Account, body: FormData): TestResponse {
    const photo = organisation.store.photos.get(body.get('photoId') as string);
    if (!photo) return createErrorResponse(404, 'not_found');
    if (photo.authorId !== user.id) return createErrorResponse(403, 'forbidden');
    return { status: 200, body: { remotePath: organisation.markUploaded(photo) } };
  }

  private handleReport({ user }: Account, body: unknown): TestResponse {
    const filters = reportFiltersSchema.safeParse(body).data;
    if (!filters) return createErrorResponse(400, 'invalid_request');
    if (!hasRole(user, 'supervisor')) return createErrorResponse(403, 'forbidden');
    return { status: 200, body: { pdfPath: `/reports/${randomUUID()}/pdf` } };
  }

  private handlePublish({ organisation, user }: Account, jobId: string): TestResponse {
    if (!hasRole(user, 'supervisor')) return createErrorResponse(403, 'forbidden');
    const job = organisation.store.jobs.get(jobId);
    if (!job) return createErrorResponse(404, 'not_found');

    const certificate = isLegalTransition(job.status, 'published')
      ? organisation.publishJob(job, this.clock.now())
      : organisation.certificatesByJobId.get(jobId);
    if (!certificate) return createErrorResponse(409, 'invalid_state');
    return {
      status: 200,
      body: { pdfPath: certificate.pdfPath, certificateNumber: certificate.number },
    };
  }
}
