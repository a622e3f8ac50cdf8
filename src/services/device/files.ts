import { Directory, File, Paths } from 'expo-file-system';

import { createTimeSlicer } from '@/engine/scheduling/createTimeSlicer';
import type { FileStore } from '@/types/offline';

const documentUri = Paths.document.uri;

function listEntries(directoryPath: string): (Directory | File)[] {
  const directory = new Directory(documentUri, directoryPath);
  return directory.exists ? directory.list() : [];
}

export const deviceFiles: FileStore = {
  readFile: async (path) => new File(documentUri, path).bytes(),

  async writeFile(path, bytes) {
    const file = new File(documentUri, path);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    // Android does not report a short write on a nearly full disk.
    if (file.size !== bytes.length)
      throw new Error(`Wrote ${file.size} of ${bytes.length} bytes to ${path}.`);
  },

  async moveFile(sourcePath, destinationPath) {
    const destination = new File(documentUri, destinationPath);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(documentUri, sourcePath).move(destination, { overwrite: true });
  },

  async listFiles(directory) {
    // Listing and sizes are synchronous native calls, and a pack has thousands of files.
    const slicer = createTimeSlicer();
    const files: { path: string; bytes: number }[] = [];

    async function visitDirectory(directoryPath: string): Promise<void> {
      if (slicer.isExpired()) await slicer.yieldMacrotask();
      const entries = listEntries(directoryPath);
      for (const entry of entries) {
        const path = `${directoryPath}/${entry.name}`;
        if (entry instanceof File) files.push({ path, bytes: entry.size });
        else await visitDirectory(path);
      }
    }

    await visitDirectory(directory);
    return files;
  },

  listChildNames: async (directory) => listEntries(directory).map((entry) => entry.name),

  async deletePath(path) {
    const candidates = [new File(documentUri, path), new Directory(documentUri, path)];
    candidates.find((entry) => entry.exists)?.delete();
  },

  getFreeBytes: async () => Paths.availableDiskSpace,
};
