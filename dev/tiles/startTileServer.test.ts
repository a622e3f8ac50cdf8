import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { pointToTileFraction } from '@mapbox/tilebelt';
import { createCanvas, loadImage } from '@napi-rs/canvas';

import { getTileUrl } from '@/engine/tiles/tileGrid';
import type { LatLon } from '@/types/geo';

import { ensureSyntheticSources } from '../synthetic/ensureSyntheticSources';
import { convertValleyToLatLon } from '../synthetic/valleyGeometry';
import { LAKE } from '../synthetic/valleyLayout';
import { VALLEY_DEFAULT_POSITION } from '../synthetic/valleyPlaces';
import { startTileServer, type TileServer } from './startTileServer';
import { COLORS } from './style/palette';

const cacheDirectory = mkdtempSync(path.join(tmpdir(), 'fingerpost-tiles-'));
let server: TileServer;

beforeAll(async () => {
  server = await startTileServer({ sourceFiles: await ensureSyntheticSources(), cacheDirectory, port: 0 });
});

afterAll(async () => {
  await server.close();
  rmSync(cacheDirectory, { recursive: true });
});

function getUrl({ lat, lon }: LatLon, zoom: number) {
  const [x, y, z] = pointToTileFraction(lon, lat, zoom).map(Math.floor);
  return getTileUrl(server.urlTemplate, { z, x, y });
}

async function fetchImage(position: LatLon, zoom: number) {
  const response = await fetch(getUrl(position, zoom));
  return loadImage(Buffer.from(await response.arrayBuffer()));
}

async function fetchColor(position: LatLon, zoom: number) {
  const [x, y] = pointToTileFraction(position.lon, position.lat, zoom).map((value) =>
    Math.floor((value % 1) * 256),
  );
  const context = createCanvas(256, 256).getContext('2d');
  context.drawImage(await fetchImage(position, zoom), 0, 0);
  const rgb = context.getImageData(x, y, 1, 1).data.slice(0, 3);
  return `#${Buffer.from(rgb).toString('hex').toUpperCase()}`;
}

test.each([5, 13, 17])('a tile at zoom %i is a 256 pixel image', async (zoom) => {
  const { width, height } = await fetchImage(VALLEY_DEFAULT_POSITION, zoom);
  expect([width, height]).toEqual([256, 256]);
});

test('a page of any origin may read a tile', async () => {
  const response = await fetch(getUrl(VALLEY_DEFAULT_POSITION, 13));
  expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
});

test.each([
  ['the lake', convertValleyToLatLon({ x: LAKE.x + 700, y: 100 }), 15],
  ['the North Sea', { lat: 56.5, lon: -0.5 }, 5],
  ['the Irish Sea', { lat: 53.8, lon: -4 }, 14],
])('%s is drawn as water', async (_name, position, zoom) => {
  expect(await fetchColor(position, zoom)).toBe(COLORS.water);
});

test('land with no terrain data is drawn as lowland', async () => {
  expect(await fetchColor({ lat: 54.9, lon: -6.3 }, 14)).toBe('#ECF2DE');
});

test.each(['4/7/5.png', '18/0/0.png', '10/1024/0.png', '10/-1/0.png', '10/a/b.png', 'favicon.ico'])(
  'the path /%s is not found',
  async (pathname) => {
    const response = await fetch(server.urlTemplate.replace('{z}/{x}/{y}.png', pathname));
    expect(response.status).toBe(404);
  },
);

test('fault=broken fails its own request and no other', async () => {
  const url = getUrl(VALLEY_DEFAULT_POSITION, 13);
  const responses = await Promise.all([fetch(`${url}?fault=broken`), fetch(url)]);
  expect(responses.map(({ status }) => status)).toEqual([500, 200]);
});

test('fault=slow delays its own request and no other', async () => {
  const url = getUrl(VALLEY_DEFAULT_POSITION, 13);
  const slowResponse = fetch(`${url}?fault=slow`);
  await fetch(url);
  expect((await Promise.race([slowResponse, fetch(url)])).url).toBe(url);
  expect((await slowResponse).status).toBe(200);
});

test('a tile is served from the disk cache once it has been drawn', async () => {
  const url = getUrl(VALLEY_DEFAULT_POSITION, 16);
  await fetch(url);
  const cachedPath = readdirSync(cacheDirectory, { recursive: true, encoding: 'utf8' }).find((filePath) =>
    filePath.endsWith(path.normalize(new URL(url).pathname)),
  );
  writeFileSync(path.join(cacheDirectory, cachedPath!), 'cached content');
  expect(await (await fetch(url)).text()).toBe('cached content');
});

test('closing a server twice is not an error', async () => {
  const otherServer = await startTileServer({
    sourceFiles: await ensureSyntheticSources(),
    cacheDirectory,
    port: 0,
  });
  await otherServer.close();
  await expect(otherServer.close()).resolves.toBeUndefined();
});

test('a corrupt source file is reported by name', async () => {
  const filePath = path.join(cacheDirectory, 'invalid.osm.pbf');
  writeFileSync(filePath, 'not a PBF file');
  const start = startTileServer({ sourceFiles: { osm: [filePath] }, cacheDirectory, port: 0 });
  await expect(start).rejects.toThrow(/invalid\.osm\.pbf is truncated/);
});
