import type { ScheduleRow } from '@fieldvouch/domain';
import { findRecord } from '@/database/records';
import type { ServiceContext } from '../context';
import { UserFacingError } from '../errorMessages';
import { recordChanges } from '../sync/recordChanges';

/** Creates or edits a schedule. The server generates its jobs, which arrive with the next pull. */
export function saveSchedule(context: ServiceContext, row: ScheduleRow): void {
  if (findRecord(context.database, 'schedules', row.id)?.archivedAt) {
    throw new UserFacingError('This schedule has been deleted, so it cannot be changed.');
  }
  recordChanges(context, [{ table: 'schedules', op: 'upsert', row }]);
}

/** The server then deletes the schedule's future jobs that are still scheduled. */
export function deleteSchedule(context: ServiceContext, scheduleId: string): void {
  if (findRecord(context.database, 'schedules', scheduleId)?.archivedAt !== null) return;
  recordChanges(context, [{ table: 'schedules', op: 'delete', row: { id: scheduleId } }]);
}
