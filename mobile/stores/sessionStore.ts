import type { SignInRequest } from '@fieldvouch/domain';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import type { Environment, ServiceContext } from '@/services/context';
import { clearOtherUsersNotifications } from '@/services/notifications/installation';
import { startNotificationEngine } from '@/services/notifications/notificationEngine';
import type { NotificationEngine } from '@/services/notifications/notificationEngine';
import { createSerialRunner } from '@/services/serialRunner';
import {
  createSession,
  deleteStoredSession,
  endSession,
  loadStoredSession,
} from '@/services/session/session';
import { createSyncEngine } from '@/services/sync/syncEngine';
import type { SyncEngine } from '@/services/sync/syncEngine';
import { createSyncStore } from './syncStore';
import type { SyncStore } from './syncStore';

export interface Session {
  context: ServiceContext;
  syncEngine: SyncEngine;
  syncStore: SyncStore;
  notificationEngine: NotificationEngine;
}

export interface SessionState {
  /** `expired` is signed out by a 401. `unreadable` is a stored session that failed to load. */
  status: 'restoring' | 'unreadable' | 'signed_out' | 'expired' | 'signed_in';
  session: Session | null;
  /** Loads the stored session, unless it is already loaded. */
  restoreSession: () => Promise<void>;
  signIn: (credentials: SignInRequest) => Promise<void>;
  signOut: () => Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

/** A failure of the notification system must not prevent a sign-in or a sign-out. */
function logClearFailure(error: unknown): void {
  console.warn('Clearing notifications failed', error);
}

export function createSessionStore(environment: Environment): SessionStore {
  return createStore<SessionState>((setState, getState) => {
    function expireSession(context: ServiceContext): void {
      const { session } = getState();
      // A late 401 for an earlier session must not end the current one.
      if (session?.context !== context) return;
      // The pending reminders stay: the user did not choose to leave, and the jobs are still due.
      void session.notificationEngine.stopUpdates();
      setState({ status: 'expired', session: null });
      void deleteStoredSession(environment);
    }

    function activateSession(context: ServiceContext): void {
      const syncEngine = createSyncEngine(context);
      context.signals.sessionExpired.subscribe(() => expireSession(context));
      setState({
        status: 'signed_in',
        session: {
          context,
          syncEngine,
          syncStore: createSyncStore(syncEngine),
          notificationEngine: startNotificationEngine(context, syncEngine),
        },
      });
    }

    const restoreSession = createSerialRunner(async () => {
      const { status } = getState();
      if (status !== 'restoring' && status !== 'unreadable') return;
      try {
        const context = await loadStoredSession(environment);
        if (context) activateSession(context);
        else setState({ status: 'signed_out' });
      } catch (error) {
        console.warn('Loading the stored session failed', error);
        setState({ status: 'unreadable' });
      }
    });

    return {
      status: 'restoring',
      session: null,
      restoreSession,
      async signIn(credentials) {
        const context = await createSession(environment, credentials);
        await clearOtherUsersNotifications(context).catch(logClearFailure);
        activateSession(context);
      },
      async signOut() {
        const { session } = getState();
        if (session) {
          await endSession(session.context);
          await session.notificationEngine.stopUpdates();
          await environment.adapters.notifications.clearNotifications().catch(logClearFailure);
        }
        setState({ status: 'signed_out', session: null });
      },
    };
  });
}
