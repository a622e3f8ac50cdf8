import { createTimeSlicer } from '@/engine/scheduling/createTimeSlicer';
import type { CancellationSignal } from '@/types/routing';

export class SearchCancelledError extends Error {}

/** The returned function yields a macrotask about once a frame, and rejects once `signal` is aborted. */
export function createYieldIfDue(signal: CancellationSignal): () => Promise<void> {
  const slicer = createTimeSlicer();
  return async () => {
    if (slicer.isExpired()) await slicer.yieldMacrotask();
    if (signal.aborted) throw new SearchCancelledError();
  };
}
