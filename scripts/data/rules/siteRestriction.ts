import type { OsmTags, TagValues } from '../sources/osmTypes';

/** `secure` sites are closed throughout. `works` are often long disused, so only their haul roads are. */
export type SiteRestriction = 'secure' | 'works';

const SECURE_LAND_USES: TagValues = new Set(['military', 'port']);
const SECURE_MILITARY_USES: TagValues = new Set([
  'airfield',
  'barracks',
  'base',
  'danger_area',
  'naval_base',
  'range',
]);
const SECURE_INDUSTRIES: TagValues = new Set(['port', 'refinery']);
const WORKS_LAND_USES: TagValues = new Set(['quarry', 'landfill']);

function isSecureSite(tags: OsmTags): boolean {
  return (
    SECURE_LAND_USES.has(tags.landuse) ||
    SECURE_MILITARY_USES.has(tags.military) ||
    SECURE_INDUSTRIES.has(tags.industrial) ||
    tags.aeroway === 'aerodrome' ||
    tags.amenity === 'prison'
  );
}

/** Classifies an area whose ways are private even where they have no access tags. */
export function getSiteRestriction(tags: OsmTags): SiteRestriction | null {
  if (tags.highway !== undefined || tags.disused === 'yes' || tags.abandoned === 'yes') return null;
  if (isSecureSite(tags)) return 'secure';
  return WORKS_LAND_USES.has(tags.landuse) ? 'works' : null;
}
