import * as fc from 'fast-check';

import type { PacksState } from '@/store/packs.store';

import { rejectWrites } from '../../../test/support/createTestDatabase';
import {
  createPackTestDevice,
  createStraightGeometry,
  createUniformPathSource,
  downloadUntilIdle,
  type PackTestDevice,
  waitUntilIdle,
} from '../../../test/support/packs/createPackTestDevice';
import { expectStateToMatchDisk } from '../../../test/support/packs/expectations';
import { SERVER_FAULTS, startFaultyTileServer } from '../../../test/support/packs/startFaultyTileServer';
import { createDetailedPng } from '../../../test/support/tileImages';

const DOWNLOAD_COUNT = 200;
/** Every pack in this test has more tiles, so that each fault begins during the download. */
const MAX_HEALTHY_TILE_COUNT = 60;
/** A request, a write and a rename. */
const CALLS_PER_TILE = 3;

const scenarioArbitrary = fc.record({
  fault: fc.oneof(
    { arbitrary: fc.constantFrom(...SERVER_FAULTS), weight: 2 },
    { arbitrary: fc.constantFrom('kill', 'full_disk'), weight: 1 },
  ),
  eastOffsetM: fc.nat(20_000),
  healthyCallCount: fc.nat(MAX_HEALTHY_TILE_COUNT * CALLS_PER_TILE),
  /** 1 fails every request; 2 and 3 are intermittent faults, which retries may survive. */
  faultInterval: fc.constantFrom(1, 1, 2, 3),
});
const scenarios = fc.sample(fc.noBias(scenarioArbitrary), { seed: 20270102, numRuns: DOWNLOAD_COUNT });

const serverPromise = startFaultyTileServer();
afterAll(async () => (await serverPromise).close());

function fetchHealthyTile(url: string, signal: AbortSignal) {
  return fetch(url, { signal });
}

function expectConsistentDisk(state: PacksState, device: PackTestDevice) {
  expectStateToMatchDisk(state, device.files);
  const corruptFiles = [...device.files.contents].filter(([path, bytes]) => {
    const tileKey = path.split('/').slice(2).join('/');
    return Buffer.compare(bytes, createDetailedPng(tileKey)) !== 0;
  });
  expect(corruptFiles).toEqual([]);
}

async function recoverFromKill(device: PackTestDevice, { healthyCallCount }) {
  const store = await device.launchApp();
  await store.getState().startDownload('walk');
  device.killSwitch.killAfterCalls(healthyCallCount);
  await device.killSwitch.killed;
  expect((await device.repository.listPacks())[0].state).not.toBe('ready');

  return waitUntilIdle(await device.launchApp());
}

async function recoverFromFullDisk(device: PackTestDevice, { healthyCallCount }) {
  device.fetchTile = async (url, signal) => {
    if (device.requestedUrls.length * CALLS_PER_TILE > healthyCallCount) {
      device.files.capacityBytes = device.files.getUsedBytes() + 10;
      await rejectWrites(device.connection);
    }
    return fetchHealthyTile(url, signal);
  };
  const state = await downloadUntilIdle(await device.launchApp(), 'walk');
  expect(state.packs.walk.errorCode).toBe('storage');
  expectConsistentDisk(state, device);

  device.fetchTile = fetchHealthyTile;
  device.files.capacityBytes = Number.MAX_SAFE_INTEGER;
  await device.connection.execAsync('PRAGMA query_only = OFF');
  return waitUntilIdle(await device.launchApp());
}

async function recoverFromServerFault(device: PackTestDevice, { fault, healthyCallCount, faultInterval }) {
  const { timeoutMs } = device.requestTiming;
  if (fault === 'timeout' || fault === 'stalled_body') device.requestTiming.timeoutMs = 100;
  device.fetchTile = (url, signal) => {
    const requestCount = device.requestedUrls.length;
    const isFaulty = requestCount * CALLS_PER_TILE > healthyCallCount && requestCount % faultInterval === 0;
    return fetch(isFaulty ? `${url}?fault=${fault}` : url, { signal });
  };
  const store = await device.launchApp();
  const state = await downloadUntilIdle(store, 'walk');
  if (faultInterval === 1) expect(state.packs.walk.state).toBe('failed');
  expectConsistentDisk(state, device);

  device.fetchTile = fetchHealthyTile;
  device.requestTiming.timeoutMs = timeoutMs;
  return downloadUntilIdle(store, 'walk');
}

test.concurrent.each(scenarios)(
  'download $# stays consistent during $fault and finishes once it clears',
  async (scenario) => {
    const device = await createPackTestDevice();
    device.urlTemplate = (await serverPromise).urlTemplate;
    device.fetchTile = fetchHealthyTile;
    device.pathSource = createUniformPathSource(5);
    await device.saveRoute('walk', createStraightGeometry(200, scenario.eastOffsetM));
    const recoverFromFault =
      { kill: recoverFromKill, full_disk: recoverFromFullDisk }[scenario.fault] ?? recoverFromServerFault;

    const state = await recoverFromFault(device, scenario);

    expect(state.packs.walk.state).toBe('ready');
    expectConsistentDisk(state, device);
  },
);
