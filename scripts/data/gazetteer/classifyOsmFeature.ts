import type { StoredKind } from '@/engine/places/placeKinds';

import type { OsmTags } from '../sources/osmTypes';

type OsmPlaceClass = StoredKind | 'locality';

/** The first rule that matches wins. */
const TAG_RULES: [placeClass: OsmPlaceClass, key: string, values: string[]][] = [
  ['city', 'place', ['city']],
  ['town', 'place', ['town']],
  ['village', 'place', ['village']],
  ['suburb', 'place', ['suburb', 'quarter']],
  ['hamlet', 'place', ['hamlet', 'neighbourhood']],
  ['pub', 'amenity', ['pub']],
  ['cafe', 'amenity', ['cafe']],
  ['car_park', 'amenity', ['parking']],
  ['station', 'railway', ['station', 'halt']],
  ['hill', 'natural', ['peak', 'hill']],
  ['water', 'natural', ['water']],
  ['water', 'landuse', ['reservoir']],
  ['park', 'leisure', ['park', 'nature_reserve', 'common']],
  ['wood', 'natural', ['wood']],
  ['wood', 'landuse', ['forest']],
  ['landmark', 'tourism', ['viewpoint', 'attraction']],
  ['landmark', 'historic', ['castle', 'abbey', 'monastery', 'monument']],
  ['landmark', 'natural', ['arch', 'bay', 'beach', 'cape', 'gorge', 'saddle', 'valley']],
  ['landmark', 'waterway', ['waterfall']],
  ['landmark', 'man_made', ['lighthouse']],
  ['landmark', 'place', ['island']],
  ['locality', 'place', ['locality', 'isolated_dwelling', 'farm']],
  ['locality', 'natural', ['cave_entrance', 'cliff', 'heath', 'moor', 'ridge', 'rock']],
  ['locality', 'historic', ['archaeological_site', 'ruins']],
  ['locality', 'tourism', ['camp_site', 'hostel']],
];

const LINEAR_WATER_VALUES = ['river', 'canal', 'stream', 'ditch', 'drain', 'lock', 'wastewater'];
const RESTRICTED_ACCESS_VALUES = ['private', 'no', 'permit', 'residents', 'employees', 'staff', 'customers'];
/** Catches restricted car parks that have no access tag. */
const RESTRICTED_CAR_PARK_NAME =
  /\b(private|staff|permit|residents?|customers?|patrons|employees?|members)\b/i;

function isExcluded(placeClass: OsmPlaceClass, tags: OsmTags): boolean {
  if (placeClass === 'water') return LINEAR_WATER_VALUES.includes(tags.water ?? '');
  if (placeClass === 'station') return tags.station === 'miniature';
  if (placeClass !== 'car_park') return false;
  return (
    RESTRICTED_ACCESS_VALUES.includes(tags.access ?? '') || RESTRICTED_CAR_PARK_NAME.test(tags.name ?? '')
  );
}

/** Returns null for an element that is not a place. Only car parks may be unnamed. */
export function classifyOsmFeature(tags: OsmTags): OsmPlaceClass | null {
  if (tags.name === undefined && tags.amenity !== 'parking') return null;
  const placeClass = TAG_RULES.find(([, key, values]) => values.includes(tags[key] ?? ''))?.[0];
  return placeClass && !isExcluded(placeClass, tags) ? placeClass : null;
}

export function isGazetteerFeature(tags: OsmTags): boolean {
  return classifyOsmFeature(tags) !== null;
}
