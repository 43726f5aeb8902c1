import { drizzle } from 'drizzle-orm/sql-js';
import { Asset } from 'expo-asset';
import * as indexedDb from 'idb-keyval';
import initSqlJs from 'sql.js';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';

/** Opens real SQLite, compiled to WebAssembly, and saves the file to IndexedDB after each write. */
export async function openDatabase(name: string): Promise<SqliteDatabase> {
  const wasmUri = Asset.fromModule(require('sql.js/dist/sql-wasm.wasm')).uri;
  const { Database } = await initSqlJs({ locateFile: () => wasmUri });
  const client = new Database(await indexedDb.get<Uint8Array>(name));
  let isSaveQueued = false;

  function queueSaveAfterWrite(statement: string): void {
    if (isSaveQueued || statement.startsWith('select')) return;
    isSaveQueued = true;
    // Transactions are synchronous, so a microtask runs after the commit.
    queueMicrotask(() => {
      isSaveQueued = false;
      void indexedDb.set(name, client.export());
    });
  }

  return drizzle(client, { casing: 'snake_case', logger: { logQuery: queueSaveAfterWrite } });
}
