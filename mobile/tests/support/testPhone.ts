import { randomUUID } from 'node:crypto';
import { createPhotoUploadBody, JPEG_FIXTURE, TEST_PASSWORD, TestNetwork } from '@fieldvouch/fakes';
import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';
import { createSession } from '@/services/session/session';
import { createSyncEngine } from '@/services/sync/syncEngine';
import { createFakeNotifications } from './fakeNotifications';
import { createHttpAdapter } from './httpAdapter';

export const TEST_API_URL = 'http://localhost';
export const TEST_COORDINATES = { lat: 51.4545, lng: -2.5879 };

/** Set `status` to the current permission, and `answer` to the user's answer to the prompt. */
export function createFakePermission() {
  return {
    status: 'undetermined',
    answer: 'granted',
    async getPermission() {
      return this.status;
    },
    async requestPermission() {
      if (this.status === 'undetermined') this.status = this.answer;
      return this.status;
    },
  };
}

async function downloadFile(network, { url, headers }) {
  const token = headers.Authorization.replace('Bearer ', '');
  const { status, body } = await network.sendRequest({
    method: 'GET',
    url: url.replace(TEST_API_URL, ''),
    token,
  });
  if (status !== 200) throw new Error(`Download failed: url=${url}, status=${status}`);
  return body;
}

function createFakePhotoFiles(files, network) {
  return {
    importPhoto: async (_capturedUri, path) => void files.set(path, JPEG_FIXTURE),
    downloadPhoto: async (source, path) =>
      void files.set(path, await downloadFile(network, source)),
    findUri: async (path) => (files.has(path) ? `file:///documents/${path}` : null),
    createUploadBody: async (photoId, path) => createPhotoUploadBody(photoId, files.get(path)),
    listPaths: async (directoryPath) =>
      [...files.keys()].filter((path) => path.startsWith(`${directoryPath}/`)),
    deleteFile: async (path) => void files.delete(path),
  };
}

function createFakeSharing(shares, network) {
  return {
    shareTextFile: async (file, content) => void shares.push({ ...file, content }),
    shareDownloadedFile: async (file, source) =>
      void shares.push({ ...file, content: await downloadFile(network, source) }),
    shareText: async (content) => void shares.push({ content }),
  };
}

/** Returns an `Environment` whose storage outlives a restart of the app, with real SQLite. */
export function createTestPhone(server, clock = server.clock) {
  const network = new TestNetwork(server);
  const files = new Map();
  const secureValues = new Map();
  const sqliteClients = new Map();
  const shares = [];

  const adapters = {
    http: createHttpAdapter(network),
    location: {
      ...createFakePermission(),
      getCurrentFix: async () => ({ ...TEST_COORDINATES, timestamp: clock.now().getTime() }),
      getLastKnownFix: async () => null,
    },
    network: {
      subscribe: (listener) => network.subscribe(listener),
      refreshState: () => undefined,
    },
    notifications: {
      ...createFakePermission(),
      status: 'granted',
      ...createFakeNotifications(clock),
    },
    photoFiles: createFakePhotoFiles(files, network),
    secureStore: {
      getItem: async (key) => secureValues.get(key) ?? null,
      setItem: async (key, value) => void secureValues.set(key, value),
      deleteItem: async (key) => void secureValues.delete(key),
    },
    sharing: createFakeSharing(shares, network),
    createId: () => randomUUID(),
    async openDatabase(name) {
      const { Database } = await initSqlJs();
      if (!sqliteClients.has(name)) sqliteClients.set(name, new Database());
      return drizzle(sqliteClients.get(name), { casing: 'snake_case' });
    },
  };
  return { adapters, apiUrl: TEST_API_URL, clock, network, files, shares, sqliteClients };
}

/** Signs the `TestClient` in on `phone` and runs the first sync. */
export async function signInOnPhone(phone, client) {
  const context = await createSession(phone, { email: client.email, password: TEST_PASSWORD });
  const syncEngine = createSyncEngine(context);

  /** Resolves once both the records and the photo files have been attempted. */
  async function syncAll() {
    await syncEngine.syncRecords();
    await syncEngine.uploadPhotos();
  }

  await syncAll();
  return { ...phone, context, database: context.database, syncEngine, syncAll };
}
