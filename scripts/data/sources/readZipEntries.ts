import { readFileSync } from 'node:fs';

import { unzipSync, type Unzipped } from 'fflate';

import { createCorruptSourceError } from '../DataBuildError';

/** Extracts the entries whose names match `namePattern`. Throws DataBuildError if there are none. */
export function readZipEntries(filePath: string, namePattern: RegExp): Unzipped {
  const archive = readFileSync(filePath);
  try {
    const entries = unzipSync(archive, { filter: ({ name }) => namePattern.test(name) });
    if (Object.keys(entries).length === 0) throw new Error(`no entry matches ${namePattern}`);
    return entries;
  } catch (cause) {
    throw createCorruptSourceError(filePath, cause);
  }
}
