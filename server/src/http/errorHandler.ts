import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { HttpError } from './errors';

function convertToHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) return error;
  const statusCode = error.statusCode ?? 500;
  if (statusCode >= 500) return new HttpError('internal_error', 'Internal server error');
  return new HttpError(statusCode === 413 ? 'payload_too_large' : 'invalid_request', error.message);
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { statusCode, code, message } = convertToHttpError(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
  return reply.status(statusCode).type('application/json').send({ code, message });
}

/** Replaces Fastify's default handler, which logs the URL. */
export function handleUnknownRoute(request: FastifyRequest): never {
  throw new HttpError('not_found', `Route not found: method=${request.method}`);
}
