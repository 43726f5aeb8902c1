import type { Clock, PushGateway } from '@fieldvouch/domain';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Database } from './database/connection';
import type { FileStore } from './storage/fileStore';

/** What an entry point passes to `buildApp`. */
export interface Dependencies {
  database: Database;
  fileStore: FileStore;
  pushGateway: PushGateway;
  clock: Clock;
  /** The server's address as customers reach it, without a trailing slash. */
  publicUrl: string;
}

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;
