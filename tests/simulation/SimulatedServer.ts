import { buildApp } from '../../server/src/app';
import { connectDatabase } from '../../server/src/database/connection';

/** An instance of the real server that can restart or crash. It shares `testServer`'s storage. */
export class SimulatedServer {
  /** The id of every item that a push response has listed as a conflict. */
  rejectedItemIds = new Set();

  constructor(testServer) {
    this.testServer = testServer;
    this.clock = testServer.clock;
  }

  async startApp() {
    const { databaseUrl, dependencies } = this.testServer;
    this.database = connectDatabase(databaseUrl, () => undefined);
    this.app = await buildApp({ ...dependencies, database: this.database }, { level: 'silent' });
  }

  async stopApp() {
    await this.app.close();
    await this.database.$client.end();
  }

  async restartApp() {
    await this.stopApp();
    await this.startApp();
  }

  /** Handles `request` up to its transaction's commit, rolls that back, and restarts. */
  async crashBeforeCommit(request) {
    const runTransaction = this.database.transaction.bind(this.database);
    this.database.transaction = (callback, options) =>
      runTransaction(async (transaction) => {
        await callback(transaction);
        transaction.rollback();
      }, options);
    await this.injectRequest(request);
    await this.restartApp();
  }

  async handleRequest(request) {
    const response = await this.injectRequest(request);
    const body = response.json();
    for (const conflict of body.conflicts ?? []) this.rejectedItemIds.add(conflict.id);
    return { status: response.statusCode, body };
  }

  injectRequest({ method, url, token, body }) {
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    return this.app.inject({ method, url, headers, payload: body });
  }
}
