import { getBoundingBox } from '@/engine/geo/measure';
import type { LatLonTuple, NamedPoint } from '@/types/geo';
import type { FeatureKind, GraphFeature } from '@/types/graph';

import { indexLine } from '../network/indexLine';
import { getNodeDistanceM, projectPosition } from '../network/points';
import type { SearchContext } from '../searchContext';

/** `radiusM` is how much further than the nearest path a route may be, and still pass the feature. */
const NAMING_RULES: Partial<
  Record<FeatureKind, { prominence: number; radiusM: number; maxOffsetM: number }>
> = {
  summit: { prominence: 8, radiusM: 60, maxOffsetM: 150 },
  water: { prominence: 6, radiusM: 150, maxOffsetM: 1500 },
  viewpoint: { prominence: 6, radiusM: 60, maxOffsetM: 100 },
  landmark: { prominence: 5, radiusM: 60, maxOffsetM: 100 },
  park: { prominence: 5, radiusM: 120, maxOffsetM: 300 },
  settlement: { prominence: 5, radiusM: 250, maxOffsetM: 200 },
  wood: { prominence: 4.5, radiusM: 100, maxOffsetM: 250 },
  pub: { prominence: 1, radiusM: 30, maxOffsetM: 50 },
};
const WAYPOINT_PROMINENCE = 100;
const WAYPOINT_MARGIN_M = 450;
const BOUNDING_BOX_MARGIN_M = 600;
/** Prominence for being far along the route: this much at a third of its length from the start. */
const REMOTENESS_PROMINENCE = 2;
const SUMMIT_PROMINENCE_PER_M = 0.01;

export interface PassedPlace {
  name: string;
  prominence: number;
  /** Index of the first point of the line that is near the place. */
  pointIndex: number;
}

interface NameSource extends NamedPoint {
  prominence: number;
  radiusM: number;
}

function toNameSources({ network }: SearchContext, feature: GraphFeature): NameSource[] {
  const { name, kind, lat, lon, offsetM, nodeIndex } = feature;
  const rule = NAMING_RULES[kind];
  if (!name || !rule || offsetM > rule.maxOffsetM) return [];
  const heightProminence =
    kind === 'summit' ? network.graph.nodeElevationM[nodeIndex] * SUMMIT_PROMINENCE_PER_M : 0;
  return [
    { name, lat, lon, prominence: rule.prominence + heightProminence, radiusM: offsetM + rule.radiusM },
  ];
}

function listNameSources(context: SearchContext, line: LatLonTuple[]): NameSource[] {
  const { via, destination } = context.request;
  const [minLon, minLat, maxLon, maxLat] = getBoundingBox(line, BOUNDING_BOX_MARGIN_M);
  const waypoints = (destination ? [destination, ...via] : via).map((waypoint) => ({
    ...waypoint,
    prominence: WAYPOINT_PROMINENCE,
    radiusM: waypoint.radiusM + WAYPOINT_MARGIN_M,
  }));
  const features = context.network.graph.features.filter(
    (feature) =>
      feature.name &&
      feature.lat >= minLat &&
      feature.lat <= maxLat &&
      feature.lon >= minLon &&
      feature.lon <= maxLon,
  );
  return [...waypoints, ...features.flatMap((feature) => toNameSources(context, feature))];
}

/** The named places that a route passes, other than its start, most prominent first. */
export function listPassedPlaces(
  context: SearchContext,
  line: LatLonTuple[],
  lengthM: number,
): PassedPlace[] {
  const { network, request, startNode } = context;
  const index = indexLine(network, line);
  const [startName] = request.startLabel.split(',');
  const placeByName = new Map<string, PassedPlace>();
  for (const source of listNameSources(context, line)) {
    const point = projectPosition(network, source);
    const pointIndices = index.within(point.x, point.y, source.radiusM);
    if (pointIndices.length === 0 || source.name === startName || placeByName.has(source.name)) continue;
    const remoteness = getNodeDistanceM(network, startNode, point) / (lengthM / 3);
    const prominence = source.prominence + REMOTENESS_PROMINENCE * remoteness;
    placeByName.set(source.name, { name: source.name, prominence, pointIndex: Math.min(...pointIndices) });
  }
  return [...placeByName.values()].sort((a, b) => b.prominence - a.prominence);
}
