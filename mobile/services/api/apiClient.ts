import { create as createAxiosInstance, isAxiosError } from 'axios';
import type { AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import type { DownloadSource, ServiceAdapters } from '@/adapters/types/serviceAdapters';
import { ApiError, convertToApiError } from './apiError';

const DEFAULT_TIMEOUT_MS = 20_000;
/** For requests that carry megabytes over a weak signal. */
export const TRANSFER_TIMEOUT_MS = 120_000;

export interface ApiClient {
  /** Resolves the body parsed with `responseSchema`. Rejects with `ApiError`. */
  sendRequest<Body>(config: AxiosRequestConfig, responseSchema: z.ZodType<Body>): Promise<Body>;
  /** Returns what an adapter needs to download `path`, such as a `remotePath` or `pdfPath`. */
  getDownloadSource(path: string): DownloadSource;
  /** Aborts the current and all later requests, and asks the server to revoke the token. */
  revokeSession(): void;
}

export function createApiClient(
  { apiUrl, adapters }: { apiUrl: string; adapters: Pick<ServiceAdapters, 'http'> },
  session?: { token: string; onExpired: () => void },
): ApiClient {
  const headers: Record<string, string> = session
    ? { Authorization: `Bearer ${session.token}` }
    : {};
  const sessionController = new AbortController();
  const httpClient = createAxiosInstance({
    baseURL: apiUrl,
    adapter: adapters.http,
    timeout: DEFAULT_TIMEOUT_MS,
    headers,
  });
  httpClient.interceptors.response.use(null, (error: unknown) => {
    if (!isAxiosError(error)) throw error;
    const apiError = convertToApiError(error);
    if (session && apiError.kind === 'unauthenticated' && !sessionController.signal.aborted) {
      sessionController.abort();
      session.onExpired();
    }
    throw apiError;
  });

  return {
    async sendRequest(config, responseSchema) {
      const response = await httpClient.request({ ...config, signal: sessionController.signal });
      const body = responseSchema.safeParse(response.data);
      if (!body.success) {
        throw new ApiError(
          'invalid_response',
          `Response does not match its schema: url=${config.url}, status=${response.status}`,
        );
      }
      return body.data;
    },
    getDownloadSource: (path) => ({ url: `${apiUrl}${path}`, headers }),
    revokeSession() {
      sessionController.abort();
      // A token that this request fails to revoke expires unused.
      httpClient.post('/auth/signout', {}).catch(() => undefined);
    },
  };
}
