import { useIsFocused } from '@react-navigation/native';
import { useMemo, useSyncExternalStore } from 'react';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { useServiceContext } from './useSession';

function skipSubscription(): () => void {
  return () => undefined;
}

/**
 * Returns `query(database, ...queryArguments)`, and runs it again after each write while the screen
 * is focused. Pass a module-level function, and arguments whose identity is stable.
 */
export function useLiveQuery<Arguments extends unknown[], Result>(
  query: (database: SqliteDatabase, ...queryArguments: Arguments) => Result,
  ...queryArguments: Arguments
): Result {
  const { database, signals } = useServiceContext();
  const { subscribe, getEmitCount } = signals.databaseChanged;
  const revision = useSyncExternalStore(
    useIsFocused() ? subscribe : skipSubscription,
    getEmitCount,
  );
  return useMemo(
    () => query(database, ...queryArguments),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- revision stands for the database's contents
    [database, query, revision, ...queryArguments],
  );
}
