import type { PushItem } from '../api/push';
import type { AppliedItem } from './evaluatePush';
import type { ItemTarget, ParsedItem } from './parseItems';
import { RecordIds } from './recordIds';
import type { RecordStore, StoredTable } from './state';

/** A pull returns these rows only together with their job or action. */
const JOB_ROW_TABLES: StoredTable[] = ['step_answers', 'asset_checks', 'photos', 'signatures'];

function addRowAndJob(ids: RecordIds, { table, id, jobId }: ItemTarget): void {
  if (jobId) ids.add('jobs', jobId);
  if (table && id && !JOB_ROW_TABLES.includes(table)) ids.add(table, id);
}

function addItemTargets(ids: RecordIds, store: RecordStore, item: PushItem): void {
  addRowAndJob(ids, { ...item.row, table: item.table });
  if ('actionId' in item.row && item.row.actionId !== null) {
    ids.add('remedial_actions', item.row.actionId);
  }
  if (item.table === 'task_types') {
    for (const template of store.asset_templates.values()) {
      if (template.taskTypeId === item.row.id) ids.add('asset_templates', template.id);
    }
  }
}

/**
 * Returns the ids of the records that take the push's change number: those written, and the
 * targets of rejected and repeated items, so that the next pull corrects the client. An id that is
 * absent from `store` names a deleted record or one that was never accepted.
 */
export function collectChangedIds(
  store: RecordStore,
  parsedItems: ParsedItem[],
  appliedItems: AppliedItem[],
): RecordIds {
  const ids = new RecordIds();
  for (const parsedItem of parsedItems) {
    if (parsedItem.item !== null) addItemTargets(ids, store, parsedItem.item);
    else addRowAndJob(ids, parsedItem.target);
  }
  for (const write of appliedItems.flatMap((appliedItem) => appliedItem.writes)) {
    ids.add(write.table, write.id);
    if (write.table === 'photos' && write.previous?.actionId) {
      ids.add('remedial_actions', write.previous.actionId);
    }
  }
  return ids;
}
