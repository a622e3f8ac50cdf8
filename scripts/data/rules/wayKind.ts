import { EdgeKind } from '@/engine/graph/edgeCodes';

import type { OsmTags } from '../sources/osmTypes';

/** A class that is absent, such as `motorway`, `construction` or `via_ferrata`, is never walked. */
const KIND_BY_HIGHWAY = new Map<string | undefined, number>([
  ['footway', EdgeKind.Footpath],
  ['path', EdgeKind.Footpath],
  ['bridleway', EdgeKind.Bridleway],
  ['track', EdgeKind.Track],
  ['byway', EdgeKind.Track],
  ['cycleway', EdgeKind.Cycleway],
  ['steps', EdgeKind.Steps],
  ['pedestrian', EdgeKind.Pavement],
  ['service', EdgeKind.ServiceRoad],
  ['road', EdgeKind.ServiceRoad],
  ['residential', EdgeKind.ResidentialStreet],
  ['living_street', EdgeKind.ResidentialStreet],
  ['unclassified', EdgeKind.Lane],
  ['tertiary', EdgeKind.TertiaryRoad],
  ['tertiary_link', EdgeKind.TertiaryRoad],
  ['secondary', EdgeKind.BRoad],
  ['secondary_link', EdgeKind.BRoad],
  ['primary', EdgeKind.ARoad],
  ['primary_link', EdgeKind.ARoad],
  ['trunk', EdgeKind.ARoad],
  ['trunk_link', EdgeKind.ARoad],
]);

const PAVEMENT_VALUES = new Set<string | undefined>(['sidewalk', 'sidepath', 'crossing', 'traffic_island']);

function isUnusable(tags: OsmTags): boolean {
  return tags.route === 'ferry' || tags.construction === 'yes' || tags.indoor === 'yes';
}

/** Returns an EdgeKind, or null for a way that no access tag can make walkable. */
export function getWayKind(tags: OsmTags): number | null {
  const kind = KIND_BY_HIGHWAY.get(tags.highway);
  if (kind === undefined || isUnusable(tags)) return null;
  if (kind !== EdgeKind.Footpath && kind !== EdgeKind.Cycleway) return kind;
  if (PAVEMENT_VALUES.has(tags.footway ?? tags.cycleway ?? tags.path)) return EdgeKind.Pavement;
  return tags.designation?.includes('public_bridleway') ? EdgeKind.Bridleway : kind;
}
