import { isJobOpen } from '@fieldvouch/domain';
import type { Asset, AssetCheck, Job } from '@fieldvouch/domain';
import { eq } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { selectRecords } from '@/database/records';
import { assetChecks, assets } from '@/database/schema';
import { matchesSearch } from '../search';

export interface JobAsset {
  asset: Asset;
  check: AssetCheck | null;
}

/** Sorts "FE-2" before "FE-10". */
const NUMERIC_COLLATOR = new Intl.Collator('en-GB', { numeric: true });

/** Returns "Calorifier (CAL-01)", or the name alone when the asset has no tag. */
export function formatAssetName({ name, tag }: Pick<Asset, 'name' | 'tag'>): string {
  return tag === '' ? name : `${name} (${tag})`;
}

/** Also matches a tag that is typed without its separators, such as "cal01" for "CAL-01". */
export function matchesAssetSearch(
  searchText: string,
  { name, tag }: Pick<Asset, 'name' | 'tag'>,
): boolean {
  return matchesSearch(searchText, [name, tag, tag.replace(/[\s\-_./]/g, '')]);
}

function compareJobAssets({ asset: left }: JobAsset, { asset: right }: JobAsset): number {
  return (
    NUMERIC_COLLATOR.compare(left.name, right.name) || NUMERIC_COLLATOR.compare(left.tag, right.tag)
  );
}

/**
 * Returns the assets that the site has now for the job's task type, and any other asset that the
 * job has checked, sorted by name and tag.
 */
export function selectSiteAssetChecks(database: SqliteDatabase, job: Job): JobAsset[] {
  const checks = selectRecords(database, 'asset_checks', eq(assetChecks.jobId, job.id));
  const checksByAssetId = new Map(checks.map((check) => [check.assetId, check]));
  return selectRecords(database, 'assets', eq(assets.siteId, job.siteId))
    .map((asset) => ({ asset, check: checksByAssetId.get(asset.id) ?? null }))
    .filter(
      ({ asset, check }) =>
        check !== null || (asset.taskTypeId === job.taskTypeId && asset.archivedAt === null),
    )
    .sort(compareJobAssets);
}

/** A signed-off job has only the assets that it checked, because the site's list changes later. */
export function selectJobAssets(database: SqliteDatabase, job: Job): JobAsset[] {
  const jobAssets = selectSiteAssetChecks(database, job);
  return isJobOpen(job) ? jobAssets : jobAssets.filter(({ check }) => check !== null);
}
