import type { Route, RouteOption, RouteRequest } from '@/types/route';

import { truncateRouteName } from './routeName';

export function createRoute(
  option: RouteOption,
  request: RouteRequest,
  routeId: string,
  savedAt: Date,
): Route {
  const { id: sourceOptionId, requestId, poiIds, satisfiedPreferences, ...routeData } = option;
  return {
    ...routeData,
    id: routeId,
    name: truncateRouteName(option.name),
    sourceOptionId,
    activity: request.activity,
    startLabel: request.startLabel,
    createdAt: savedAt.toISOString(),
    lastOpenedAt: savedAt.toISOString(),
  };
}
