const STATUS_CODES_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_photo: 400,
  unauthenticated: 401,
  access_denied: 403,
  forbidden: 403,
  not_found: 404,
  email_in_use: 409,
  invalid_state: 409,
  payload_too_large: 413,
  too_many_requests: 429,
  internal_error: 500,
};

export type ErrorCode = keyof typeof STATUS_CODES_BY_ERROR_CODE;

/** An error that is sent to the client as `{ code, message }`. */
export class HttpError extends Error {
  readonly code: ErrorCode;
  readonly statusCode: number;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.code = code;
    this.statusCode = STATUS_CODES_BY_ERROR_CODE[code];
  }
}
