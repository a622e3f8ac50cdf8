import { useMemo } from 'react';

import {
  createArrowMarkers,
  createPoiMarker,
  createRouteLines,
  createStartMarker,
} from '@/components/map/routeOverlays';
import { toLatLon } from '@/engine/geo/measure';
import type { Lap } from '@/engine/guidance/getGuidance';
import { getUpcomingRange, getWalkedRange, type LapRange, sliceLap } from '@/engine/guidance/lapSections';
import type { RouteIndex } from '@/engine/guidance/routeIndex';
import { useStoreState } from '@/hooks/useAppContext';
import type { LatLonTuple } from '@/types/geo';
import type { MapLine, MapViewProps } from '@/types/map';
import type { Route } from '@/types/route';

import { MAP_COLORS } from './mapColors';

const LINE_WIDTH = 6;
/** The walked line is split at a multiple of this, so that a step sends only its short tail to the map. */
const WALKED_CHUNK_M = 500;
const ARROW_SPACING_M = 250;
const ARROW_COUNT = 8;
const UNSTARTED_LAP: Lap = { originM: 0, direction: 1, completedM: 0 };

function useLapPoints(
  routeIndex: RouteIndex,
  { originM, direction }: Lap,
  { fromM, toM }: LapRange,
): LatLonTuple[] {
  return useMemo(
    () => sliceLap(routeIndex, { originM, direction }, { fromM, toM }),
    [routeIndex, originM, direction, fromM, toM],
  );
}

function useWalkedLine(id: string, routeIndex: RouteIndex, lap: Lap, range: LapRange): MapLine {
  const points = useLapPoints(routeIndex, lap, range);
  return useMemo(() => ({ id, points, color: MAP_COLORS.walked, width: LINE_WIDTH }), [id, points]);
}

/** Each line and marker keeps its identity until it changes, so the map is sent only what is new. */
export function useRouteOverlays(
  route: Route,
  routeIndex: RouteIndex,
  isOverview: boolean,
): Pick<MapViewProps, 'lines' | 'markers'> {
  const lap = useStoreState('navigation', (state) => state.guidance?.lap ?? UNSTARTED_LAP);
  const { geometry, pois } = route;

  const routeLines = useMemo(
    () => createRouteLines({ id: 'route', points: geometry, color: MAP_COLORS.route, width: LINE_WIDTH }),
    [geometry],
  );
  const { fromM, toM } = getWalkedRange(routeIndex, lap);
  const splitM = Math.max(fromM, toM - (toM % WALKED_CHUNK_M));
  const walkedLines = [
    useWalkedLine('walked', routeIndex, lap, { fromM, toM: splitM }),
    useWalkedLine('walked-tail', routeIndex, lap, { fromM: splitM, toM }),
  ].filter((line) => line.points.length > 0);

  const arrowSpacingM = isOverview ? routeIndex.lengthM / ARROW_COUNT : ARROW_SPACING_M;
  const upcomingRange = getUpcomingRange(routeIndex, lap, arrowSpacingM, ARROW_COUNT);
  const upcomingPoints = useLapPoints(routeIndex, lap, upcomingRange);
  const arrowCount = Math.round((upcomingRange.toM - upcomingRange.fromM) / arrowSpacingM);
  const markers = useMemo(
    () => [
      ...createArrowMarkers({ geometry: upcomingPoints, shape: 'circular' }, MAP_COLORS.route, arrowCount),
      ...pois.map((poi) => createPoiMarker(poi, toLatLon(geometry[0]))),
      createStartMarker(toLatLon(geometry[0])),
    ],
    [upcomingPoints, arrowCount, pois, geometry],
  );

  return { lines: [...routeLines, ...walkedLines], markers };
}
