import type { LocationFix } from '@/types/location';
import type { UsableFix } from '@/types/navigation';

const MAX_USABLE_ACCURACY_M = 50;
const MAX_PRECISE_ACCURACY_M = 30;

/** Any other fix is ignored. */
export function isUsableFix(fix: LocationFix): fix is UsableFix {
  return fix.accuracyM !== null && fix.accuracyM <= MAX_USABLE_ACCURACY_M;
}

/** Only precise fixes count towards an off-route alert. */
export function isPreciseFix(fix: LocationFix): boolean {
  return fix.accuracyM !== null && fix.accuracyM <= MAX_PRECISE_ACCURACY_M;
}
