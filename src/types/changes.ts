import type { LatLon } from './geo';
import type { NamedHazard, PlaceKind } from './places';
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

/** Something that the user may care about and the data does not record. */
export type UncheckedCaveat =
  | 'dogs'
  | 'livestock'
  | 'mud'
  | 'stiles'
  | 'vegetation'
  | 'playgrounds'
  | 'swimming'
  | 'crowds'
  | 'transport'
  | 'parking'
  | 'weather'
  | 'tides'
  | 'lighting'
  | 'seating'
  | 'wildlife'
  | 'railway_paths'
  | 'golf_courses'
  | 'signposts'
  | 'venue_details'
  | 'shops'
  | 'climb_order'
  | 'sightlines';

/** A matter outside route planning, which gets advice and never starts a search. */
export type AdviceCaveat = 'safety' | 'saving' | 'lost' | 'signal' | 'units' | 'pace';

/** Something that the planner cannot verify or do; the reply says so. */
export type Caveat =
  | UncheckedCaveat
  | AdviceCaveat
  | 'pushchairs'
  | 'wheelchairs'
  | 'children'
  | 'sights'
  | 'water_kind'
  | 'named_trails'
  | 'second_stop'
  | 'scrambles'
  | 'fords'
  | 'ferries'
  | 'riding'
  | 'one_way'
  | 'laps'
  | 'multi_day'
  | 'climb_amount'
  | 'home';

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
  | 'comparison'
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

export type ConstraintChange =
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
  /** A town, county or region that follows a start's name, but that the geocoder did not read as part of it. */
  qualifierText?: string;
  /** "Round X": if X is a lake, the walk should circle it. */
  isEncircled?: boolean;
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

export type ReplyOnlyChange =
  | { type: 'question'; subject: QuestionSubject }
  | { type: 'place_question'; text: string }
  | { type: 'caveat'; caveat: Caveat }
  | { type: 'hazard'; hazard: NamedHazard }
  | { type: 'small_talk'; kind: SmallTalk }
  | { type: 'unknown'; text: string };

/** One thing that a message asks for. Changes are plain JSON, and apply in order. */
export type Change =
  LengthChange | ConstraintChange | PlaceChange | DeadlineChange | CommandChange | ReplyOnlyChange;
