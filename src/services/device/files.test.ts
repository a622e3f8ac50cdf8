import { File, Paths } from 'expo-file-system';

import { deviceFiles } from './files';

// The library's own in-memory mock covers only its class API, so the legacy functions delegate to that.
jest.mock('expo-file-system/legacy', () => {
  const { Directory, File } = jest.requireActual('expo-file-system');
  const findEntry = (uri) => [new File(uri), new Directory(uri)].find((entry) => entry.exists);
  return {
    readDirectoryAsync: async (uri) => new Directory(uri).list().map((entry) => entry.name),
    async getInfoAsync(uri) {
      const entry = findEntry(uri);
      return { exists: entry !== undefined, isDirectory: entry instanceof Directory, size: entry?.size };
    },
    async deleteAsync(uri, { idempotent }) {
      const entry = findEntry(uri);
      if (!entry && !idempotent) throw new Error(`No file at ${uri}.`);
      entry?.delete();
    },
  };
});

const BYTES = Uint8Array.of(1, 2, 3);

beforeEach(async () => {
  await deviceFiles.deletePath('packs');
  await deviceFiles.writeFile('packs/first/16/100/200', BYTES);
  await deviceFiles.writeFile('packs/second/10/1/2', Uint8Array.of(9));
});

afterEach(() => jest.restoreAllMocks());

test('a file is written under the document directory', async () => {
  expect(await new File(Paths.document, 'packs/first/16/100/200').bytes()).toEqual(BYTES);
});

test('a short write is rejected', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {});

  await expect(deviceFiles.writeFile('packs/short', BYTES)).rejects.toThrow('Wrote 0 of 3 bytes');
});

test('reading a missing file is rejected', async () => {
  await expect(deviceFiles.readFile('packs/missing')).rejects.toThrow();
});

test('a move replaces an existing file', async () => {
  await deviceFiles.moveFile('packs/first/16/100/200', 'packs/second/10/1/2');

  expect(await deviceFiles.readFile('packs/second/10/1/2')).toEqual(BYTES);
  expect(await deviceFiles.listFiles('packs/first')).toEqual([]);
});

test('a listing is recursive, with relative paths and sizes', async () => {
  expect(await deviceFiles.listFiles('packs')).toEqual([
    { path: 'packs/first/16/100/200', bytes: 3 },
    { path: 'packs/second/10/1/2', bytes: 1 },
  ]);
});

test('child names cover one level only', async () => {
  expect(await deviceFiles.listChildNames('packs')).toEqual(['first', 'second']);
});

test('a missing directory has no children', async () => {
  expect(await deviceFiles.listChildNames('missing')).toEqual([]);
});

test.each(['packs/first', 'packs/first/16/100/200'])('deleting %s leaves other files', async (path) => {
  await deviceFiles.deletePath(path);

  expect(await deviceFiles.listFiles('packs')).toEqual([{ path: 'packs/second/10/1/2', bytes: 1 }]);
});

test('free space is the available disk space', async () => {
  expect(await deviceFiles.getFreeBytes()).toBe(Paths.availableDiskSpace);
});
