import type { Route } from './route';

/** The part of a saved route that the Routes list shows. */
export interface RouteSummary extends Pick<
  Route,
  'id' | 'name' | 'startLabel' | 'shape' | 'activity' | 'distanceKm' | 'climbM'
> {
  /** The result of `createOutline`. */
  outline: string;
}
