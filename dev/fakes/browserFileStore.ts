import { type DBSchema, openDB } from 'idb';

import type { FileStore } from '@/types/offline';

interface FileSchema extends DBSchema {
  files: { key: string; value: { path: string; content: Uint8Array } };
}

const databasePromise = openDB<FileSchema>('fingerpost-files', 1, {
  upgrade: (database) => database.createObjectStore('files', { keyPath: 'path' }),
});

function getDescendantRange(directory: string): IDBKeyRange {
  return IDBKeyRange.bound(`${directory}/`, `${directory}/\uffff`);
}

/** An IndexedDB replacement for the phone's document directory. */
export const browserFileStore: FileStore = {
  async readFile(path) {
    const file = await (await databasePromise).get('files', path);
    if (!file) throw new Error(`No file at ${path}.`);
    return file.content;
  },
  async writeFile(path, content) {
    await (await databasePromise).put('files', { path, content });
  },
  async moveFile(sourcePath, destinationPath) {
    const content = await browserFileStore.readFile(sourcePath);
    const { store, done } = (await databasePromise).transaction('files', 'readwrite');
    await Promise.all([store.put({ path: destinationPath, content }), store.delete(sourcePath), done]);
  },
  async listFiles(directory) {
    const files = await (await databasePromise).getAll('files', getDescendantRange(directory));
    return files.map(({ path, content }) => ({ path, bytes: content.length }));
  },
  async listChildNames(directory) {
    const paths = await (await databasePromise).getAllKeys('files', getDescendantRange(directory));
    return [...new Set(paths.map((path) => path.slice(directory.length + 1).split('/')[0]))];
  },
  async deletePath(path) {
    const { store, done } = (await databasePromise).transaction('files', 'readwrite');
    await Promise.all([store.delete(path), store.delete(getDescendantRange(path)), done]);
  },
  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
