/** A bundle file is missing, truncated, corrupt or of an unsupported format version. */
export class BundleDataError extends Error {
  override name = 'BundleDataError';
}
