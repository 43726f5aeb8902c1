import { z } from 'zod';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { findLocalValue, saveLocalValue } from '@/database/queries/localValues';
import { runTransaction } from '../context';
import type { ServiceContext } from '../context';
import { UserFacingError } from '../errorMessages';

const SETTINGS_VISITED_KEY = 'exactAlarmSettingsVisited';

/** The app cannot read the grant itself, so it records that the user has seen the switch. */
export function hasVisitedExactAlarmSettings(database: SqliteDatabase): boolean {
  return findLocalValue(database, SETTINGS_VISITED_KEY, z.boolean()) === true;
}

export async function visitExactAlarmSettings(context: ServiceContext): Promise<void> {
  await context.adapters.notifications.openExactAlarmSettings().catch((cause: unknown) => {
    throw new UserFacingError(
      "Settings did not open. In your phone's Settings, choose Apps, Fieldvouch, then Alarms & reminders.",
      { cause },
    );
  });
  runTransaction(context, (transaction) =>
    saveLocalValue(transaction, { key: SETTINGS_VISITED_KEY, value: true }),
  );
}
