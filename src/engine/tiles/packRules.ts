import dayjs from 'dayjs';

import { BYTES_PER_MEGABYTE } from '@/engine/format/formatMegabytes';
import { getBoundingBox } from '@/engine/geo/measure';
import type { BoundingBox, LatLonTuple } from '@/types/geo';
import type { OfflinePack } from '@/types/offline';

export const PACK_ZOOM_MIN = 10;
export const PACK_ZOOM_MAX = 16;
export const PACK_BUFFER_M = 1000;
export const MAX_PACK_BYTES = 150 * BYTES_PER_MEGABYTE;
export const STALE_AFTER_DAYS = 90;
export const PACKS_DIRECTORY = 'packs';

/** Topographic tiles of the UK are 35 to 51 KB. */
const ESTIMATED_TILE_BYTES = 45_000;
/** A pack inherits the age of the tiles that it copies, so this leaves it 30 days before it is stale. */
const MAX_REUSE_AGE_DAYS = 60;

export function getPackBoundingBox(geometry: LatLonTuple[]): BoundingBox {
  return getBoundingBox(geometry, PACK_BUFFER_M);
}

export function estimateTileBytes(tileCount: number): number {
  return tileCount * ESTIMATED_TILE_BYTES;
}

/** Converges on the real size as the download proceeds. */
export function estimateFinalBytes(pack: OfflinePack): number {
  const missingTileCount = Math.round(pack.tileCount * (1 - pack.progress));
  return pack.bytes + estimateTileBytes(missingTileCount);
}

/** The FileStore directory that holds the pack's `{z}/{x}/{y}` files. */
export function getPackDirectory(packId: string): string {
  return `${PACKS_DIRECTORY}/${packId}`;
}

/** True when every tile is on disk; a stale pack still works. */
export function isPackUsable(pack: OfflinePack | undefined): boolean {
  return pack?.state === 'ready' || pack?.state === 'stale';
}

export function isPackInProgress(pack: OfflinePack | undefined): boolean {
  return pack?.state === 'queued' || pack?.state === 'downloading';
}

function getAgeDays(pack: OfflinePack, now: Date): number {
  return dayjs(now).diff(pack.fetchedAt, 'day', true);
}

export function isPackExpired(pack: OfflinePack, now: Date): boolean {
  return getAgeDays(pack, now) > STALE_AFTER_DAYS;
}

export function canReuseTiles(pack: OfflinePack, now: Date): boolean {
  return pack.bytes > 0 && getAgeDays(pack, now) <= MAX_REUSE_AGE_DAYS;
}
