import { Directory, File, Paths } from 'expo-file-system';
// `Directory` lists and deletes synchronously and parses a URL per entry, which blocks for seconds on a large pack.
import { deleteAsync, getInfoAsync, readDirectoryAsync } from 'expo-file-system/legacy';

import type { FileEntry, FileStore } from '@/types/offline';

/** Ends with a slash. */
const documentUri = Paths.document.uri;

function getUri(path: string): string {
  return documentUri + encodeURI(path);
}

async function listFiles(path: string): Promise<FileEntry[]> {
  const uri = getUri(path);
  const info = await getInfoAsync(uri);
  if (!info.exists) return [];
  if (!info.isDirectory) return [{ path, bytes: info.size }];
  const childNames = await readDirectoryAsync(uri);
  return (await Promise.all(childNames.map((name) => listFiles(`${path}/${name}`)))).flat();
}

export const deviceFiles: FileStore = {
  listFiles,
  readFile: async (path) => new File(getUri(path)).bytes(),
  deletePath: (path) => deleteAsync(getUri(path), { idempotent: true }),
  getFreeBytes: async () => Paths.availableDiskSpace,

  async listChildNames(directory) {
    const uri = getUri(directory);
    return new Directory(uri).exists ? readDirectoryAsync(uri) : [];
  },

  async writeFile(path, bytes) {
    const file = new File(getUri(path));
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    // Android does not report a short write on a nearly full disk.
    if (file.size !== bytes.length) {
      throw new Error(`Wrote ${file.size} of ${bytes.length} bytes to ${path}.`);
    }
  },

  async moveFile(sourcePath, destinationPath) {
    await new File(getUri(sourcePath)).move(new File(getUri(destinationPath)), { overwrite: true });
  },
};
