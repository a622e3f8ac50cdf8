import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let lockCount = 0;

/** Android rejects both calls once its activity is destroyed. */
function logFailure(error: unknown): void {
  console.warn('Changing the wake lock failed.', error);
}

/** Each lock has its own tag, so that releasing one does not release another. */
export function acquireWakeLock(): () => void {
  const tag = `wake-lock-${++lockCount}`;
  activateKeepAwakeAsync(tag).catch(logFailure);
  return () => {
    deactivateKeepAwake(tag).catch(logFailure);
  };
}
