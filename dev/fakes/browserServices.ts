import { copyText } from '@/services/device/clipboard';
import { openDeviceDatabase } from '@/services/device/database';
import type { AppServices, SharedFile } from '@/types/services';

import { showSimulatorMessage } from '../frame/frame.store';
import { LeafletMapView } from '../map/LeafletMapView';
import { simulatorStore } from '../simulator/simulator.store';
import { IS_SYNTHETIC_DATASET } from '../dataset';
import { browserBundleReader } from './browserBundleReader';
import { browserFileStore } from './browserFileStore';
import { fakeLocation } from './fakeLocation';
import { fetchTile, watchNetwork } from './fakeNetwork';

/** `npm run dev` passes its tile server in the environment; each end-to-end test passes its own in the URL. */
function getTileUrlTemplate(): string {
  const urlTemplate =
    new URLSearchParams(location.search).get('tiles') ?? process.env.EXPO_PUBLIC_DEV_TILE_URL;
  if (!urlTemplate) throw new Error('No tile server: start the app with `npm run dev`.');
  return urlTemplate;
}

function addToCounter(counter: 'hapticPulseCount' | 'wakeLockCount', amount: number): void {
  simulatorStore.setState((state) => ({ [counter]: state[counter] + amount }));
}

async function downloadFile({ fileName, mimeType, text }: SharedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

export const browserServices: AppServices = {
  openDatabase: openDeviceDatabase,
  createId: () => crypto.randomUUID(),
  bundle: browserBundleReader,
  MapView: LeafletMapView,
  tileSource: {
    urlTemplate: getTileUrlTemplate(),
    attribution: IS_SYNTHETIC_DATASET
      ? 'A made-up valley'
      : '© OpenStreetMap contributors · OS data © Crown copyright',
    maxConnections: 4,
  },
  fetchTile,
  files: browserFileStore,
  location: fakeLocation,
  watchNetwork,
  triggerHapticPulse: () => addToCounter('hapticPulseCount', 1),
  acquireWakeLock() {
    addToCounter('wakeLockCount', 1);
    return () => addToCounter('wakeLockCount', -1);
  },
  openDeviceSettings: async () =>
    showSimulatorMessage('A phone opens its Settings here. Change the permission below.'),
  openInMapsApp: async ({ name }) => showSimulatorMessage(`A phone opens its maps app at ${name}.`),
  shareFile: downloadFile,
  copyText,
};
