import dayjs from 'dayjs';

import { getTileKey, listTiles } from '@/engine/tiles/tileGrid';

import { rejectWrites } from '../../test/support/createTestDatabase';
import {
  createPackTestDevice,
  createStraightGeometry,
  downloadUntilIdle,
  type PackTestDevice,
  waitUntilIdle,
} from '../../test/support/packs/createPackTestDevice';
import { expectStateToMatchDisk, listTilePaths } from '../../test/support/packs/expectations';
import type { PacksStore } from './packs.store';

let device: PackTestDevice;
let store: PacksStore;
let restoreNetwork: () => void;

beforeEach(async () => {
  device = await createPackTestDevice();
  await device.saveRoute('walk');
  await device.saveRoute('nearby', createStraightGeometry(600, 1000));
  store = await device.launchApp();
  const { fetchTile } = device;
  restoreNetwork = () => (device.fetchTile = fetchTile);
});

afterEach(() => {
  device.killSwitch.killAfterCalls(0);
  jest.restoreAllMocks();
});

function disconnectNetwork() {
  device.fetchTile = () => Promise.reject(new TypeError('Network request failed'));
}

/** Resolves once `tileCount` tiles have been served and both connections are waiting. */
async function startStalledDownload(routeId: string, tileCount = 10) {
  const { fetchTile } = device;
  let requestCount = 0;
  device.fetchTile = (url, signal) =>
    ++requestCount > tileCount ? new Promise(() => {}) : fetchTile(url, signal);
  await store.getState().startDownload(routeId);
  while (requestCount <= tileCount) await new Promise(setImmediate);
}

async function relaunchWithAge(routeId: string, ageDays: number) {
  const fetchedAt = dayjs().subtract(ageDays, 'day').toISOString();
  await device.repository.updatePack({ ...store.getState().packs[routeId], fetchedAt });
  store = await device.launchApp();
  device.requestedUrls = [];
  return (await waitUntilIdle(store)).packs[routeId];
}

async function downloadWithAge(routeId: string, ageDays: number) {
  await downloadUntilIdle(store, routeId);
  return relaunchWithAge(routeId, ageDays);
}

describe('the queue', () => {
  test('holds a second pack, so that only the configured connections are open', async () => {
    await startStalledDownload('walk', 0);

    await store.getState().startDownload('nearby');

    expect(store.getState().packs).toMatchObject({
      walk: { state: 'downloading' },
      nearby: { state: 'queued' },
    });
    expect(device.requestedUrls).toHaveLength(2);
  });

  test('starts the next pack when the first is cancelled', async () => {
    await startStalledDownload('walk');
    await store.getState().startDownload('nearby');
    restoreNetwork();

    await store.getState().cancelDownload('walk');

    expect((await waitUntilIdle(store)).packs.nearby.state).toBe('ready');
  });

  test('creates one pack for a double tap', async () => {
    await Promise.all([store.getState().startDownload('walk'), downloadUntilIdle(store, 'walk')]);

    expect(await device.repository.listPacks()).toHaveLength(1);
  });
});

