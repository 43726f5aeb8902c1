import type { Clock, PushItem } from '@fieldvouch/domain';
import type { ServiceAdapters, SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { createApiClient } from './api/apiClient';
import type { ApiClient } from './api/apiClient';
import { createLocationTracker } from './location/locationTracker';
import type { LocationTracker } from './location/locationTracker';
import { createSignal } from './signal';
import type { Signal } from './signal';

/** What an entry point supplies, before any user is signed in. */
export interface Environment {
  adapters: ServiceAdapters;
  apiUrl: string;
  clock: Clock;
}

/** Everything that a service needs to act for one signed-in user. */
export interface ServiceContext {
  userId: string;
  database: SqliteDatabase;
  apiClient: ApiClient;
  adapters: ServiceAdapters;
  clock: Clock;
  location: LocationTracker;
  /** Files that a form or a screen may hold without a `photos` row. Clean-up skips them. */
  photoPathsInUse: Set<string>;
  signals: {
    databaseChanged: Signal;
    itemsEnqueued: Signal<PushItem[]>;
    /** A request was answered with 401. */
    sessionExpired: Signal;
  };
}

export function createServiceContext(
  environment: Environment,
  { userId, token }: { userId: string; token: string },
  database: SqliteDatabase,
): ServiceContext {
  const { adapters, clock } = environment;
  const sessionExpired = createSignal();
  return {
    userId,
    database,
    adapters,
    clock,
    apiClient: createApiClient(environment, { token, onExpired: () => sessionExpired.emit() }),
    location: createLocationTracker(adapters.location, clock),
    photoPathsInUse: new Set(),
    signals: { databaseChanged: createSignal(), itemsEnqueued: createSignal(), sessionExpired },
  };
}

/** Runs the synchronous `write` in one transaction, then refreshes the live queries. */
export function runTransaction(
  context: ServiceContext,
  write: (transaction: SqliteDatabase) => void,
): void {
  context.database.transaction(write);
  context.signals.databaseChanged.emit();
}
