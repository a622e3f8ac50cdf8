import { File, Paths } from 'expo-file-system';

import { deviceFiles } from './files';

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

test.each([
  ['replaces an existing file', 'packs/second/10/1/2'],
  ['creates missing directories', 'packs/third/10/1/2'],
])('a move %s', async (_description, destinationPath) => {
  await deviceFiles.moveFile('packs/first/16/100/200', destinationPath);

  expect(await deviceFiles.readFile(destinationPath)).toEqual(BYTES);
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
