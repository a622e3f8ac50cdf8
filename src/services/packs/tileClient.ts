import pRetry from 'p-retry';

import { getTileKey, getTileUrl } from '@/engine/tiles/tileGrid';
import { classifyTileImage } from '@/engine/tiles/tileImage';
import type { TileCoordinates } from '@/types/offline';
import type { AppServices } from '@/types/services';

import { rejectOnAbort, runWithTimeout, waitForDelay } from './abortable';
import { PackError } from './PackError';

export interface RequestTiming {
  timeoutMs: number;
  /** Before the first retry; it doubles for the second. */
  retryDelayMs: number;
  /** Applies to a 429 response with no valid Retry-After header. */
  defaultRetryAfterMs: number;
}

export interface TileImage {
  bytes: Uint8Array;
  isUniform: boolean;
}

export interface TileClient {
  /** One request, after any Retry-After delay in force. Rejects with PackError unless the body is a whole image. */
  requestTile(tile: TileCoordinates, signal: AbortSignal): Promise<TileImage>;
  runWithRetries<Result>(operation: () => Promise<Result>, signal: AbortSignal): Promise<Result>;
}

const DEFAULT_TIMING: RequestTiming = { timeoutMs: 10_000, retryDelayMs: 500, defaultRetryAfterMs: 10_000 };
const RETRY_COUNT = 2;
/** A longer Retry-After fails the pack, so that the download does not appear to hang. */
const MAX_RETRY_AFTER_MS = 60_000;
const HTTP_OK = 200;
const HTTP_TOO_MANY_REQUESTS = 429;

/** Retry-After is a number of seconds or an HTTP date. */
function parseRetryAfterMs(header: string | null): number | null {
  if (header === null) return null;
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return delayMs >= 0 ? delayMs : null;
}

export function createTileClient(
  { fetchTile, tileSource }: Pick<AppServices, 'fetchTile' | 'tileSource'>,
  timing: RequestTiming = DEFAULT_TIMING,
): TileClient {
  /** Shared by every connection and every pack. */
  let blockedUntilMs = 0;

  async function waitForRateLimit(signal: AbortSignal): Promise<void> {
    while (Date.now() < blockedUntilMs) {
      const delayMs = blockedUntilMs - Date.now();
      if (delayMs > MAX_RETRY_AFTER_MS)
        throw new PackError('rate_limited', `Retry-After ends in ${delayMs} ms.`);
      await waitForDelay(delayMs, signal);
    }
  }

  async function fetchBody(tile: TileCoordinates, signal: AbortSignal): Promise<Uint8Array> {
    const response = await fetchTile(getTileUrl(tileSource.urlTemplate, tile), signal);
    if (response.status === HTTP_OK) return new Uint8Array(await response.arrayBuffer());

    const defaultDelayMs = response.status === HTTP_TOO_MANY_REQUESTS ? timing.defaultRetryAfterMs : null;
    const delayMs = parseRetryAfterMs(response.headers.get('Retry-After')) ?? defaultDelayMs;
    const message = `Tile ${getTileKey(tile)} returned status ${response.status}.`;
    if (delayMs === null) throw new PackError('refused', message);
    blockedUntilMs = Math.max(blockedUntilMs, Date.now() + delayMs);
    throw new PackError('rate_limited', message);
  }

  async function fetchBodyWithTimeout(tile: TileCoordinates, signal: AbortSignal): Promise<Uint8Array> {
    try {
      return await runWithTimeout(
        (requestSignal) => fetchBody(tile, requestSignal),
        timing.timeoutMs,
        signal,
      );
    } catch (error) {
      if (error instanceof PackError) throw error;
      throw new PackError('network', `The request for tile ${getTileKey(tile)} failed.`, { cause: error });
    }
  }

  return {
    async requestTile(tile, signal) {
      await rejectOnAbort(waitForRateLimit(signal), signal);
      const bytes = await fetchBodyWithTimeout(tile, signal);
      const kind = classifyTileImage(bytes);
      if (kind === 'invalid')
        throw new PackError('invalid_image', `Tile ${getTileKey(tile)} is not a PNG or JPEG.`);
      return { bytes, isUniform: kind === 'uniform' };
    },

    runWithRetries(operation, signal) {
      // The `signal` option of p-retry calls `throwIfAborted`, which React Native lacks.
      const options = {
        retries: RETRY_COUNT,
        minTimeout: timing.retryDelayMs,
        shouldRetry: () => !signal.aborted,
      };
      return rejectOnAbort(pRetry(operation, options), signal);
    },
  };
}
