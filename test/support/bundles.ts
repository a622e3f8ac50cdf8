import { describe } from '@jest/globals';

import type { BundleReader } from '@/types/bundle';

import { DEFAULT_BUNDLE_DIRECTORY } from '../../scripts/data/directories';
import { openBundleDirectory } from '../../scripts/data/openBundleDirectory';
import { hasNationalSources } from './hasNationalSources';

/** Reports its tests as skipped where the UK data is absent. `npm test` builds both bundles first. */
export const describeWithUkData = hasNationalSources() ? describe : describe.skip;

export function openUkBundle(): BundleReader {
  return openBundleDirectory(DEFAULT_BUNDLE_DIRECTORY);
}

export function openSyntheticBundle(): BundleReader {
  return openBundleDirectory('data/synthetic/bundle');
}
