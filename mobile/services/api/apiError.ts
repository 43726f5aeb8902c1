import { errorResponseSchema } from '@fieldvouch/domain';
import type { AxiosError } from 'axios';

export type ApiErrorKind =
  /** No connection to the server. */
  | 'unreachable'
  | 'timeout'
  /** Something other than the API answered, such as a Wi-Fi sign-in page. */
  | 'invalid_response'
  | 'server_error'
  /** The server answered 401, or the session ended before the request did. */
  | 'unauthenticated'
  /** Any other 4xx from the API. `code` gives the cause. */
  | 'rejected';

export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  /** The `code` of the API's error response. */
  readonly code: string | null;

  constructor(kind: ApiErrorKind, message: string, code: string | null = null) {
    super(message);
    this.kind = kind;
    this.code = code;
  }
}

export function convertToApiError({ response, code, message }: AxiosError): ApiError {
  if (code === 'ERR_CANCELED') return new ApiError('unauthenticated', 'Session has ended');
  if (!response) {
    return new ApiError(
      code === 'ECONNABORTED' || code === 'ETIMEDOUT' ? 'timeout' : 'unreachable',
      message,
    );
  }
  if (response.status >= 500) return new ApiError('server_error', message);

  const body = errorResponseSchema.safeParse(response.data).data;
  if (!body) return new ApiError('invalid_response', message);
  return new ApiError(
    response.status === 401 ? 'unauthenticated' : 'rejected',
    body.message,
    body.code,
  );
}
