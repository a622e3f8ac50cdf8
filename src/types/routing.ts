import type { RouteOption, RouteRequest, RouteShape } from './route';

export interface RoutingQuery {
  request: RouteRequest;
  paceKmh: number;
  /** Results must differ from these ("something else"). */
  excludedOptions?: RouteOption[];
  /** One result keeps most of this option's line (a refinement with an option selected). */
  anchorOption?: RouteOption;
  /**
   * The options just shown, when only `climbPreference` changed. The best of them is kept if need be, so the
   * first result is never steeper (for 'less') or flatter (for 'more') than any of them.
   */
  climbBaselineOptions?: RouteOption[];
  /** Accepts the closest loop when none is within ±15% and 10% reuse; its `notes` mark it. */
  acceptClosest?: boolean;
  /**
   * The user stated no shape. With no target length either, every result is out-and-back if a loop through
   * the waypoints would be much longer, or there is none.
   */
  acceptOutAndBack?: boolean;
}

export type RoutingFailure =
  | { reason: 'no_path_near_start' }
  | { reason: 'waypoint_unreachable'; name: string }
  /** `minimumKm` is a whole target length that reaches the waypoint. It can exceed the 40 km limit. */
  | { reason: 'waypoint_too_far'; name: string; minimumKm: number }
  /** Each alternative is known to succeed when requested with `acceptClosest`. */
  | { reason: 'no_matching_route'; alternatives: { shape: RouteShape; distanceKm: number }[] };

/** When no pub or café is reachable the status is still 'ok', and the options have empty `pois`. */
export type RoutingResult =
  | { status: 'ok'; options: RouteOption[]; anchoredOptionId: string | null }
  | ({ status: 'failed' } & RoutingFailure)
  | { status: 'cancelled' };

/** The part of AbortSignal that the engine reads. */
export interface CancellationSignal {
  readonly aborted: boolean;
}
