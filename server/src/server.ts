import { mkdir } from 'node:fs/promises';
import { buildApp } from './app';
import type { Config } from './config';
import { connectDatabase } from './database/connection';
import { migrateDatabase } from './database/migrate';
import type { App, Dependencies } from './dependencies';
import type { LogOptions } from './http/logging';
import { PollingPushGateway } from './notifications/PollingPushGateway';
import { createDiskFileStore } from './storage/fileStore';

export interface Server {
  /** Not yet listening. `app.close()` drains requests and then releases the database. */
  app: App;
  dependencies: Dependencies;
}

/** Creates the app with its production dependencies, on a migrated database. */
export async function createServer(config: Config, logOptions: LogOptions): Promise<Server> {
  const clock = { now: (): Date => new Date() };
  const database = connectDatabase(config.databaseUrl, (error) =>
    app.log.error({ err: error }, 'Database connection failed'),
  );
  const dependencies = {
    database,
    clock,
    fileStore: createDiskFileStore(config.fileStorageDirectory),
    pushGateway: new PollingPushGateway(database, clock),
    publicUrl: config.publicUrl,
  };
  const app: App = await buildApp(dependencies, logOptions);
  app.addHook('onClose', () => database.$client.end());

  await mkdir(config.fileStorageDirectory, { recursive: true });
  await migrateDatabase(database);
  return { app, dependencies };
}

export function closeOnSignal(app: App): void {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      app.log.info({ signal }, 'Shutting down');
      void app.close();
    });
  }
}
