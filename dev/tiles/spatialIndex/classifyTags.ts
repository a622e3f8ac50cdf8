import type { OsmTags } from '../../../scripts/data/sources/osmTypes';
import type { AreaKind, LineKind, PointKind } from '../mapFeature';

/** Maps a tag's key, then its value, to a kind. The first matching key wins. */
type KindTable<Kind> = Record<string, Record<string, Kind | undefined>>;

const AREA_KINDS: KindTable<AreaKind> = {
  natural: { water: 'water', wood: 'wood' },
  landuse: {
    reservoir: 'water',
    forest: 'wood',
    residential: 'builtUp',
    retail: 'builtUp',
    industrial: 'builtUp',
  },
  leisure: { park: 'park' },
};

const LINE_KINDS: KindTable<LineKind> = {
  highway: {
    motorway: 'motorway',
    motorway_link: 'lane',
    trunk: 'trunkRoad',
    trunk_link: 'lane',
    primary: 'aRoad',
    primary_link: 'lane',
    secondary: 'bRoad',
    secondary_link: 'lane',
    tertiary: 'tertiaryRoad',
    tertiary_link: 'lane',
    unclassified: 'lane',
    road: 'lane',
    residential: 'street',
    living_street: 'street',
    pedestrian: 'serviceRoad',
    service: 'serviceRoad',
    track: 'track',
    bridleway: 'path',
    cycleway: 'path',
    footway: 'path',
    path: 'path',
    steps: 'path',
  },
  waterway: { river: 'river', canal: 'river', stream: 'stream' },
  railway: { rail: 'railway' },
};

const RIGHT_OF_WAY_KINDS: KindTable<LineKind> = {
  designation: {
    public_footpath: 'publicFootpath',
    public_bridleway: 'bridleway',
    restricted_byway: 'bridleway',
    byway_open_to_all_traffic: 'bridleway',
  },
};

const POINT_KINDS: KindTable<PointKind> = {
  place: {
    city: 'city',
    town: 'town',
    village: 'village',
    suburb: 'suburb',
    hamlet: 'hamlet',
    neighbourhood: 'locality',
    locality: 'locality',
  },
  natural: { peak: 'summit' },
  amenity: { pub: 'pub', cafe: 'cafe', parking: 'carPark', toilets: 'toilets' },
  tourism: { viewpoint: 'viewpoint' },
  railway: { station: 'station' },
};

function findKind<Kind>(table: KindTable<Kind>, tags: OsmTags): Kind | undefined {
  for (const key in table) {
    const value = tags[key];
    if (value && Object.hasOwn(table[key], value)) return table[key][value];
  }
  return undefined;
}

export function classifyArea(tags: OsmTags): AreaKind | undefined {
  return findKind(AREA_KINDS, tags);
}

export function classifyLine(tags: OsmTags): LineKind | undefined {
  const isHidden = tags.footway === 'sidewalk' || (tags.tunnel === 'yes' && !tags.highway);
  if (isHidden) return undefined;
  const kind = findKind(LINE_KINDS, tags);
  const isOffRoad = kind === 'path' || kind === 'track' || kind === 'serviceRoad';
  return isOffRoad ? (findKind(RIGHT_OF_WAY_KINDS, tags) ?? kind) : kind;
}

export function classifyPoint(tags: OsmTags): PointKind | undefined {
  return tags.access === 'private' ? undefined : findKind(POINT_KINDS, tags);
}
