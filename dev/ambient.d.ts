declare module '*.css';

/** Written by `prepareDataset`; re-exports the asset table of the UK or the synthetic bundle. */
declare module '*/generated/bundleAssets' {
  const assetTable: import('@/types/bundle').BundleAssetTable;
  export default assetTable;
}

/** The dev entry's handles for the end-to-end tests and the browser benchmark. */
interface Window {
  simulatorStore: typeof import('./simulator/simulator.store').simulatorStore;
  appServices: import('@/types/services').AppServices;
}
