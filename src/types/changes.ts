import type { LatLon } from './geo';
import type { PlaceKind } from './places';
import type { Activity, ClimbPreference, FinishPoi, PoiKind, RoutePreference, RouteShape } from './route';

export type LengthUnit = 'km' | 'mi' | 'minutes' | 'hours';

export interface Amount {
  value: number;
  /** Null for a bare number ("make it 6"), which takes the unit that was last used. */
  unit: LengthUnit | null;
}

/**
 * `area` is a place with no stated role ("near X", a bare name): the start, or a via if there is one already.
 * `finish` and `stop` name a pub or café where one matches, and otherwise a via.
 */
export type PlaceRole = 'start' | 'area' | 'destination' | 'summit' | 'via' | 'avoid' | 'finish' | 'stop';

/** A wish that the data cannot verify or the planner cannot meet; the reply says so. */
export type Caveat =
  | 'dogs'
  | 'livestock'
  | 'mud'
  | 'stiles'
  | 'pushchairs'
  | 'wheelchairs'
  | 'children'
  | 'playgrounds'
  | 'swimming'
  | 'crowds'
  | 'transport'
  | 'parking'
  | 'weather'
  | 'lighting'
  | 'seating'
  | 'wildlife'
  | 'sights'
  | 'railway_paths'
  | 'second_stop'
  | 'scrambles'
  | 'ferries'
  | 'riding'
  | 'one_way'
  | 'climb_amount'
  | 'home'
  | 'safety'
  | 'saving';

export type SmallTalk = 'help' | 'greeting' | 'thanks' | 'acknowledgement';

export type QuestionSubject =
  | 'climb'
  | 'length'
  | 'surface'
  | 'access'
  | 'start'
  | 'parking'
  | 'sunset'
  | 'shape'
  | PoiKind
  | Extract<RoutePreference, 'water' | 'coast' | 'woods' | 'green' | 'views' | 'toilets'>;

export type OptionSelector = number | 'last' | 'shortest' | 'longest' | 'flattest' | 'hilliest';

export type LengthChange =
  | { type: 'length'; target: Amount | null; minimums: Amount[]; maximums: Amount[] }
  | { type: 'size'; distanceKm: number }
  | { type: 'scale'; factor: number }
  /** `amount.value` is negative to shorten. */
  | { type: 'adjust'; amount: Amount }
  | { type: 'clear_bounds' };

export type WishChange =
  | { type: 'shape'; shape: RouteShape }
  | { type: 'activity'; activity: Activity }
  | { type: 'climb'; preference: ClimbPreference }
  /** A null `kind` ("somewhere to eat") keeps the current kind, or else means a pub. */
  | { type: 'poi'; kind: PoiKind | null }
  | { type: 'poi_timing'; timing: FinishPoi['timing'] }
  | { type: 'remove_poi'; kind: PoiKind | null }
  | { type: 'preference'; preference: RoutePreference; isEnabled: boolean }
  | { type: 'bearing'; bearingDeg: number | null }
  | { type: 'remove_constraint'; key: string };

export interface NamedPlaceChange {
  type: 'place';
  role: PlaceRole;
  text: string;
  /** False when the words may not be a place name, so that no match is a note and not a failure. */
  isRequired: boolean;
}

export type PlaceChange =
  | NamedPlaceChange
  | { type: 'remove_place'; text: string }
  | { type: 'start_here' }
  /** Starts at the current position only if the request has no start. */
  | { type: 'start_nearby' }
  | { type: 'start_position'; position: LatLon }
  | { type: 'start_nearest'; kind: PlaceKind };

/** `minuteOfDay` is local clock time; null means sunset at the start. */
export interface DeadlineChange {
  type: 'deadline';
  minuteOfDay: number | null;
}

export type CommandChange =
  | { type: 'undo' }
  | { type: 'reset' }
  | { type: 'reverse'; rotation?: 'clockwise' | 'anticlockwise' }
  | { type: 'different' }
  /** "Again": the last relative step once more, or else different options. */
  | { type: 'repeat' }
  | { type: 'select'; selector: OptionSelector }
  /** Asks for a walk without constraining it ("a walk, please"). */
  | { type: 'plan' }
  | { type: 'ask_start' }
  /** Marks a chip's changes as complete, so that the pending changes are not added again. */
  | { type: 'replay' }
  | { type: 'accept_closest' }
  | { type: 'use_bundle' };

export type RemarkChange =
  | { type: 'question'; subject: QuestionSubject }
  | { type: 'caveat'; caveat: Caveat }
  | { type: 'small_talk'; kind: SmallTalk }
  | { type: 'unknown'; text: string };

/** One thing that a message asks for. Changes are plain JSON, and apply in order. */
export type Change = LengthChange | WishChange | PlaceChange | DeadlineChange | CommandChange | RemarkChange;
