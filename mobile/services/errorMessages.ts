import { ApiError } from './api/apiError';
import type { ApiErrorKind } from './api/apiError';

/** Thrown by a service that refuses a request. The message is written for the user. */
export class UserFacingError extends Error {}

export const API_ERROR_MESSAGES: Record<ApiErrorKind, string> = {
  unreachable: "Can't reach the server. Check your connection and try again.",
  timeout: "Can't reach the server. The connection is too slow just now.",
  invalid_response: "Can't reach the server. This Wi-Fi may need you to sign in.",
  server_error: 'The server has a problem. Try again in a few minutes.',
  unauthenticated: 'Sign in again to carry on.',
  rejected: 'The server did not accept this. Ask your administrator for help.',
};

const NOT_SAVED_MESSAGE =
  'This was not saved. Check that the phone has free storage, then try again.';

/** Returns the text that tells the user about a failed operation. */
export function getUserMessage(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  return error instanceof ApiError ? API_ERROR_MESSAGES[error.kind] : NOT_SAVED_MESSAGE;
}
