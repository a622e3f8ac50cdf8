declare module '*.css';

/** Written by `prepareDataset`; re-exports the asset table of the UK or the synthetic bundle. */
declare module '*/generated/bundleAssets' {
  const assetTable: import('@/types/bundle').BundleAssetTable;
  export default assetTable;
}
