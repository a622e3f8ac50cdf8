import type { FileStore } from '@/types/offline';

export interface MemoryFileStore extends FileStore {
  contents: Map<string, Uint8Array>;
  /** A write past this limit stores a truncated file and rejects, as a full disk does. */
  capacityBytes: number;
  getUsedBytes(): number;
}

export function createMemoryFileStore(contents = new Map<string, Uint8Array>()): MemoryFileStore {
  function getFile(path: string): Uint8Array {
    const bytes = contents.get(path);
    if (!bytes) throw new Error(`ENOENT: ${path}`);
    return bytes;
  }

  function listPaths(directory: string): string[] {
    return [...contents.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  const store: MemoryFileStore = {
    contents,
    capacityBytes: Number.MAX_SAFE_INTEGER,
    getUsedBytes: () => [...contents.values()].reduce((total, bytes) => total + bytes.length, 0),
    getFreeBytes: async () => store.capacityBytes - store.getUsedBytes(),
    readFile: async (path) => getFile(path),
    async writeFile(path, bytes) {
      const freeBytes = Math.max(0, store.capacityBytes - store.getUsedBytes());
      contents.set(path, bytes.subarray(0, freeBytes));
      if (bytes.length > freeBytes) throw new Error(`ENOSPC: ${path}`);
    },
    async moveFile(sourcePath, destinationPath) {
      contents.set(destinationPath, getFile(sourcePath));
      contents.delete(sourcePath);
    },
    listFiles: async (directory) =>
      listPaths(directory).map((path) => ({ path, bytes: getFile(path).length })),
    listChildNames: async (directory) => [
      ...new Set(listPaths(directory).map((path) => path.slice(directory.length + 1).split('/')[0])),
    ],
    async deletePath(path) {
      for (const filePath of [path, ...listPaths(path)]) contents.delete(filePath);
    },
  };
  return store;
}
