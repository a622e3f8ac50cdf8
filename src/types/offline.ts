import type { BoundingBox } from './geo';

export interface TileSource {
  /** Contains `{z}`, `{x}` and `{y}`. */
  urlTemplate: string;
  attribution: string;
  maxConnections: number;
}

export interface TileCoordinates {
  z: number;
  x: number;
  y: number;
}

export type PackErrorCode =
  | 'network'
  | 'rate_limited'
  | 'refused'
  | 'invalid_image'
  | 'placeholder'
  | 'storage'
  | 'too_large'
  | 'damaged';

export interface OfflinePack {
  id: string;
  routeId: string;
  bbox: BoundingBox;
  zoomMin: 10;
  zoomMax: 16;
  tileCount: number;
  bytes: number;
  state: 'queued' | 'downloading' | 'ready' | 'failed' | 'stale';
  progress: number;
  /** The user-facing text for `errorCode`; both are set only in the `failed` state. */
  error: string | null;
  errorCode: PackErrorCode | null;
  /** When the oldest tile was fetched from the tile source; the pack's age is measured from this. */
  fetchedAt: string;
  /** When the pack last became ready. Set on an unfinished pack, it means that the pack is under repair. */
  completedAt: string | null;
  updatedAt: string;
}

export interface FileEntry {
  path: string;
  bytes: number;
}

/** Paths are relative to the app's document directory, whose absolute path changes between releases. */
export interface FileStore {
  readFile(path: string): Promise<Uint8Array>;
  /** Creates parent directories. Not atomic: an interrupted write can leave a partial file. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Replaces `destinationPath`, whose directory must exist. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Recursive; each `path` includes `directory`. Empty when the directory does not exist. */
  listFiles(directory: string): Promise<FileEntry[]>;
  /** Names of the direct children of `directory`. Empty when the directory does not exist. */
  listChildNames(directory: string): Promise<string[]>;
  /** Deletes a file or a directory tree; a missing path is not an error. */
  deletePath(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
}

export type FetchTile = (
  url: string,
  signal: AbortSignal,
) => Promise<Pick<Response, 'status' | 'headers' | 'arrayBuffer'>>;
