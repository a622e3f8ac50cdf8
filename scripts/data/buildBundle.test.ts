import { mkdirSync, readdirSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';

import { createPathSource } from '@/engine/graph/createPathSource';

import { getTotalLengthM } from '../../test/support/paths/graphQueries';
import { setUpTemporaryDirectory } from '../../test/support/paths/setUpTemporaryDirectory';
import { createWay, encodeTestMap, ENGLISH_ORIGIN } from '../../test/support/paths/testMap';
import { ensureBundle } from './buildBundle';
import { openBundleDirectory } from './openBundleDirectory';

const resolvePath = setUpTemporaryDirectory();

function writeExtract(pathLengthM: number) {
  writeFileSync(
    resolvePath('map.osm.pbf'),
    encodeTestMap({ ways: [createWay({ highway: 'path' }, [0, 0], [pathLengthM, 0])] }),
  );
}

function runBuild() {
  return ensureBundle({
    sourceFiles: { osm: [resolvePath('map.osm.pbf')] },
    outputDirectory: resolvePath('bundle'),
    isSynthetic: true,
  });
}

async function readPathLengthM() {
  return getTotalLengthM(
    await createPathSource(openBundleDirectory(resolvePath('bundle'))).fetchWays(ENGLISH_ORIGIN, 5),
  );
}

beforeEach(() => {
  writeExtract(1000);
  mkdirSync(resolvePath('bundle'));
});

it('fills an empty directory with data files, a manifest and an asset table that lists them', async () => {
  const { manifest } = await runBuild();
  const assetTable = readFileSync(resolvePath('bundle/assets.js'), 'utf8');
  expect(readdirSync(resolvePath('bundle'))).toEqual(['assets.js', 'manifest.json', ...manifest.fileNames]);
  expect(assetTable.match(/(?<=require\('\.\/)\w+\.bin/g)).toEqual(manifest.fileNames);
});

it('refuses a directory with other contents, even if it has a manifest.json', async () => {
  writeFileSync(resolvePath('bundle/manifest.json'), '{"name": "A web app"}');
  await expect(runBuild()).rejects.toThrow(/Choose a new or empty directory/);
  expect(readFileSync(resolvePath('bundle/manifest.json'), 'utf8')).toContain('A web app');
});

it('refuses an extract of another country', async () => {
  const paris = { lat: 48.85, lon: 2.35 };
  const filePath = resolvePath('map.osm.pbf');
  writeFileSync(
    filePath,
    encodeTestMap({ origin: paris, ways: [createWay({ highway: 'tertiary' }, [0, 0], [900, 0])] }),
  );
  await expect(
    ensureBundle({ sourceFiles: { osm: [filePath] }, outputDirectory: resolvePath('bundle') }),
  ).rejects.toThrow(/No walkable UK ways/);
});

describe('with an existing bundle', () => {
  let bundleFiles: [string, Buffer][] | undefined;

  // Builds once and then restores a copy, because a build takes about a second.
  beforeEach(async () => {
    if (!bundleFiles) await runBuild();
    bundleFiles ??= readdirSync(resolvePath('bundle')).map((name) => [
      name,
      readFileSync(resolvePath('bundle', name)),
    ]);
    for (const [name, bytes] of bundleFiles) writeFileSync(resolvePath('bundle', name), bytes);
  });

  it('skips the build when the sources have the same contents', async () => {
    writeExtract(1000);
    expect(await runBuild()).toMatchObject({ wasBuilt: false });
  });

  it('replaces the bundle when a source changes, and leaves no temporary files', async () => {
    writeExtract(2000);
    await runBuild();
    expect(await readPathLengthM()).toBeCloseTo(2000, -1);
    expect(readdirSync(resolvePath())).toEqual(['bundle', 'map.osm.pbf']);
  });

  it('rebuilds it when one of its files is damaged', async () => {
    truncateSync(
      resolvePath('bundle', openBundleDirectory(resolvePath('bundle')).manifest.fileNames[0]),
      100,
    );
    expect(await runBuild()).toMatchObject({ wasBuilt: true });
  });

  it('keeps it when a source is truncated', async () => {
    truncateSync(resolvePath('map.osm.pbf'), 100);
    await expect(runBuild()).rejects.toThrow(/map\.osm\.pbf is truncated or corrupt/);
    expect(await readPathLengthM()).toBeCloseTo(1000, -1);
  });
});
