import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Returns a function that records a tap, and says whether it is the second of a double tap. */
export function useDoubleTapGuard(): () => boolean {
  const lastTapTimeRef = useRef(0);
  return function detectDoubleTap() {
    const intervalMs = Math.abs(Date.now() - lastTapTimeRef.current);
    lastTapTimeRef.current = Date.now();
    return intervalMs < DOUBLE_TAP_INTERVAL_MS;
  };
}
