import { EdgeAccess, EdgeKind } from '@/engine/graph/edgeCodes';

import type { OsmTags, TagValues } from '../sources/osmTypes';
import { isPublicRoad } from './edgeAttributes';

/** Matches one whole item of a semicolon-separated `designation`. */
const RIGHT_OF_WAY_PATTERN =
  /(^|;)\s*((public[_ ])?(footpath|bridleway|byway|right_of_way)|restricted_byway|byway_open_to_all_traffic)\s*(;|$)/i;
const OPEN_DESIGNATION_PATTERN =
  /permissive|core_path|access_land|(unclassified|public)_(highway|county_road)/i;
/** Mappers sometimes put a restriction in the name, which is all that some sources keep. */
const RESTRICTED_NAME_PATTERN =
  /\b(private|mtb|mountain bike|downhill (track|trail|course))\b|\b(closed|downhill)\)?$/i;

const GRANTED_VALUES: TagValues = new Set(['yes', 'designated', 'official', 'permissive', 'public']);
const DENIED_VALUES: TagValues = new Set([
  'no',
  'private',
  'permit',
  'military',
  'residents',
  'employees',
  'delivery',
  'emergency',
  'restricted',
  'discouraged',
  'use_sidepath',
]);
const DRIVEWAY_SERVICES: TagValues = new Set(['driveway', 'parking_aisle', 'parking', 'yard']);
const VEHICLE_ONLY_SERVICES: TagValues = new Set([
  'drive-through',
  'bus',
  'busway',
  'ferry_queue',
  'slipway',
]);
const SOLID_BARRIERS: TagValues = new Set(['wall', 'fence', 'hedge', 'retaining_wall']);

function isRightOfWay(tags: OsmTags): boolean {
  return tags.designation !== undefined && RIGHT_OF_WAY_PATTERN.test(tags.designation);
}

function hasFootPermission(tags: OsmTags): boolean {
  return GRANTED_VALUES.has(tags.foot) || isRightOfWay(tags);
}

function hasGeneralPermission(tags: OsmTags): boolean {
  if (GRANTED_VALUES.has(tags.access)) return true;
  return tags.designation !== undefined && OPEN_DESIGNATION_PATTERN.test(tags.designation);
}

export function isTaggedOpen(tags: OsmTags): boolean {
  return hasFootPermission(tags) || hasGeneralPermission(tags);
}

/** Ways that are closed to walkers unless tagged otherwise, purpose-built mountain bike trails included. */
function isForVehiclesOnly(tags: OsmTags): boolean {
  const isBikeTrail = tags['mtb:scale:imba'] !== undefined || tags['mtb:type'] === 'downhill';
  return tags.motorroad === 'yes' || VEHICLE_ONLY_SERVICES.has(tags.service) || isBikeTrail;
}

export function isPrivate(tags: OsmTags): boolean {
  return DENIED_VALUES.has(tags.access);
}

export function isDriveway(tags: OsmTags): boolean {
  return DRIVEWAY_SERVICES.has(tags.service);
}

/** Returns an EdgeAccess, or null if walking is forbidden. The checks are in order of precedence. */
export function getWayAccess(tags: OsmTags, kind: number, isInScotland: boolean): number | null {
  if (DENIED_VALUES.has(tags.foot)) return null;
  if (isRightOfWay(tags)) return EdgeAccess.RightOfWay;
  if (GRANTED_VALUES.has(tags.foot)) return EdgeAccess.Open;
  if (isPrivate(tags) || isForVehiclesOnly(tags)) return null;
  if ((tags.foot ?? tags.access) === 'customers') return EdgeAccess.Unconfirmed;
  if (isPublicRoad(kind) || kind === EdgeKind.Pavement) return EdgeAccess.Open;
  if (hasGeneralPermission(tags)) return EdgeAccess.Open;
  if (tags.name !== undefined && RESTRICTED_NAME_PATTERN.test(tags.name)) return null;
  // Scottish access rights exclude the ground around a house.
  return isInScotland && !isDriveway(tags) ? EdgeAccess.Open : EdgeAccess.Unconfirmed;
}

/** Whether a node stops a walker on a way with `wayTags`. A private gate on a public footpath does not. */
export function isBlockingBarrier(nodeTags: OsmTags, wayTags: OsmTags): boolean {
  if (nodeTags.barrier === undefined || GRANTED_VALUES.has(nodeTags.foot)) return false;
  if (nodeTags.locked === 'yes' || DENIED_VALUES.has(nodeTags.foot)) return true;
  return (isPrivate(nodeTags) || SOLID_BARRIERS.has(nodeTags.barrier)) && !hasFootPermission(wayTags);
}
