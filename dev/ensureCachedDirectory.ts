import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';

const HASH_LENGTH = 12;

/**
 * Returns a subdirectory of `parentDirectory` that is named after the hash of `cacheKey`, and calls
 * `writeContents` first if it is missing. It appears atomically, so concurrent processes may share it.
 */
export async function ensureCachedDirectory(
  parentDirectory: string,
  cacheKey: unknown,
  writeContents: (directory: string) => Promise<unknown>,
): Promise<string> {
  const hash = createHash('sha256').update(JSON.stringify(cacheKey)).digest('hex').slice(0, HASH_LENGTH);
  const directory = path.resolve(parentDirectory, hash);
  if (existsSync(directory)) return directory;

  await mkdir(parentDirectory, { recursive: true });
  const temporaryDirectory = await mkdtemp(`${directory}.partial-`);
  try {
    await writeContents(temporaryDirectory);
    await rename(temporaryDirectory, directory);
  } catch (error) {
    const isWrittenByOtherProcess = existsSync(directory);
    if (!isWrittenByOtherProcess) throw error;
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
  return directory;
}
