import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { strToU8, zipSync } from 'fflate';

import { setUpTemporaryDirectory } from '../../../test/support/paths/setUpTemporaryDirectory';
import { createWay, encodeTestMap } from '../../../test/support/paths/testMap';
import { findSourceFiles, listMissingFileNames } from '../sources/sourceFiles';
import { downloadSources } from './downloadSources';

const EXTRACT = encodeTestMap({ ways: [createWay({ highway: 'path' }, [0, 0], [100, 0])] });
const ARCHIVE = zipSync({ 'data.txt': strToU8('data') });

const resolvePath = setUpTemporaryDirectory();
let requestedUrls: string[];
let sendExtract: (response: ServerResponse) => void;

const server = createServer(({ url = '' }, response) => {
  requestedUrls.push(url);
  if (url.endsWith('&redirect')) response.writeHead(302, { Location: '/archive.zip' }).end();
  else if (url.endsWith('.zip')) response.end(ARCHIVE);
  else sendExtract(response);
});

function downloadRegions(...regions: string[]) {
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return downloadSources({
    regions,
    directory: resolvePath(),
    origins: { geofabrik: origin, ordnanceSurvey: origin, geonames: origin },
  });
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close().closeAllConnections());
beforeEach(() => {
  requestedUrls = [];
  sendExtract = (response) => response.end(EXTRACT);
});

it('saves every source where the build finds it', async () => {
  await downloadRegions('derbyshire', 'wales');
  const sourceFiles = findSourceFiles([resolvePath()]);
  expect(sourceFiles.osm).toHaveLength(2);
  expect(listMissingFileNames(sourceFiles)).toEqual([]);
});

it.each([
  ['UK', '/europe/united-kingdom-latest.osm.pbf'],
  ['Scotland', '/europe/united-kingdom/scotland-latest.osm.pbf'],
  ['North Yorkshire', '/europe/united-kingdom/england/north-yorkshire-latest.osm.pbf'],
  ['england/derbyshire', '/europe/united-kingdom/england/derbyshire-latest.osm.pbf'],
])('requests %s from %s', async (region, expectedUrl) => {
  await downloadRegions(region);
  expect(requestedUrls[0]).toBe(expectedUrl);
});

it('requests only the files that it lacks', async () => {
  await downloadRegions('wales');
  requestedUrls = [];
  await downloadRegions('wales', 'scotland');
  expect(requestedUrls).toEqual(['/europe/united-kingdom/scotland-latest.osm.pbf']);
});

it('refuses a malformed region before any request', async () => {
  await expect(downloadRegions('wales', '../secret')).rejects.toThrow(/is not a region/);
  expect(requestedUrls).toEqual([]);
});

it.each<[string, typeof sendExtract]>([
  ['status 404', (response) => response.writeHead(404).end()],
  ['a web page with status 200', (response) => response.end('<html>No such region</html>')],
  ['a dropped connection', (response) => response.write(EXTRACT.subarray(0, 50), () => response.destroy())],
])('reports %s and leaves no file', async (_, sendResponse) => {
  sendExtract = sendResponse;
  await expect(downloadRegions('wales')).rejects.toThrow(/Cannot download .*wales-latest/);
  expect(readdirSync(resolvePath())).toEqual([]);
});
