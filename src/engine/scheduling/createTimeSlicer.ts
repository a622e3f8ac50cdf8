/** Leaves part of a 60 Hz frame for input handling and rendering. */
const SLICE_DURATION_MS = 14;

/** Cooperative scheduling for long computations: `if (slicer.isExpired()) await slicer.yieldMacrotask()`. */
export interface TimeSlicer {
  isExpired(): boolean;
  /** Lets pending timers and input events run, then starts a new slice. */
  yieldMacrotask(): Promise<void>;
}

export function createTimeSlicer(): TimeSlicer {
  let sliceStartMs = Date.now();
  return {
    isExpired: () => Date.now() - sliceStartMs >= SLICE_DURATION_MS,
    async yieldMacrotask() {
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      sliceStartMs = Date.now();
    },
  };
}
