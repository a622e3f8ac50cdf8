import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { withBuildChecks } from './withBuildChecks';

let projectRoot: string;

beforeEach(() => {
  projectRoot = mkdtempSync(path.join(tmpdir(), 'fingerpost-project-'));
});

afterEach(() => rmSync(projectRoot, { recursive: true }));

function writeManifest(coverage: string) {
  mkdirSync(path.join(projectRoot, 'data/bundle'), { recursive: true });
  writeFileSync(path.join(projectRoot, 'data/bundle/manifest.json'), JSON.stringify({ coverage }));
}

function runPrebuildChecks(platform: string, settings = {}) {
  const config = withBuildChecks(
    { name: 'Fingerpost', slug: 'fingerpost' },
    { variant: 'preview', ...settings },
  );
  return config.mods[platform].dangerous({ ...config, modRequest: { projectRoot } });
}

test('an Android build stops without a map key', async () => {
  writeManifest('national');

  await expect(runPrebuildChecks('android')).rejects.toThrow('ANDROID_MAPS_API_KEY');
});

test('a build stops without a bundle', async () => {
  await expect(runPrebuildChecks('ios')).rejects.toThrow('npm run data');
});

test.each([
  ['preview', 'synthetic', 'needs real path data'],
  ['store', 'partial', 'needs national coverage'],
])('a %s build stops with %s coverage', async (variant, coverage, expectedMessage) => {
  writeManifest(coverage);

  await expect(runPrebuildChecks('ios', { variant })).rejects.toThrow(expectedMessage);
});

test.each([
  ['ios', 'partial', { variant: 'preview' }],
  ['android', 'national', { variant: 'store', androidMapsApiKey: 'test-key' }],
])('a build for %s proceeds with %s coverage and %j', async (platform, coverage, settings) => {
  writeManifest(coverage);

  await expect(runPrebuildChecks(platform, settings)).resolves.toMatchObject({ name: 'Fingerpost' });
});
