import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterEach, beforeEach } from '@jest/globals';

/** Gives each test an empty directory. The returned function resolves paths within it. */
export function setUpTemporaryDirectory(): (...segments: string[]) => string {
  let directory: string;
  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'fingerpost-'));
  });
  afterEach(() => rmSync(directory, { recursive: true, force: true }));
  return (...segments) => path.join(directory, ...segments);
}
