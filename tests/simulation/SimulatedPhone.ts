import { TEST_PASSWORD } from '@fieldvouch/fakes';
import { createSession, loadStoredSession } from '@/services/session/session';
import { retryWork } from '@/services/sync/failedWork';
import { createSyncEngine } from '@/services/sync/syncEngine';
import { createTestPhone } from '@/tests/support/testPhone';

/** One user's phone, with a record of what that user saved and discarded. */
export class SimulatedPhone {
  /** Every item that the app has shown as saved, oldest first. */
  savedItems = [];
  discardedItemIds = new Set();

  constructor(server, client) {
    this.client = client;
    this.device = createTestPhone(server);
  }

  /** Keeps the phone's storage, and replaces everything held in memory. */
  async launchApp() {
    this.context = await loadStoredSession(this.device);
    this.database = this.context.database;
    this.syncEngine = createSyncEngine(this.context);
    this.context.signals.itemsEnqueued.subscribe((items) => this.savedItems.push(...items));
  }

  async signIn() {
    await createSession(this.device, { email: this.client.email, password: TEST_PASSWORD });
    await this.launchApp();
  }

  async renewExpiredSession() {
    if (this.context.signals.sessionExpired.getEmitCount() > 0) await this.signIn();
  }

  /** Attempts the records and the photo files once. */
  async runSync({ isRetry }) {
    const { context, syncEngine } = this;
    await (isRetry ? retryWork(context, syncEngine) : syncEngine.syncRecords());
    await syncEngine.uploadPhotos();
  }

  closeDatabases() {
    for (const sqliteClient of this.device.sqliteClients.values()) sqliteClient.close();
  }
}
