import { MAX_PACK_BYTES, getPackBoundingBox } from '@/engine/tiles/packRules';
import { planTiles } from '@/engine/tiles/planTiles';
import { getTileKey } from '@/engine/tiles/tileGrid';
import type { PacksStore } from '@/store/packs.store';

import {
  createPackTestDevice,
  createStraightGeometry,
  createUniformPathSource,
  downloadUntilIdle,
  type PackTestDevice,
} from '../../../test/support/packs/createPackTestDevice';
import { expectStateToMatchDisk } from '../../../test/support/packs/expectations';
import { createDetailedPng, createUniformPng } from '../../../test/support/tileImages';

const GEOMETRY = createStraightGeometry();
const TILES = planTiles(getPackBoundingBox(GEOMETRY), GEOMETRY);
const TILE_KEYS = TILES.map(getTileKey);
const DISTANT_KEYS = TILES.filter((tile) => tile.proximity === 'distant').map(getTileKey);
const LAND = createDetailedPng();
const SEA = createUniformPng([163, 221, 232]);
const BLANK = createUniformPng([255, 255, 255]);

let device: PackTestDevice;
let store: PacksStore;

beforeEach(async () => {
  device = await createPackTestDevice();
  await device.saveRoute('walk', GEOMETRY);
  store = await device.launchApp();
});

function serveBodies(getBody: (tileKey: string) => BodyInit) {
  device.fetchTile = async (tileKey) => new Response(getBody(tileKey));
}

describe('a healthy download', () => {
  test('ends ready with every tile on disk', async () => {
    const state = await downloadUntilIdle(store, 'walk');

    expect(state.packs.walk).toMatchObject({
      state: 'ready',
      progress: 1,
      error: null,
      tileCount: TILES.length,
    });
    expectStateToMatchDisk(state, device.files);
  });

  test('requests each tile once, route first', async () => {
    await downloadUntilIdle(store, 'walk');

    expect(device.requestedUrls).toEqual(TILE_KEYS);
  });

  test('throttles progress updates', async () => {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    const progressValues = new Set();
    store.subscribe((state) => progressValues.add(state.packs.walk.progress));

    await downloadUntilIdle(store, 'walk');
    clock.mockRestore();

    expect(progressValues.size).toBe(3);
  });
});

describe('a failing tile', () => {
  const failingKey = TILE_KEYS[30];

  test.each([
    ['an error page with status 200', '<html>Please sign in</html>'],
    ['a truncated image', LAND.subarray(0, -20)],
    ['an empty body', ''],
  ])('that is %s fails the pack', async (_description, body) => {
    serveBodies((key) => (key === failingKey ? body : LAND));

    const state = await downloadUntilIdle(store, 'walk');

    expect(state.packs.walk).toMatchObject({
      state: 'failed',
      errorCode: 'invalid_image',
      error: expect.any(String),
    });
    expectStateToMatchDisk(state, device.files);
  });

  test('is where Retry resumes, and no saved tile is requested again', async () => {
    serveBodies((key) => (key === failingKey ? '' : LAND));
    await downloadUntilIdle(store, 'walk');
    const savedTileCount = device.files.contents.size;
    serveBodies(() => LAND);
    device.requestedUrls = [];

    const state = await downloadUntilIdle(store, 'walk');

    expect(state.packs.walk.state).toBe('ready');
    expect(device.requestedUrls[0]).toBe(failingKey);
    expect(device.requestedUrls).toHaveLength(TILES.length - savedTileCount);
  });
});

describe('one-colour tiles', () => {
  test('of open sea are saved, at the cost of a few control requests', async () => {
    serveBodies((key) => (DISTANT_KEYS.includes(key) ? SEA : LAND));

    const state = await downloadUntilIdle(store, 'walk');

    expect(state.packs.walk.state).toBe('ready');
    expect(device.requestedUrls.length - TILES.length).toBeLessThanOrEqual(4);
  });

  test('of pathless moor are saved even when the path data is unreadable', async () => {
    device.pathSource = { fetchWays: () => Promise.reject(new Error('Corrupt cell')) };
    serveBodies((key) => (key === DISTANT_KEYS[0] ? BLANK : LAND));

    expect((await downloadUntilIdle(store, 'walk')).packs.walk.state).toBe('ready');
  });

  test('fail the pack where the route crosses them', async () => {
    serveBodies((key) => (parseInt(key) >= 14 ? BLANK : LAND));

    expect((await downloadUntilIdle(store, 'walk')).packs.walk.errorCode).toBe('placeholder');
  });

  test('fail the pack where the bundled network has paths', async () => {
    device.pathSource = createUniformPathSource(5);
    serveBodies((key) => (key === DISTANT_KEYS[0] ? BLANK : LAND));

    expect((await downloadUntilIdle(store, 'walk')).packs.walk.errorCode).toBe('placeholder');
  });

  test('fail the pack when the provider starts sending nothing else, far from any path', async () => {
    serveBodies(() => (device.requestedUrls.length > TILES.length - 5 ? BLANK : LAND));

    expect((await downloadUntilIdle(store, 'walk')).packs.walk.errorCode).toBe('placeholder');
  });

  test('are deleted again once their image proves to be a placeholder', async () => {
    serveBodies((key) => {
      if (key === DISTANT_KEYS[20]) device.pathSource = createUniformPathSource(5);
      return DISTANT_KEYS.includes(key) ? BLANK : LAND;
    });

    await downloadUntilIdle(store, 'walk');

    expect(device.files.contents.size).toBe(TILES.length - DISTANT_KEYS.length);
  });

  test('are replaced when a second request returns the real tile', async () => {
    const isFirstRequest = (key) => device.requestedUrls.filter((url) => url === key).length === 1;
    serveBodies((key) => (DISTANT_KEYS.includes(key) && isFirstRequest(key) ? BLANK : LAND));

    const state = await downloadUntilIdle(store, 'walk');

    expect(state.packs.walk).toMatchObject({ state: 'ready', bytes: TILES.length * LAND.length });
  });
});

describe('size and space', () => {
  test('an estimate above 150 MB is refused before any request', async () => {
    await device.saveRoute('long', createStraightGeometry(25_000));

    await expect(store.getState().startDownload('long')).rejects.toMatchObject({ code: 'too_large' });

    expect(store.getState().packs).toEqual({});
    expect(device.requestedUrls).toEqual([]);
  });

  test('a download stops before its real size passes 150 MB', async () => {
    const { buffer } = createDetailedPng('x'.repeat(4_000_000));
    device.fetchTile = async () => ({ status: 200, headers: new Headers(), arrayBuffer: async () => buffer });

    const state = await downloadUntilIdle(store, 'walk');

    expect(state.packs.walk.errorCode).toBe('too_large');
    expect(device.files.getUsedBytes()).toBeLessThanOrEqual(MAX_PACK_BYTES);
  });

  test('too little free space fails the pack before any request', async () => {
    device.files.capacityBytes = 1_000_000;

    const state = await downloadUntilIdle(store, 'walk');

    expect(state.packs.walk.errorCode).toBe('storage');
    expect(device.requestedUrls).toEqual([]);
  });

  test('a disk that fills during a write leaves no partial file', async () => {
    serveBodies((key) => {
      if (key === TILE_KEYS[30]) device.files.capacityBytes = device.files.getUsedBytes() + 10;
      return LAND;
    });

    const state = await downloadUntilIdle(store, 'walk');

    expect(state.packs.walk.errorCode).toBe('storage');
    expectStateToMatchDisk(state, device.files);
  });
});
