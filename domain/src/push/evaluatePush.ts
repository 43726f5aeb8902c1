import type { AuditEvent } from '../api/audit';
import type { PushItem, PushResponse } from '../api/push';
import { createAcceptanceEvents, createConflictEvent } from './auditEvents';
import { evaluateItem } from './evaluateItem';
import type { ParsedItem } from './parseItems';
import { ItemRejection } from './rejections';
import { applyWrite } from './state';
import type { Acceptance, PushContext } from './state';

export interface KnownIds {
  /** Ids of the items that earlier requests applied. */
  appliedItemIds: ReadonlySet<string>;
  /** Record ids in the request that belong to another organisation. */
  foreignRecordIds: ReadonlySet<string>;
}

export interface AppliedItem extends Acceptance {
  item: PushItem;
}

export interface PushOutcome {
  response: PushResponse;
  /** Accepted items, in order, without the repeated ones. */
  appliedItems: AppliedItem[];
  auditEvents: AuditEvent[];
}

function requireOwnRecords({ writes }: Acceptance, foreignRecordIds: ReadonlySet<string>): void {
  const foreignWrite = writes.find((write) => foreignRecordIds.has(write.id));
  if (foreignWrite) {
    throw new ItemRejection(
      'inaccessible_record',
      `Record not accessible: table=${foreignWrite.table}, id=${foreignWrite.id}`,
    );
  }
}

/** Evaluates the items in order and applies each accepted one to `context.store`. */
export function evaluatePush(
  context: PushContext,
  parsedItems: ParsedItem[],
  knownIds: KnownIds,
): PushOutcome {
  const appliedItemIds = new Set(knownIds.appliedItemIds);
  const response: PushResponse = { acceptedIds: [], conflicts: [] };
  const appliedItems: AppliedItem[] = [];
  const auditEvents: AuditEvent[] = [];

  for (const parsedItem of parsedItems) {
    if (parsedItem.item === null) {
      response.conflicts.push(parsedItem.conflict);
      continue;
    }
    const { item, receivedId } = parsedItem;
    if (appliedItemIds.has(item.id)) {
      response.acceptedIds.push(receivedId);
      continue;
    }
    try {
      const acceptance = evaluateItem(context, item);
      requireOwnRecords(acceptance, knownIds.foreignRecordIds);
      for (const write of acceptance.writes) applyWrite(context.store, write);
      appliedItemIds.add(item.id);
      appliedItems.push({ item, ...acceptance });
      auditEvents.push(...createAcceptanceEvents(context, item, acceptance));
      response.acceptedIds.push(receivedId);
    } catch (error) {
      if (!(error instanceof ItemRejection)) throw error;
      const { code, reason, message } = error;
      response.conflicts.push({ id: receivedId, code, reason, message });
      if (code === 'version_conflict') auditEvents.push(createConflictEvent(context, item, reason));
    }
  }
  return { response, appliedItems, auditEvents };
}