describe('deletion', () => {
  test('by Cancel leaves no row and no file', async () => {
    await startStalledDownload('walk');

    await store.getState().cancelDownload('walk');

    expect(await device.repository.listPacks()).toEqual([]);
    expect(device.files.contents.size).toBe(0);
  });

  test('of a route during its download leaves no file', async () => {
    await startStalledDownload('walk');

    await device.routes.deleteRoute('walk');
    await store.getState().deletePack('walk');

    expect(store.getState().totalBytes).toBe(0);
    expect(device.files.contents.size).toBe(0);
  });

  test('of one pack leaves an overlapping pack whole', async () => {
    await downloadUntilIdle(store, 'walk');
    await downloadUntilIdle(store, 'nearby');

    await store.getState().deletePack('walk');

    expect(Object.keys(store.getState().packs)).toEqual(['nearby']);
    expectStateToMatchDisk(store.getState(), device.files);
  });

  test('of all packs stops running and queued downloads', async () => {
    await startStalledDownload('walk');
    await store.getState().startDownload('nearby');

    await store.getState().deleteAllPacks();

    expect((await waitUntilIdle(store)).packs).toEqual({});
    expect(device.files.contents.size).toBe(0);
  });

  test('succeeds on a disk with no room for a database write', async () => {
    await downloadUntilIdle(store, 'walk');
    device.files.capacityBytes = device.files.getUsedBytes();
    const { deletePack: deleteRow } = device.repository;
    device.repository.deletePack = async (packId) => {
      if ((await device.files.getFreeBytes()) === 0) throw new Error('database or disk is full');
      await deleteRow(packId);
    };

    await store.getState().deletePack('walk');

    expect(await device.repository.listPacks()).toEqual([]);
    expect(device.files.contents.size).toBe(0);
  });

  test('whose rows cannot be deleted is completed at the next launch', async () => {
    await downloadUntilIdle(store, 'walk');
    await downloadUntilIdle(store, 'nearby');
    jest.spyOn(console, 'warn').mockImplementation();
    await rejectWrites(device.connection);
    await store.getState().deleteAllPacks();

    const state = await waitUntilIdle(await device.launchApp());

    expect(state.packs).toEqual({});
    expect(device.files.contents.size).toBe(0);
  });

  test.each([0, 1, 2])('that is killed after %d calls relaunches in the true state', async (callCount) => {
    await downloadUntilIdle(store, 'walk');
    device.killSwitch.killAfterCalls(callCount);
    void store.getState().deletePack('walk');
    await device.killSwitch.killed;

    expectStateToMatchDisk(await waitUntilIdle(await device.launchApp()), device.files);
  });
});

describe('a launch', () => {
  test('resumes a killed download without requesting saved tiles', async () => {
    await startStalledDownload('walk', 10);
    restoreNetwork();
    device.requestedUrls = [];

    const { packs } = await waitUntilIdle(await device.launchApp());

    expect(packs.walk.state).toBe('ready');
    expect(device.requestedUrls).toHaveLength(packs.walk.tileCount - 10);
  });

  test('deletes the files of a route that was deleted just before a kill', async () => {
    await downloadUntilIdle(store, 'walk');
    await device.routes.deleteRoute('walk');

    await waitUntilIdle(await device.launchApp());

    expect(device.files.contents.size).toBe(0);
  });

  test('lists no tile of a finished pack', async () => {
    const { totalBytes } = await downloadUntilIdle(store, 'walk');
    const listFiles = jest.spyOn(device.files, 'listFiles');

    const state = await waitUntilIdle(await device.launchApp());

    expect(state.totalBytes).toBe(totalBytes);
    expect(listFiles).not.toHaveBeenCalled();
  });
});

test('a download that lost its connection resumes when the connection returns', async () => {
  disconnectNetwork();
  expect((await downloadUntilIdle(store, 'walk')).packs.walk.errorCode).toBe('network');

  restoreNetwork();
  device.setOnline(true);

  expect((await waitUntilIdle(store)).packs.walk.state).toBe('ready');
});

describe('tiles in another pack', () => {
  test('are copied instead of requested', async () => {
    const source = await downloadWithAge('walk', 0);
    const sourceKeys = listTiles(source.bbox).map(getTileKey);

    const state = await downloadUntilIdle(store, 'nearby');

    expect(state.packs.nearby.state).toBe('ready');
    expect(device.requestedUrls.filter((key) => sourceKeys.includes(key))).toEqual([]);
  });

  test('pass their age to the new pack', async () => {
    const source = await downloadWithAge('walk', 50);

    expect((await downloadUntilIdle(store, 'nearby')).packs.nearby.fetchedAt).toBe(source.fetchedAt);
  });

  test('are not copied when they will soon be stale', async () => {
    await downloadWithAge('walk', 61);

    const { packs } = await downloadUntilIdle(store, 'nearby');

    expect(device.requestedUrls).toHaveLength(packs.nearby.tileCount);
  });

  test('are not copied when they are damaged', async () => {
    const source = await downloadWithAge('walk', 0);
    for (const path of listTilePaths(source)) device.files.contents.set(path, new Uint8Array(100));

    const { packs } = await downloadUntilIdle(store, 'nearby');

    expect(device.requestedUrls).toHaveLength(packs.nearby.tileCount);
  });
});

