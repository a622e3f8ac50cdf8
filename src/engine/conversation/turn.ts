import type { Change } from '@/types/changes';
import type { ChipAction, ConversationState, PendingChanges, PlannerServices } from '@/types/chat';
import type { RouteOption, RouteRequest } from '@/types/route';
import type { CancellationSignal } from '@/types/routing';
import type { Settings } from '@/types/settings';

export const NEVER_CANCELLED: CancellationSignal = { aborted: false };

/** A plain string is parsed like any typed message. */
export type Chip = string | ChipAction;

export interface TurnContext {
  services: PlannerServices;
  settings: Settings;
  state: ConversationState;
  changes: Change[];
  /** Each step appends the sentences and chips that a successful reply must include. */
  sentences: string[];
  extraChips: Chip[];
}

export interface TurnOutcome {
  isFailure: boolean;
  reply: string;
  chips: Chip[];
  stateUpdate: Partial<ConversationState>;
  newOptions: RouteOption[];
}

/** Ends a turn with `reply`, leaving the request and the options unchanged. */
export class TurnFailure extends Error {
  override name = 'TurnFailure';

  constructor(
    readonly reply: string,
    readonly chips: Chip[] = [],
    readonly pending: PendingChanges | null = null,
  ) {
    super(reply);
  }
}

/** A newer message cancelled the search for `request`. */
export class TurnCancellation extends Error {
  override name = 'TurnCancellation';

  constructor(readonly request: RouteRequest) {
    super(`The search for request ${request.id} was cancelled`);
  }
}
