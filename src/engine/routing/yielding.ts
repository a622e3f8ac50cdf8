import { createTimeSlicer } from '@/engine/scheduling/createTimeSlicer';
import type { CancellationSignal } from '@/types/routing';

const CHUNK_SIZE = 20_000;

export class SearchCancelledError extends Error {}

/** Yields a macrotask about once a frame. Rejects with SearchCancelledError once the search is cancelled. */
export type YieldIfDue = () => Promise<void>;

/** From `start` up to but excluding `end`. */
export interface IndexRange {
  start: number;
  end: number;
}

export function createYieldIfDue(signal: CancellationSignal): YieldIfDue {
  const slicer = createTimeSlicer();
  return async () => {
    if (slicer.isExpired()) await slicer.yieldMacrotask();
    if (signal.aborted) throw new SearchCancelledError();
  };
}

/** Calls `processChunk` on consecutive ranges that cover the indices from 0 to `count` - 1. */
export async function processInChunks(
  count: number,
  yieldIfDue: YieldIfDue,
  processChunk: (range: IndexRange) => void,
): Promise<void> {
  for (let start = 0; start < count; start += CHUNK_SIZE) {
    processChunk({ start, end: Math.min(start + CHUNK_SIZE, count) });
    await yieldIfDue();
  }
}
