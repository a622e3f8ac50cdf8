// React Native's AbortSignal has neither `throwIfAborted` nor `reason`, so these use only its event.

/** Settles with `promise`, or rejects as soon as `signal` aborts. */
export function rejectOnAbort<Result>(promise: Promise<Result>, signal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new Error('The operation was aborted.'));
    if (signal.aborted) handleAbort();
    signal.addEventListener('abort', handleAbort);
    promise.then(resolve, reject).finally(() => signal.removeEventListener('abort', handleAbort));
  });
}

export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  const elapsed = new Promise<void>((resolve) => {
    timer = setTimeout(resolve, delayMs);
  });
  return rejectOnAbort(elapsed, signal).finally(() => clearTimeout(timer));
}

/**
 * Rejects after `timeoutMs` or when `signal` aborts, even if `operation` never settles: on Android,
 * `arrayBuffer()` of expo/fetch stays pending when the connection drops during the body.
 */
export async function runWithTimeout<Result>(
  operation: (signal: AbortSignal) => Promise<Result>,
  timeoutMs: number,
  signal: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await rejectOnAbort(rejectOnAbort(operation(controller.signal), controller.signal), signal);
  } catch (error) {
    controller.abort();
    throw error;
  } finally {
    clearTimeout(timer);
  }
}
