import type { OsmTags, TagValues } from '../sources/osmTypes';
import { isTunnel } from './hazardTags';

type AreaCover = 'water' | 'wood' | 'park' | 'builtUp';
export type Waterway = 'river' | 'canal' | 'stream';

const COVER_BY_LANDUSE = new Map<string | undefined, AreaCover>([
  ['reservoir', 'water'],
  ['forest', 'wood'],
  ['recreation_ground', 'park'],
  ['village_green', 'park'],
  ['residential', 'builtUp'],
  ['retail', 'builtUp'],
  ['commercial', 'builtUp'],
  ['industrial', 'builtUp'],
]);
const PARK_LEISURE_VALUES: TagValues = new Set(['park', 'common', 'nature_reserve', 'recreation_ground']);
const UTILITY_WATER_VALUES: TagValues = new Set(['wastewater', 'sewage', 'basin', 'ditch', 'drain']);

export function getAreaCover(tags: OsmTags): AreaCover | null {
  if (tags.natural === 'water') return UTILITY_WATER_VALUES.has(tags.water) ? null : 'water';
  if (tags.waterway === 'riverbank') return 'water';
  if (tags.natural === 'wood') return 'wood';
  return COVER_BY_LANDUSE.get(tags.landuse) ?? (PARK_LEISURE_VALUES.has(tags.leisure) ? 'park' : null);
}

/** Only open water counts, and a stream must be large enough to have a name. */
export function getWaterway(tags: OsmTags): Waterway | null {
  const { waterway } = tags;
  if (waterway === undefined || isTunnel(tags)) return null;
  if (waterway === 'river' || waterway === 'canal') return waterway;
  return waterway === 'stream' && tags.name !== undefined ? waterway : null;
}
