import type { Change, LengthUnit } from './changes';
import type { LatLon } from './geo';
import type { PathGraphCache, PathSource } from './graph';
import type { CurrentPositionResult } from './location';
import type { Geocoder } from './places';
import type { RouteOption, RouteRequest } from './route';
import type { Settings } from './settings';

export interface ChatMessage {
  id: string;
  sessionId: string;
  author: 'user' | 'app';
  text: string;
  requestSnapshotId: string | null;
  createdAt: string;
}

/** A tapped chip is sent as text: typing a chip's label has the same effect as tapping it. */
export type PlannerInput =
  | { type: 'text'; text: string }
  | { type: 'map_start'; position: LatLon }
  | { type: 'remove_constraint'; key: string };

/** One entry in the row of chips that shows the current request. */
export interface RequestChip {
  key: string;
  label: string;
  isRemovable: boolean;
}

/** The fields of the conversation state that screens read. */
export interface ConversationView {
  request: RouteRequest | null;
  /** The options on the map. */
  options: RouteOption[];
  selectedOptionId: string | null;
  /** Labels of the chips under the latest reply. */
  chips: string[];
}

/** A chip whose label alone does not say what to do: it replays `changes`, or parses `text` again. */
export type ChipAction = { label: string } & ({ changes: Change[] } | { text: string });

/** The changes of earlier messages that could not be planned yet, and the question that they wait on. */
export interface PendingChanges {
  question: 'start' | 'namesake' | null;
  changes: Change[];
}

export interface UndoEntry {
  request: RouteRequest;
  /** Empty in all but the newest entry, to keep the state small; undo then searches again. */
  options: RouteOption[];
}

/** Plain JSON of bounded size. */
export interface ConversationState extends ConversationView {
  chipActions: ChipAction[];
  pending: PendingChanges | null;
  /** Oldest first. */
  undoHistory: UndoEntry[];
  /** The relative changes of the latest plan, which "again" repeats. */
  lastRelativeChanges: Change[];
  lastLengthUnit: LengthUnit | null;
  /** The local date, as YYYY-MM-DD, on which a reply last warned of sunset. */
  sunsetNoteDate: string | null;
}

export interface PlannerTurn {
  /** Null when a newer message superseded this one; that message's turn includes its changes. */
  reply: string | null;
  state: ConversationState;
  /** The options that this turn produced; empty when the map keeps its lines. */
  newOptions: RouteOption[];
}

export interface Planner {
  /** Turns resolve in the order of their calls. */
  send(input: PlannerInput): Promise<PlannerTurn>;
  selectOption(optionId: string | null): ConversationState;
  getState(): ConversationState;
}

export interface PlannerServices {
  geocoder: Geocoder;
  pathSource: PathSource;
  graphCache: PathGraphCache;
  getCurrentPosition(): Promise<CurrentPositionResult>;
  /** Never prompts or waits for a fix; used to rank places of the same name. */
  getLastKnownPosition(): Promise<LatLon | null>;
  isOnline(): boolean;
  getSettings(): Settings;
  getCurrentTime(): Date;
  createId(): string;
}
