import { BundleDataError } from '@/engine/bundle/BundleDataError';
import { hasChange } from '@/engine/language/changeKinds';
import type { Change } from '@/types/changes';
import type { ConversationState, PendingChanges } from '@/types/chat';

import { GeocoderTimeoutError } from './addGeocoderTimeout';
import { describeHazards } from './reply/describeHazards';
import { joinSentences } from './reply/sentences';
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

function trimPendingChanges({ question, changes }: PendingChanges): PendingChanges {
  const constraints = changes.filter(
    (change) => !hasChange([change], 'unknown', 'hazard', 'question', 'place_question'),
  );
  return { question, changes: constraints.slice(-MAX_PENDING_CHANGE_COUNT) };
}

/** Rethrows any error that is not an expected failure. */
export function createFailureOutcome(
  error: unknown,
  state: ConversationState,
  attempt: Attempt,
): TurnOutcome {
  const { reply, chips, pending } = convertToFailure(error, attempt);
  const outcome = { isFailure: true, reply, chips, stateUpdate: {}, newOptions: [] };
  // A message that could not be read leaves an open question, and its chips, standing.
  if ('text' in attempt) return { ...outcome, chips: chips.length > 0 ? chips : state.chipActions };
  return {
    ...outcome,
    reply: joinSentences([...describeHazards(attempt.changes), reply]),
    stateUpdate: { pending: trimPendingChanges(pending ?? { question: null, changes: attempt.changes }) },
  };
}
