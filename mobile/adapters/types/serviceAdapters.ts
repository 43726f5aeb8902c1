import type { AxiosAdapter } from 'axios';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import type { NotificationsAdapter } from './notifications';
import type { PermissionAdapter } from './permissions';

/** A database or a transaction, created with drizzle's `casing: 'snake_case'`. */
export type SqliteDatabase = BaseSQLiteDatabase<'sync', unknown>;

export interface SecureStoreAdapter {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export interface NetworkAdapter {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
  /** Reads the state again, because changes in the background can be missed. */
  refreshState(): void;
}

export interface LocationFix {
  lat: number;
  lng: number;
  /** Time of the fix, in milliseconds since the epoch. */
  timestamp: number;
}

export interface LocationAdapter extends PermissionAdapter {
  /** May reject or never settle. Resolves null for a mocked fix. */
  getCurrentFix(): Promise<LocationFix | null>;
  getLastKnownFix(): Promise<LocationFix | null>;
}

export interface DownloadSource {
  url: string;
  headers: Record<string, string>;
}

/** Every `path` is relative to the document directory, whose location changes on an app update. */
export interface PhotoFilesAdapter {
  /** Writes a resized copy of the camera's temporary file to permanent storage. */
  importPhoto(capturedUri: string, path: string): Promise<void>;
  /** Leaves no file at `path` unless the whole download succeeded. */
  downloadPhoto(source: DownloadSource, path: string): Promise<void>;
  /** Resolves null when there is no file at `path`. */
  findUri(path: string): Promise<string | null>;
  /** Returns the multipart body of `POST /photos`. The file must exist. */
  createUploadBody(photoId: string, path: string): Promise<FormData>;
  /** Returns the paths of the files in `directoryPath`, which need not exist. */
  listPaths(directoryPath: string): Promise<string[]>;
  /** Does nothing when the file is absent. */
  deleteFile(path: string): Promise<void>;
}

export interface SharedFile {
  /** Must end in the extension of `mimeType`, and contain no path separator. */
  name: string;
  mimeType: 'text/csv' | 'application/pdf';
}

/** Each method resolves once the share sheet is requested, not when it closes. */
export interface SharingAdapter {
  shareTextFile(file: SharedFile, content: string): Promise<void>;
  shareDownloadedFile(file: SharedFile, source: DownloadSource): Promise<void>;
  shareText(text: string): Promise<void>;
}

/** The adapters that services use. They involve no React. */
export interface ServiceAdapters {
  http: AxiosAdapter;
  location: LocationAdapter;
  network: NetworkAdapter;
  notifications: NotificationsAdapter;
  photoFiles: PhotoFilesAdapter;
  secureStore: SecureStoreAdapter;
  sharing: SharingAdapter;
  /** Returns a random UUID. */
  createId(): string;
  /** Opens the database file `name`, creating it if absent. */
  openDatabase(name: string): Promise<SqliteDatabase>;
}
