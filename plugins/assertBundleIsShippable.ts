import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { BundleManifest } from '@/types/bundle';

import type { AppVariant } from './readBuildSettings';

const MANIFEST_PATH = 'data/bundle/manifest.json';

export function assertBundleIsShippable(projectDirectory: string, variant: AppVariant): void {
  const manifestFile = path.join(projectDirectory, MANIFEST_PATH);
  if (!existsSync(manifestFile)) {
    throw new Error(`A phone build needs UK path data, and ${MANIFEST_PATH} is missing. Run "npm run data".`);
  }

  const { coverage }: BundleManifest = JSON.parse(readFileSync(manifestFile, 'utf8'));
  if (coverage === 'synthetic') {
    throw new Error('A phone build needs real path data, and data/bundle is synthetic. Run "npm run data".');
  }
  if (variant === 'store' && coverage !== 'national') {
    throw new Error(
      `A store release needs national coverage, and data/bundle has "${coverage}". ` +
        'Run "npm run data -- --download united-kingdom".',
    );
  }
}
