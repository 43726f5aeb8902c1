import type { TestRequest, TestResponse, TestServer } from './testServer';

export type NetworkFault =
  | 'lost_request'
  | 'lost_response'
  | 'duplicate_request'
  | 'timeout'
  | 'server_error'
  | 'unauthenticated'
  | 'captive_portal';

export class NetworkError extends Error {
  constructor(readonly isTimeout: boolean) {
    super(`Request got no response: isTimeout=${isTimeout}`);
  }
}

/** One phone's connection to a test server, with switches for faults. */
export class TestNetwork {
  /** Every request that was attempted, oldest first. */
  readonly requests: TestRequest[] = [];
  isConnected = true;
  /** Decides the fault of each request. Returning a promise delays the request. */
  selectFault: (request: TestRequest) => NetworkFault | null | Promise<NetworkFault | null> = () =>
    null;
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  constructor(private readonly server: Pick<TestServer, 'handleRequest'>) {}

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    for (const listener of this.listeners) listener(isConnected);
  }

  subscribe(listener: (isConnected: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => this.listeners.delete(listener);
  }

  /** Applies `fault` to the next request whose URL starts with `urlPrefix`, and to no other. */
  failNextRequest(urlPrefix: string, fault: NetworkFault): void {
    this.selectFault = ({ url }) => {
      if (!url.startsWith(urlPrefix)) return null;
      this.clearFaults();
      return fault;
    };
  }

  /** Applies `fault` to every request whose URL starts with `urlPrefix`, until `clearFaults`. */
  failEveryRequest(urlPrefix: string, fault: NetworkFault): void {
    this.selectFault = ({ url }) => (url.startsWith(urlPrefix) ? fault : null);
  }

  /** Runs `operation` while the next request whose URL starts with `urlPrefix` is in flight. */
  interceptNextRequest(urlPrefix: string, operation: () => unknown): void {
    this.selectFault = async ({ url }) => {
      if (!url.startsWith(urlPrefix)) return null;
      this.clearFaults();
      await operation();
      return null;
    };
  }

  clearFaults(): void {
    this.selectFault = () => null;
  }

  async sendRequest(request: TestRequest): Promise<TestResponse> {
    this.requests.push(request);
    const fault = this.isConnected ? await this.selectFault(request) : 'lost_request';
    switch (fault) {
      case 'lost_request':
      case 'timeout':
        throw new NetworkError(fault === 'timeout');
      case 'lost_response':
        await this.server.handleRequest(request);
        throw new NetworkError(false);
      case 'duplicate_request':
        await this.server.handleRequest(request);
        return this.server.handleRequest(request);
      case 'server_error':
        return { status: 500, body: { code: 'internal_error', message: 'Injected fault' } };
      case 'unauthenticated':
        return { status: 401, body: { code: 'unauthenticated', message: 'Injected fault' } };
      case 'captive_portal':
        return { status: 200, body: '<html><body>Sign in to Wi-Fi</body></html>' };
      case null:
        return this.server.handleRequest(request);
    }
  }
}
