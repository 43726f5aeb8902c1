import { posix } from 'node:path';

// Replaces expo-file-system, and throws wherever its native modules do.

/** The content of each file, by URI. */
export const fileContents = new Map();
const directoryUris = new Set();

function assertCanCreate(entry) {
  if (entry.exists) throw new Error(`Destination already exists: uri=${entry.uri}`);
  if (!entry.parentDirectory.exists) throw new Error(`Parent does not exist: uri=${entry.uri}`);
}

function assertExists(entry) {
  if (!entry.exists) throw new Error(`Path does not exist: uri=${entry.uri}`);
}

class Entry {
  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
  }

  get name() {
    return posix.basename(this.uri);
  }

  get parentDirectory() {
    return new Directory(posix.dirname(this.uri));
  }
}

export class Directory extends Entry {
  get exists() {
    return directoryUris.has(this.uri);
  }

  create({ intermediates, idempotent } = {}) {
    if (idempotent && this.exists) return;
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
    assertCanCreate(this);
    directoryUris.add(this.uri);
  }

  list() {
    assertExists(this);
    const isChild = (uri) => posix.dirname(uri) === this.uri;
    return [
      ...[...directoryUris].filter(isChild).map((uri) => new Directory(uri)),
      ...[...fileContents.keys()].filter(isChild).map((uri) => new File(uri)),
    ];
  }

  delete() {
    for (const entry of this.list()) entry.delete();
    directoryUris.delete(this.uri);
  }
}

export class File extends Entry {
  static downloadFileAsync = jest.fn();

  get exists() {
    return fileContents.has(this.uri);
  }

  create({ intermediates, overwrite } = {}) {
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
    if (overwrite) fileContents.delete(this.uri);
    assertCanCreate(this);
    fileContents.set(this.uri, '');
  }

  write(content) {
    if (!this.exists) this.create();
    fileContents.set(this.uri, content);
  }

  async bytes() {
    assertExists(this);
    return fileContents.get(this.uri);
  }

  move(destination) {
    assertExists(this);
    assertCanCreate(destination);
    fileContents.set(destination.uri, fileContents.get(this.uri));
    this.delete();
    this.uri = destination.uri;
  }

  delete() {
    assertExists(this);
    fileContents.delete(this.uri);
  }
}

export const Paths = {};

export function resetFileSystem() {
  Paths.cache = new Directory('file:///cache');
  Paths.document = new Directory('file:///documents');
  fileContents.clear();
  directoryUris.clear();
  directoryUris.add(Paths.cache.uri).add(Paths.document.uri);
  File.downloadFileAsync.mockReset();
}

export function writeFile(uri, content) {
  const file = new File(uri);
  file.create({ intermediates: true });
  file.write(content);
}

/** Makes each download write `content`, if given, and then reject with `error`, if given. */
export function mockDownload({ content, error }) {
  File.downloadFileAsync.mockImplementation(async (_url, destination) => {
    assertCanCreate(destination);
    if (content) destination.write(content);
    if (error) throw error;
    return destination;
  });
}
