export interface BundleManifest {
  formatVersion: number;
  /** Hash of the inputs and the format; it changes whenever the bundle does. */
  bundleId: string;
  /** `national`: the publishers' full files. `partial`: other real data. `synthetic`: generated data. */
  coverage: 'national' | 'partial' | 'synthetic';
  /** Attribution for the sources that this bundle was built from. */
  credits: { title: string; text: string }[];
  fileNames: string[];
}

/** Random access to the files of a compiled data bundle. */
export interface BundleReader {
  manifest: BundleManifest;
  /** Returns fewer than `length` bytes when the range passes the end of the file. */
  readRange(fileName: string, offset: number, length: number): Promise<Uint8Array>;
}

/** The exports of a bundle's generated `assets.js`: its manifest, and a Metro asset module per file. */
export interface BundleAssetTable {
  manifest: BundleManifest;
  assets: Record<string, () => number | string>;
}
