import { BundleDataError } from '@/engine/bundle/BundleDataError';
import type { Change } from '@/types/changes';
import type { ConversationState } from '@/types/chat';

import { GeocoderTimeoutError } from './addGeocoderTimeout';
import { TurnFailure, type TurnOutcome } from './turn';

const MAX_PENDING_CHANGE_COUNT = 40;

/** What the failed turn attempted: its changes, or its text if it failed before they were known. */
type Attempt = { changes: Change[] } | { text: string };

function convertToFailure(error: unknown, attempt: Attempt): TurnFailure {
  if (error instanceof TurnFailure) return error;
  if (error instanceof GeocoderTimeoutError) {
    return new TurnFailure('Looking up that place took too long.', [{ label: 'Retry', ...attempt }]);
  }
  if (error instanceof BundleDataError) {
    return new TurnFailure(
      "I couldn't read the map data for that area. It may be damaged, and updating the app should mend it. Saved walks still work.",
    );
  }
  throw error;
}

/** Rethrows any error that is not an expected failure. */
export function createFailureOutcome(
  error: unknown,
  state: ConversationState,
  attempt: Attempt,
): TurnOutcome {
  const { reply, chips, pending } = convertToFailure(error, attempt);
  const attemptedChanges = 'changes' in attempt ? attempt.changes : (state.pending?.changes ?? []);
  const changes = (pending?.changes ?? attemptedChanges)
    .filter((change) => change.type !== 'unknown' && change.type !== 'question')
    .slice(-MAX_PENDING_CHANGE_COUNT);
  return {
    isFailure: true,
    reply,
    chips,
    stateUpdate: { pending: { question: pending?.question ?? null, changes } },
    newOptions: [],
  };
}
