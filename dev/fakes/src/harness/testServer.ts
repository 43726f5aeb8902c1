import type { Clock, CreateUserRequest } from '@fieldvouch/domain';

export const TEST_PASSWORD = 'test-password';
/** A Wednesday on which Europe/London equals UTC. */
export const TEST_NOW = '2027-03-10T09:00:00.000Z';

export interface TestRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Path and query string. */
  url: string;
  token?: string;
  /** A JSON value or `FormData`. */
  body?: unknown;
}

export interface TestResponse {
  status: number;
  /** The parsed value of a JSON response, otherwise its bytes. */
  body: unknown;
}

export type UserProfile = Omit<CreateUserRequest, 'password'>;

export class TestClock implements Clock {
  private time = Date.parse(TEST_NOW);

  now(): Date {
    return new Date(this.time);
  }

  setTime(instant: string): void {
    this.time = Date.parse(instant);
  }

  advanceTime(durationMs: number): void {
    this.time += durationMs;
  }
}

/** Implemented by the in-memory server and by the test wrapper of the real one. */
export interface TestServer {
  clock: TestClock;
  handleRequest(request: TestRequest): Promise<TestResponse>;
  /** Returns the id of a new organisation in Europe/London, without users. */
  addOrganisation(): Promise<string>;
  /** Adds a user whose password is `TEST_PASSWORD`, and a session for that user. */
  addUser(orgId: string, profile: UserProfile): Promise<{ userId: string; token: string }>;
}
