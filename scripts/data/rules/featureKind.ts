import type { FeatureKind } from '@/types/graph';

import type { OsmTags, TagValues } from '../sources/osmTypes';
import { isPrivate } from './access';
import { getAreaCover, getWaterway } from './landCover';

const SETTLEMENT_PLACES: TagValues = new Set(['city', 'town', 'village', 'hamlet', 'suburb']);
const ROADSIDE_PARKING: TagValues = new Set(['street_side', 'lane', 'on_kerb', 'garage_boxes', 'carports']);
const NATURAL_LANDMARKS: TagValues = new Set(['saddle', 'cave_entrance', 'rock', 'stone', 'beach', 'cape']);
const HISTORIC_LANDMARKS: TagValues = new Set([
  'castle',
  'fort',
  'abbey',
  'monastery',
  'manor',
  'monument',
  'ruins',
  'archaeological_site',
]);

function isPublicCarPark(tags: OsmTags): boolean {
  return tags.amenity === 'parking' && tags.access !== 'customers' && !ROADSIDE_PARKING.has(tags.parking);
}

function isLandmark(tags: OsmTags): boolean {
  return (
    HISTORIC_LANDMARKS.has(tags.historic) ||
    NATURAL_LANDMARKS.has(tags.natural) ||
    tags.place === 'locality' ||
    tags.waterway === 'waterfall' ||
    tags.man_made === 'lighthouse' ||
    tags.man_made === 'windmill'
  );
}

/** Features that a walk may be routed to, named or not. */
function getDestinationKind(tags: OsmTags): FeatureKind | null {
  if (tags.amenity === 'pub' || tags.amenity === 'cafe' || tags.amenity === 'toilets') return tags.amenity;
  if (isPublicCarPark(tags)) return 'car_park';
  if (tags.railway === 'station' || tags.railway === 'halt') return 'station';
  if (tags.natural === 'peak' || tags.natural === 'hill') return 'summit';
  return tags.tourism === 'viewpoint' ? 'viewpoint' : null;
}

/** Features that only lend their name to a walk. */
function getSceneryKind(tags: OsmTags): FeatureKind | null {
  if (tags.name === undefined || tags.highway !== undefined) return null;
  if (SETTLEMENT_PLACES.has(tags.place)) return 'settlement';
  if (isLandmark(tags)) return 'landmark';
  if (getWaterway(tags) !== null) return 'water';
  const cover = getAreaCover(tags);
  return cover === 'builtUp' ? null : cover;
}

export function getFeatureKind(tags: OsmTags): FeatureKind | null {
  const kind = getDestinationKind(tags) ?? getSceneryKind(tags);
  return kind === null || isPrivate(tags) || tags.disused === 'yes' ? null : kind;
}
