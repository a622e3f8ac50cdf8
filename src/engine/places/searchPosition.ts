import { parseGridReference } from '@/engine/geo/gridReference';
import type { LatLon } from '@/types/geo';
import type { PlaceKind, PlaceSearchResult } from '@/types/places';

import { formatCoordinates, parseCoordinates } from './coordinates';
import { isInUk } from './isInUk';
import type { Gazetteer } from './openGazetteer';
import { findUnitPosition, isCrownDependencyPostcode, parsePostcode, type Postcode } from './postcodes';
import { NOT_FOUND, OUTSIDE_UK, toSingleResult } from './searchResults';

const INTRODUCTION_PATTERN =
  /^\s*(?:the\s+)?(?:os\s+)?(?:post\s?code|(?:grid|map)(?:\s*ref(?:erence)?)?|n?gr|co-?ord(?:inate)?s|gps)\b[.:]?/i;

async function createPositionResult(
  gazetteer: Gazetteer,
  kind: PlaceKind,
  name: string,
  position: LatLon,
): Promise<PlaceSearchResult> {
  if (!(await isInUk(gazetteer, position))) return OUTSIDE_UK;
  return toSingleResult({ ...position, kind, name, label: name, county: null, radiusM: 0 });
}

async function searchPostcode(gazetteer: Gazetteer, postcode: Postcode): Promise<PlaceSearchResult> {
  if (isCrownDependencyPostcode(postcode)) return OUTSIDE_UK;
  const sector = await gazetteer.postcodes.get(postcode.sectorKey);
  const position = sector && findUnitPosition(sector, postcode.unit);
  if (!position) return NOT_FOUND;
  return createPositionResult(gazetteer, 'postcode', postcode.sectorKey + postcode.unit, position);
}

/** Resolves a grid reference, a postcode or coordinates. Returns null if `text` has none of those forms. */
export async function searchPosition(gazetteer: Gazetteer, text: string): Promise<PlaceSearchResult | null> {
  const positionText = text.replace(INTRODUCTION_PATTERN, '').replace(/^[\s"'“‘(]+|[\s.,!?"'”’)]+$/g, '');

  const grid = parseGridReference(positionText);
  if (grid) return createPositionResult(gazetteer, 'grid_reference', grid.reference, grid.position);

  const postcode = parsePostcode(positionText);
  if (postcode) return searchPostcode(gazetteer, postcode);

  const position = parseCoordinates(positionText);
  return position && createPositionResult(gazetteer, 'coordinates', formatCoordinates(position), position);
}
