import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { strToU8, zipSync } from 'fflate';

import { formatGridReference } from '@/engine/geo/gridReference';
import { createGeocoder } from '@/engine/places/createGeocoder';

import { createMemoryBundle } from '../../../test/support/paths/createMemoryBundle';
import { buildGazetteer } from './buildGazetteer';

const NO_SOURCES = { osmFeatures: [], geoNamesFile: null, worldCitiesFile: null, postcodesFile: null };

const GEONAMES_TABLE = [
  '1|Kirklees|Kirklees||53.6|-1.8|A|ADM2|GB||ENG|G8|||0||150|Europe/London|2020-01-01',
  '2|Holmfirth|Holmfirth||53.57|-1.787|P|PPL|GB||ENG|G8|||21706||150|Europe/London|2020-01-01',
  '3|Oldbridge Hotel|Oldbridge Hotel||53.571|-1.786|S|HTL|GB||ENG|G8|||0||150|Europe/London|2020-01-01',
]
  .join('\n')
  .replaceAll('|', '\t');

const CODE_POINT_ROWS = [
  '"S1  1AA",10,435731,387312,"E92000001","E19000001","E18000003","","E08000019","E05010862"',
  '"S33 7ZQ",10,412352,385248,"E92000001","E19000001","E18000004","E10000007","E07000037","E05010635"',
  '"S33 9ZZ",90,0,0,"E92000001","","","","",""',
].join('\r\n');

const directory = mkdtempSync(path.join(tmpdir(), 'gazetteer-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeZip(fileName, entries) {
  const filePath = path.join(directory, fileName);
  writeFileSync(
    filePath,
    zipSync(Object.fromEntries(Object.entries(entries).map(([name, text]) => [name, strToU8(text)]))),
  );
  return filePath;
}

describe('buildGazetteer', () => {
  let geocoder;

  beforeAll(() => {
    const files = buildGazetteer({
      ...NO_SOURCES,
      geoNamesFile: writeZip('GB.zip', { 'readme.txt': 'About this dump', 'GB.txt': GEONAMES_TABLE }),
      postcodesFile: writeZip('codepo_gb.zip', {
        'Doc/Code-Point_Open_Column_Headers.csv': 'PC,PQ,EA,NO,CY,RH,LH,CC,DC,WC',
        'Data/CSV/s.csv': CODE_POINT_ROWS,
        'Data/CSV/sw.csv': '"SW1A1AA",10,529050,179645,"E92000001"',
      }),
    });
    geocoder = createGeocoder(createMemoryBundle(files));
  });

  it('reads settlements and councils from a GeoNames dump', async () => {
    expect(await geocoder.find('Holmfirth, West Yorkshire')).toEqual({ lat: 53.57, lon: -1.787 });
  });

  it('skips the GeoNames feature classes that are not places to walk from', async () => {
    expect(await geocoder.find('Oldbridge Hotel')).toBeNull();
  });

  it.each([
    ['S1 1AA', 'SK 357 873'],
    ['S33 7ZQ', 'SK 123 852'],
    ['S33', 'SK 123 852'],
    ['SW1A 1AA', 'TQ 290 796'],
  ])('places the postcode %s at %s', async (postcode, expected) => {
    expect(formatGridReference(await geocoder.find(postcode), 6)).toBe(expected);
  });

  it('omits a postcode that has no position', async () => {
    expect(await geocoder.search('S33 9ZZ', { near: null })).toEqual({ status: 'not_found' });
  });

  it('names the file and line of a malformed GeoNames row', () => {
    const geoNamesFile = writeZip('cut.zip', { 'GB.txt': `${GEONAMES_TABLE}\n4\tMars` });
    expect(() => buildGazetteer({ ...NO_SOURCES, geoNamesFile })).toThrow(/cut\.zip .*line 4 has 2 columns/);
  });
});
