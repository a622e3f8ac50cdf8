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
