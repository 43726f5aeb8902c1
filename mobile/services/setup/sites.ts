import { isSameName } from '@fieldvouch/domain';
import type { AssetRow, SiteRow } from '@fieldvouch/domain';
import { selectActiveSites } from '@/database/queries/setup';
import { requireDistinctAsset } from '../assets/assetIdentity';
import type { ServiceContext } from '../context';
import { FieldError } from '../fieldError';
import { recordSetupChanges } from './setupChanges';

export function saveSite(context: ServiceContext, row: SiteRow): void {
  const isDuplicate = selectActiveSites(context.database).some(
    (site) =>
      site.id !== row.id &&
      isSameName(site.name, row.name) &&
      isSameName(site.customerName, row.customerName),
  );
  if (isDuplicate) throw new FieldError('name', 'This customer already has a site with this name');
  recordSetupChanges(context, [{ table: 'sites', op: 'upsert', row }]);
}

export function saveAsset(context: ServiceContext, row: AssetRow): void {
  requireDistinctAsset(context.database, row);
  recordSetupChanges(context, [{ table: 'assets', op: 'upsert', row }]);
}
