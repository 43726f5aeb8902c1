import type { ArchivableTable } from '@fieldvouch/domain';
import { findRecord } from '@/database/records';
import type { ServiceContext } from '../context';
import { UserFacingError } from '../errorMessages';
import { recordChanges } from '../sync/recordChanges';
import type { LocalChange } from '../sync/recordChanges';

/** After an offline self-demotion, Setup stays open until a pull, but the server would reject this. */
export function recordSetupChanges(context: ServiceContext, changes: LocalChange[]): void {
  const ownRecord = findRecord(context.database, 'users', context.userId);
  if (ownRecord && ownRecord.role !== 'admin') {
    throw new UserFacingError('You are no longer an administrator, so you cannot change Setup.');
  }
  recordChanges(context, changes);
}

export function archiveRecord(context: ServiceContext, table: ArchivableTable, id: string): void {
  recordSetupChanges(context, [{ table, op: 'delete', row: { id } }]);
}
