import { classifyOsmFeature } from './classifyOsmFeature';
import type { OsmPlaceFeature } from './gazetteerInput';
import { getDisplayName, splitNames } from './placeNames';
import type { SourcePlace } from './sourcePlace';

/** The display name, then its English, Welsh, Gaelic, Irish, Scots, Cornish and informal forms. */
const NAME_KEYS = [
  'name',
  'name:en',
  'name:cy',
  'name:gd',
  'name:ga',
  'name:sco',
  'name:kw',
  'alt_name',
  'short_name',
  'loc_name',
];

function parseNumericTag(value = ''): number {
  return Math.max(0, parseFloat(value.replace(/,/g, '')) || 0);
}

function convertOsmFeature({ tags, lat, lon, radiusM }: OsmPlaceFeature): SourcePlace | null {
  const placeClass = classifyOsmFeature(tags);
  if (!placeClass) return null;
  const kind = placeClass === 'locality' ? 'landmark' : placeClass;
  const [name = '', ...otherNames] = NAME_KEYS.flatMap((key) => (tags[key] ? splitNames(tags[key]) : []))
    .map((sourceName) => getDisplayName(sourceName, kind))
    .filter(Boolean);
  if (name === '' && kind !== 'car_park') return null;

  return {
    source: 'osm',
    name,
    otherNames,
    kind,
    isLocality: placeClass === 'locality',
    lat,
    lon,
    radiusM,
    population: parseNumericTag(tags.population),
    elevationM: parseNumericTag(tags.ele),
    translationCount: Object.keys(tags).filter((key) => key.startsWith('name:') || key === 'wikipedia')
      .length,
    council: null,
  };
}

export function convertOsmFeatures(features: OsmPlaceFeature[]): SourcePlace[] {
  return features.map(convertOsmFeature).filter((place) => place !== null);
}
