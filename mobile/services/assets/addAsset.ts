import type { AssetRow } from '@fieldvouch/domain';
import { findRecord } from '@/database/records';
import type { ServiceContext } from '../context';
import { recordChanges } from '../sync/recordChanges';
import { requireDistinctAsset } from './assetIdentity';

/** Does nothing when `row.id` exists, because the server lets only an administrator edit an asset. */
export function addAsset(context: ServiceContext, row: AssetRow): void {
  if (findRecord(context.database, 'assets', row.id)) return;
  requireDistinctAsset(context.database, row);
  recordChanges(context, [{ table: 'assets', op: 'upsert', row }]);
}
