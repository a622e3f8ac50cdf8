import { getBoundingBox, getDistanceM } from '@/engine/geo/measure';
import type { LatLonTuple, NamedPoint } from '@/types/geo';
import type { FeatureKind, GraphFeature } from '@/types/graph';

import { indexLine } from '../network/indexLine';
import { isMinorWater } from '../network/nodeFeatures';
import { getNodeDistanceM, projectPosition } from '../network/points';
import type { SearchContext } from '../searchContext';

/** `radiusM` is how much further than the nearest path a route may be, and still pass the feature. */
const NAMING_RULES: Partial<
  Record<FeatureKind, { prominence: number; radiusM: number; maxOffsetM: number }>
> = {
  summit: { prominence: 8, radiusM: 60, maxOffsetM: 150 },
  water: { prominence: 4.5, radiusM: 100, maxOffsetM: 250 },
  viewpoint: { prominence: 6, radiusM: 60, maxOffsetM: 100 },
  landmark: { prominence: 3, radiusM: 60, maxOffsetM: 100 },
  park: { prominence: 5, radiusM: 120, maxOffsetM: 300 },
  settlement: { prominence: 5.5, radiusM: 250, maxOffsetM: 200 },
  wood: { prominence: 4.5, radiusM: 100, maxOffsetM: 250 },
  pub: { prominence: 1, radiusM: 30, maxOffsetM: 50 },
};
const MAX_PLACE_COUNT = 6;
const WAYPOINT_PROMINENCE = 100;
const WAYPOINT_MARGIN_M = 450;
const BOUNDING_BOX_MARGIN_M = 600;
/** Prominence for being far along the route: this much at a third of its length from the start. */
const REMOTENESS_PROMINENCE = 2;
const SUMMIT_PROMINENCE_PER_M = 0.01;
/** A lake, river or wood has a feature wherever a path passes it, so a route that follows it passes many. */
const PROMINENCE_PER_DOUBLING_OF_PASSES = 0.9;
/** Relative to a lake. */
const MINOR_WATER_PROMINENCE = -3;
const RIVER_PROMINENCE = -0.5;
const RIVER_NAME_PATTERN = /\b(afon|canal|river)\b/i;
/** Most landmarks are obscure field and farm names. These words mark the ones that people walk to. */
const SIGHT_NAME_PATTERN =
  /\b(abbey|bay|beach|castle|cave|cavern|circle|common|cove|edge|falls|force|fort|foss|gorge|lighthouse|monument|point|priory|rocks|sands|tower|waterfall|windmill)\b/i;
const SIGHT_PROMINENCE = 3;
/** "Viewing gallery", "Pond 2" and "Trigpoint;Roundhill" are a mapper's descriptions, and not names. */
const DESCRIPTION_PATTERN = /^[a-z]| [a-z]+$|[\d;:()?]/;
/** A title that named a climb would suggest that the route goes up it. */
const CLIMB_NAME_PATTERN = /\b(arete|arête|bad step|buttress|gully|pinnacle)\b/i;
/** A place this close to the start, as a share of the route's length, is on every option and describes none. */
const MIN_START_DISTANCE_SHARE = 0.05;
/** Named points closer than this are one place under two names, such as Snowdon and Yr Wyddfa. */
const SAME_PLACE_DISTANCE_M = 100;

interface NameSource extends NamedPoint {
  prominence: number;
  radiusM: number;
}

export interface PassedPlace extends NameSource {
  /** Indices of the points of the line that are near the place. */
  pointIndices: number[];
}

function getExtraProminence({ network }: SearchContext, feature: GraphFeature): number {
  if (feature.kind === 'summit')
    return network.graph.nodeElevationM[feature.nodeIndex] * SUMMIT_PROMINENCE_PER_M;
  if (feature.kind === 'landmark' && SIGHT_NAME_PATTERN.test(feature.name ?? '')) return SIGHT_PROMINENCE;
  if (isMinorWater(feature)) return MINOR_WATER_PROMINENCE;
  return feature.kind === 'water' && RIVER_NAME_PATTERN.test(feature.name ?? '') ? RIVER_PROMINENCE : 0;
}

function createNameSources(context: SearchContext, feature: GraphFeature): NameSource[] {
  const { name, kind, lat, lon, offsetM } = feature;
  const rule = NAMING_RULES[kind];
  if (!name || !rule || offsetM > rule.maxOffsetM) return [];
  if (DESCRIPTION_PATTERN.test(name) || CLIMB_NAME_PATTERN.test(name)) return [];
  // The card names the requested pub, and another in the title would contradict it.
  if (kind === 'pub' && context.request.finishPoi) return [];
  // A lake that shares its name with the start, such as Grasmere, is still worth naming.
  if (kind !== 'water' && context.request.startLabel.includes(name)) return [];
  const prominence = rule.prominence + getExtraProminence(context, feature);
  return [{ name, lat, lon, prominence, radiusM: offsetM + rule.radiusM }];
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
  return [...waypoints, ...features.flatMap((feature) => createNameSources(context, feature))];
}

function mergePasses(passes: PassedPlace[]): PassedPlace {
  const prominence = Math.max(...passes.map((pass) => pass.prominence));
  return {
    ...passes[0],
    prominence: prominence + PROMINENCE_PER_DOUBLING_OF_PASSES * Math.log2(passes.length),
    pointIndices: passes.flatMap((pass) => pass.pointIndices),
  };
}

/** The most prominent named places that a route passes, other than its start, in order of prominence. */
export function listPassedPlaces(
  context: SearchContext,
  line: LatLonTuple[],
  lengthM: number,
): PassedPlace[] {
  const { network, startNode } = context;
  const index = indexLine(network, line);
  const passesByName = new Map<string, PassedPlace[]>();
  for (const source of listNameSources(context, line)) {
    const point = projectPosition(network, source);
    const pointIndices = index.within(point.x, point.y, source.radiusM);
    const startDistanceM = getNodeDistanceM(network, startNode, point);
    if (pointIndices.length === 0 || startDistanceM < lengthM * MIN_START_DISTANCE_SHARE) continue;
    const remoteness = startDistanceM / (lengthM / 3);
    const pass = {
      ...source,
      prominence: source.prominence + REMOTENESS_PROMINENCE * remoteness,
      pointIndices,
    };
    passesByName.set(source.name, [...(passesByName.get(source.name) ?? []), pass]);
  }
  const places = [...passesByName.values()]
    .map(mergePasses)
    .sort((a, b) => b.prominence - a.prominence)
    .slice(0, MAX_PLACE_COUNT);
  return places.filter((place, rank) =>
    places.slice(0, rank).every((other) => getDistanceM(place, other) > SAME_PLACE_DISTANCE_M),
  );
}
