import { writeFileSync } from 'node:fs';

import * as fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { LatLon } from 'geodesy/osgridref';

import { setUpTemporaryDirectory } from '../../../test/support/paths/setUpTemporaryDirectory';
import { createGridProjection } from './createGridProjection';
import { readTerrain } from './readTerrain';

const resolvePath = setUpTemporaryDirectory();

/** Tile SK18 as the publisher formats it. It rises 1.5 m a column eastwards and 0.1 m a row southwards. */
function createArchive() {
  const header = ['ncols 200', 'nrows 200', 'xllcorner 410000', 'yllcorner 380000', 'cellsize 50'];
  const indexes = [...Array(200).keys()];
  const rows = indexes.map((row) =>
    indexes.map((column) => Number((column * 1.5 + row * 0.1 - 2.4).toFixed(1))).join(' '),
  );
  const tile = zipSync(
    { 'SK18.asc.aux.xml': strToU8('<xml/>'), 'SK18.asc': strToU8([...header, ...rows, ''].join('\r\n')) },
    { level: 0 },
  );
  return zipSync(
    { 'data/sk/sk18_OST50GRID_20250529.zip': tile, 'licence.txt': strToU8('OGL') },
    { level: 0 },
  );
}

function openArchive(bytes = createArchive()) {
  writeFileSync(resolvePath('terrain.zip'), bytes);
  return readTerrain(resolvePath('terrain.zip'));
}

it('reads a negative decimal at the centre of the north-west grid cell', () => {
  expect(openArchive().getGridElevationM(410_025, 389_975)).toBeCloseTo(-2.4);
});

it('interpolates between grid cells', () => {
  expect(openArchive().getGridElevationM(410_550, 389_450)).toBeCloseTo(10.5 * 1.5 + 10.5 * 0.1 - 2.4);
});

it.each([
  ['a missing tile', 52, -1],
  ['a position outside the National Grid', 48.85, 2.35],
])('returns NaN for %s', (_, lat, lon) => {
  expect(openArchive().getElevationM(lat, lon)).toBeNaN();
});

it('names a truncated archive', () => {
  expect(() => openArchive(createArchive().subarray(0, 5000))).toThrow(
    /terrain\.zip is truncated or corrupt/,
  );
});

it('projects to the National Grid within 1 m of the exact transform', () => {
  const projectToGrid = createGridProjection();
  const property = fc.property(
    fc.integer({ min: 50_000, max: 60_800 }),
    fc.integer({ min: -6500, max: 1700 }),
    (latThousandths, lonThousandths) => {
      const [lat, lon] = [latThousandths / 1000, lonThousandths / 1000];
      const actual = projectToGrid(lat, lon);
      const expected = new LatLon(lat, lon).toOsGrid();
      expect(Math.hypot(actual.easting - expected.easting, actual.northing - expected.northing)).toBeLessThan(
        1,
      );
    },
  );
  fc.assert(property, { seed: 1 });
});
