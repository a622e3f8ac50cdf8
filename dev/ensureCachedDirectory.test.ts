import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ensureCachedDirectory } from './ensureCachedDirectory';

let parentDirectory: string;
const writeContents = jest.fn((directory: string) => writeFile(path.join(directory, 'file.txt'), 'content'));

beforeEach(() => {
  parentDirectory = mkdtempSync(path.join(tmpdir(), 'fingerpost-cache-'));
  writeContents.mockClear();
});

afterEach(() => rmSync(parentDirectory, { recursive: true }));

test('contents are written once for each cache key', async () => {
  for (const cacheKey of ['a', 'b', 'a'])
    await ensureCachedDirectory(parentDirectory, cacheKey, writeContents);
  expect(writeContents).toHaveBeenCalledTimes(2);
});

test('a failed write leaves no directory', async () => {
  const writeAndFail = (directory: string) =>
    writeContents(directory).then(() => Promise.reject(new Error('Disk full')));
  await expect(ensureCachedDirectory(parentDirectory, 'a', writeAndFail)).rejects.toThrow('Disk full');
  expect(readdirSync(parentDirectory)).toEqual([]);
});

test('concurrent callers share one directory', async () => {
  const ensureDirectory = () => ensureCachedDirectory(parentDirectory, 'a', writeContents);
  const [firstDirectory, secondDirectory] = await Promise.all([ensureDirectory(), ensureDirectory()]);
  expect(secondDirectory).toBe(firstDirectory);
  expect(readdirSync(parentDirectory)).toEqual([path.basename(firstDirectory)]);
});