test.each([
  [89, 'ready'],
  [91, 'stale'],
])('a pack that is %d days old is %s', async (ageDays, expectedState) => {
  expect((await downloadWithAge('walk', ageDays)).state).toBe(expectedState);
});

describe('a refresh', () => {
  beforeEach(() => downloadWithAge('walk', 91));

  test('replaces every tile and deletes the old ones', async () => {
    const state = await downloadUntilIdle(store, 'walk');

    expect(state.packs.walk.state).toBe('ready');
    expect(device.requestedUrls).toHaveLength(state.packs.walk.tileCount);
    expect(device.files.contents.size).toBe(state.packs.walk.tileCount);
  });

  test('that fails leaves the old pack intact', async () => {
    disconnectNetwork();

    const state = await downloadUntilIdle(store, 'walk');

    expect(state.refreshes.walk.state).toBe('failed');
    expect(state.packs.walk.state).toBe('stale');
    expectStateToMatchDisk(state, device.files);
  });

  test('that is cancelled leaves only the old pack', async () => {
    const oldPack = store.getState().packs.walk;
    await startStalledDownload('walk');

    await store.getState().cancelDownload('walk');

    expect(store.getState().packs.walk).toEqual(oldPack);
    expect([...device.files.contents.keys()].sort()).toEqual(listTilePaths(oldPack).sort());
  });

  test('that is killed before the old pack is deleted is completed at the next launch', async () => {
    const killed = new Promise((resolve) => {
      jest
        .spyOn(device.repository, 'deletePack')
        .mockImplementationOnce(() => new Promise(() => resolve(null)));
    });
    await store.getState().startDownload('walk');
    await killed;

    const state = await waitUntilIdle(await device.launchApp());

    expect(state.packs.walk.state).toBe('ready');
    expect(device.files.contents.size).toBe(state.packs.walk.tileCount);
  });
});

describe('verification', () => {
  let routeTilePath: string;
  let cornerTilePath: string;

  beforeEach(async () => {
    const paths = listTilePaths(await downloadWithAge('walk', 0));
    routeTilePath = [...device.files.contents.keys()][0];
    cornerTilePath = paths.at(-1);
  });

  test('leaves an intact pack ready', async () => {
    await store.getState().verifyPack('walk');

    expect(store.getState().packs.walk.state).toBe('ready');
  });

  test.each([
    ['a deleted tile', (contents) => contents.delete(cornerTilePath)],
    [
      'a truncated tile',
      (contents) => contents.set(cornerTilePath, contents.get(cornerTilePath).subarray(0, 50)),
    ],
    ['a zero-filled tile on the route', (contents) => contents.get(routeTilePath).fill(0)],
  ])('finds %s without a request', async (_description, damageFiles) => {
    damageFiles(device.files.contents);

    await store.getState().verifyPack('walk');

    expect(store.getState().packs.walk).toMatchObject({ state: 'failed', errorCode: 'damaged' });
    expect(device.requestedUrls).toEqual([]);
  });

  describe('followed by a repair', () => {
    beforeEach(async () => {
      device.files.contents.delete(cornerTilePath);
      await store.getState().verifyPack('walk');
    });

    test('requests only the missing tile', async () => {
      const state = await downloadUntilIdle(store, 'walk');

      expect(state.packs.walk.state).toBe('ready');
      expect(device.requestedUrls).toHaveLength(1);
    });

    test('keeps the remaining tiles when the repair is cancelled', async () => {
      await startStalledDownload('walk', 0);

      await store.getState().cancelDownload('walk');

      const pack = store.getState().packs.walk;
      expect(pack.errorCode).toBe('damaged');
      expect(device.files.contents.size).toBe(pack.tileCount - 1);
    });
  });
});
