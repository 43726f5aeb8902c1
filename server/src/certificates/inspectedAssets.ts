import type { Asset, AssetCheck, StoredJob } from '@fieldvouch/domain';
import { and, desc, eq, isNull, notInArray, or, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { matchAnyId } from '../database/conditions';
import type { Executor } from '../database/connection';
import { selectRecords } from '../database/records';
import { assets, auditEvents } from '../database/schema';

const NUMERIC_COLLATOR = new Intl.Collator('en-GB', { numeric: true });

export interface InspectedAsset {
  asset: Asset;
  /** Null when the job did not check the asset. */
  check: AssetCheck | null;
}

/** An asset has no creation time, so this compares positions in the audit trail. */
function matchAssetsCreatedBeforeSubmit(executor: Executor, orgId: string, jobId: string): SQL {
  const { changeNumber, eventIndex } = auditEvents;
  const latestSubmitPosition = executor
    .select({ changeNumber, eventIndex })
    .from(auditEvents)
    .where(and(eq(auditEvents.jobId, jobId), eq(auditEvents.action, 'submitted')))
    .orderBy(desc(changeNumber), desc(eventIndex))
    .limit(1);
  const laterAssetIds = executor
    .select({ id: auditEvents.entityId })
    .from(auditEvents)
    .where(
      and(
        eq(auditEvents.orgId, orgId),
        eq(auditEvents.entity, 'assets'),
        eq(auditEvents.action, 'created'),
        sql`(${changeNumber}, ${eventIndex}) > ${latestSubmitPosition}`,
      ),
    );
  return notInArray(assets.id, laterAssetIds);
}

/**
 * Returns the assets that the job checked, and the active assets that its site had for its task
 * type when it was submitted.
 */
export async function selectInspectedAssets(
  executor: Executor,
  orgId: string,
  job: StoredJob,
  checks: AssetCheck[],
): Promise<InspectedAsset[]> {
  const checksByAssetId = new Map(checks.map((check) => [check.assetId, check]));
  const condition = or(
    matchAnyId(assets.id, checksByAssetId.keys()),
    and(
      eq(assets.siteId, job.siteId),
      eq(assets.taskTypeId, job.taskTypeId),
      isNull(assets.archivedAt),
      matchAssetsCreatedBeforeSubmit(executor, orgId, job.id),
    ),
  );
  return (await selectRecords(executor, orgId, 'assets', condition))
    .sort(
      (left, right) =>
        NUMERIC_COLLATOR.compare(left.name, right.name) ||
        NUMERIC_COLLATOR.compare(left.tag, right.tag),
    )
    .map((asset) => ({ asset, check: checksByAssetId.get(asset.id) ?? null }));
}
