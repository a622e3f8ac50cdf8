import { offsetPosition } from '@/engine/geo/measure';
import { createRoute } from '@/engine/savedRoutes/createRoute';
import type { LatLonTuple } from '@/types/geo';
import type { Route, RouteOption, RouteRequest } from '@/types/route';

const START = { lat: 53.37, lon: -1.816 };
const CREATED_AT = '2027-01-02T09:00:00.000Z';

/** A clockwise square with sides of 1 km, which leaves START heading north. */
function createSquareLoop(): LatLonTuple[] {
  const north = offsetPosition(START, 0, 1000).lat;
  const east = offsetPosition(START, 90, 1000).lon;
  return [
    [START.lat, START.lon],
    [north, START.lon],
    [north, east],
    [START.lat, east],
    [START.lat, START.lon],
  ];
}

export function createTestRequest(overrides: Partial<RouteRequest> = {}): RouteRequest {
  return {
    id: 'request-1',
    startLabel: 'Thornbeck',
    start: START,
    shape: 'circular',
    targetDistanceKm: 4,
    targetMinutes: null,
    activity: 'walk',
    climbPreference: 'any',
    finishPoi: null,
    bounds: {},
    destination: null,
    via: [],
    avoid: [],
    bearingDeg: null,
    preferences: [],
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function createTestOption(overrides: Partial<RouteOption> = {}): RouteOption {
  return {
    id: 'option-1',
    requestId: 'request-1',
    name: 'Thornbeck Edge',
    geometry: createSquareLoop(),
    distanceKm: 4,
    climbM: 120,
    estMinutes: 65,
    shape: 'circular',
    elevation: [240, 300, 360, 280, 240],
    pathMix: { footpath: 55, bridleway: 20, other: 25, track: 15, road: 10 },
    accessMix: { rightOfWay: 70, open: 18, unconfirmed: 12 },
    pois: [],
    poiIds: [],
    notes: [],
    nearestCarPark: null,
    satisfiedPreferences: [],
    ...overrides,
  };
}

export function createTestRoute(overrides: Partial<Route> = {}): Route {
  return {
    ...createRoute(createTestOption(), createTestRequest(), 'route-1', new Date(CREATED_AT)),
    ...overrides,
  };
}
