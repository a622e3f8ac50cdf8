import type { ConversationState } from '@/types/chat';
import type { Units } from '@/types/settings';

import { SAMPLE_PROMPTS } from '../samplePrompts';

/** Outside these, "Shorter" or "Longer" would leave the range that can be planned. */
const MIN_KM_TO_SHORTEN = 2;
const MAX_KM_TO_LENGTHEN = 30;
const HILLY_CLIMB_M_PER_KM = 10;

/** Likely next messages, most useful first. */
export function suggestChips({ request, options, pending }: ConversationState, units: Units): string[] {
  if (!request) return pending?.changes.length ? ['From here', 'Start again', 'Help'] : SAMPLE_PROMPTS[units];
  const distanceKm = request.targetDistanceKm ?? options[0].distanceKm;
  const isHilly = options.some((option) => (option.climbM ?? 0) / option.distanceKm > HILLY_CLIMB_M_PER_KM);
  const refinements = [
    distanceKm >= MIN_KM_TO_SHORTEN && 'Shorter',
    isHilly && request.climbPreference === 'any' && 'Less climbing',
    !request.finishPoi && request.activity !== 'run' && 'Add a pub',
    distanceKm <= MAX_KM_TO_LENGTHEN && 'Longer',
  ].filter((label) => label !== false);
  return [...refinements.slice(0, 3), 'Something else'];
}
