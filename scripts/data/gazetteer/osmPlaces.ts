import { classifyOsmFeature } from './classifyOsmFeature';
import type { OsmPlaceFeature } from './gazetteerInput';
import { getDisplayName, splitNames } from './placeNames';
import { createSourcePlace, type SourcePlace } from './sourcePlace';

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

function parseNumericTag(value: string | undefined): number {
  return value ? Math.max(0, parseFloat(value.replaceAll(',', '')) || 0) : 0;
}

function convertOsmFeature({ tags, lat, lon, radiusM }: OsmPlaceFeature): SourcePlace | null {
  const placeClass = classifyOsmFeature(tags);
  if (!placeClass) return null;
  const kind = placeClass === 'locality' ? 'landmark' : placeClass;
  const tagKeys = Object.keys(tags);
  const names = NAME_KEYS.filter((key) => tagKeys.includes(key))
    .flatMap((key) => splitNames(tags[key] ?? ''))
    .map((sourceName) => getDisplayName(sourceName, kind))
    .filter(Boolean);
  if (names.length === 0 && kind !== 'car_park') return null;

  return createSourcePlace(
    'osm',
    names,
    kind,
    { lat, lon },
    {
      isLocality: placeClass === 'locality',
      radiusM,
      population: parseNumericTag(tags.population),
      elevationM: parseNumericTag(tags.ele),
      translationCount: tagKeys.filter((key) => key.startsWith('name:') || key === 'wikipedia').length,
    },
  );
}

export function convertOsmFeatures(features: OsmPlaceFeature[]): SourcePlace[] {
  return features.map(convertOsmFeature).filter((place) => place !== null);
}
