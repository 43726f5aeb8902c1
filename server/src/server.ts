import { mkdir } from 'node:fs/promises';
import { buildApp } from './app';
import type { AppOptions } from './app';
import type { Config } from './config';
import { connectDatabase } from './database/connection';
import { migrateDatabase } from './database/migrate';
import type { App, Dependencies } from './dependencies';
import { PollingPushGateway } from './notifications/PollingPushGateway';
import { createDiskFileStore } from './storage/fileStore';
import { startWorker } from './worker/worker';

export interface Server {
  /** Not yet listening. `app.close()` drains requests, stops the worker and releases the database. */
  app: App;
  dependencies: Dependencies;
}

/** Creates the app with its production dependencies, migrates, and starts the worker. */
export async function createServer(config: Config, appOptions: AppOptions): Promise<Server> {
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
  const app: App = await buildApp(dependencies, appOptions);

  await mkdir(config.fileStorageDirectory, { recursive: true });
  await migrateDatabase(database);
  const worker = await startWorker(dependencies, app.log);
  // A connection that is busy at shutdown would otherwise stay open for the whole keep-alive timeout.
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
  });
  app.addHook('onClose', async () => {
    await worker.stop();
    await database.$client.end();
  });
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
