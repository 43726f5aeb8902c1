import { isSameName } from '@fieldvouch/domain';
import type { AssetRow } from '@fieldvouch/domain';
import { and, eq, isNull, ne } from 'drizzle-orm';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { selectRecords } from '@/database/records';
import { assets } from '@/database/schema';
import { FieldError } from '../fieldError';

/** Removes letter case, spaces and the typographic dashes that phone keyboards insert. */
function normaliseTag(tag: string): string {
  return tag
    .normalize('NFKC')
    .replace(/\s/g, '')
    .replace(/[‐–—−]/g, '-')
    .toLowerCase();
}

/**
 * Checks that an engineer can tell `row` from the other active assets of its site and task type:
 * by its tag or, when it has none, by its name.
 */
export function requireDistinctAsset(database: SqliteDatabase, row: AssetRow): void {
  const assetsWithSameTag = selectRecords(
    database,
    'assets',
    and(
      eq(assets.siteId, row.siteId),
      eq(assets.taskTypeId, row.taskTypeId),
      isNull(assets.archivedAt),
      ne(assets.id, row.id),
    ),
  ).filter((asset) => normaliseTag(asset.tag) === normaliseTag(row.tag));

  const [duplicate] = assetsWithSameTag;
  if (duplicate && row.tag !== '') {
    throw new FieldError(
      'tag',
      `${duplicate.name} already has the tag ${duplicate.tag} at this site. Check the tag, or use that asset.`,
    );
  }
  if (assetsWithSameTag.some((asset) => isSameName(asset.name, row.name))) {
    throw new FieldError(
      'name',
      'This site already has an asset with this name and no tag. Add a tag, or say where it is in the name.',
    );
  }
}
