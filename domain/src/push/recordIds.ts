import type { StoredTable } from './state';

/** Record ids grouped by table. */
export class RecordIds {
  private readonly idsByTable = new Map<StoredTable, Set<string>>();

  add(table: StoredTable, id: string): void {
    this.idsByTable.set(table, (this.idsByTable.get(table) ?? new Set<string>()).add(id));
  }

  get(table: StoredTable): string[] {
    return [...(this.idsByTable.get(table) ?? [])];
  }
}
