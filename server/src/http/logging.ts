import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest, FastifyServerOptions, LogLevel } from 'fastify';

export interface LogOptions {
  level: LogLevel;
  /** Defaults to standard output. */
  stream?: { write(line: string): void };
}

/** Logs the route pattern rather than the URL, because a portal URL is a credential. */
function serialiseRequest(request: FastifyRequest): Record<string, string | undefined> {
  return { method: request.method, route: request.routeOptions.url, remoteAddress: request.ip };
}

/** Unwraps `DrizzleQueryError`, whose message lists the query parameters. */
function serialiseError(error: Error): { type: string; message: string; stack: string } {
  const {
    name,
    message,
    stack = '',
  } = (error instanceof DrizzleQueryError && error.cause) || error;
  return { type: name, message, stack };
}

export function createLoggerOptions(options: LogOptions): FastifyServerOptions['logger'] {
  return { ...options, serializers: { req: serialiseRequest, err: serialiseError } };
}
