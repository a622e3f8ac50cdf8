import { EdgeFlag, EdgeKind } from '@/engine/graph/edgeCodes';

import type { OsmTags } from '../sources/osmTypes';
import { getWayAccess, isDriveway, isTaggedOpen } from './access';
import { EdgeTrait, isOffRoad, isPublicRoad, packAttributes } from './edgeAttributes';
import {
  hasWarningName,
  isBridge,
  isFord,
  isGradedAsWalk,
  isTaggedScramble,
  isTaggedTidal,
  isTunnel,
} from './hazardTags';
import { hasSidewalk, isHighSpeedRoad, isTrafficTunnel } from './trafficTags';
import { getWayKind } from './wayKind';

const LEVEL_NAME_PATTERN = /\b(tow(ing)? ?path|railway (path|walk|line|trail)|(old|disused) railway)\b/i;
const POSSIBLE_RAILWAY_NAME_PATTERN = /\b(trail|line|greenway|railway|tramway|link|track)\b/i;
const FORMER_RAILWAY_PATTERN = /^(abandoned|disused|dismantled|razed)$/;

/** What the rules need from a way's geometry. The functions are lazy, because few ways need them. */
export interface WayContext {
  getLengthM(): number;
  /** Whether the whole way lies in `WALKING_ROUTE_ZONES`. */
  isListedWalk(): boolean;
  isInScotland: boolean;
}

/** Whether the tags or name describe a scramble, a tidal crossing or another danger. */
export function isTaggedHazard(tags: OsmTags, { getLengthM, isListedWalk }: WayContext): boolean {
  if (isTaggedScramble(tags, isListedWalk) || isTaggedTidal(tags, getLengthM)) return true;
  const kind = getWayKind(tags);
  return kind !== null && isOffRoad(kind) && hasWarningName(tags);
}

function getAlignmentTrait(tags: OsmTags, kind: number): number {
  if (!isOffRoad(kind) || kind === EdgeKind.Steps || tags.incline !== undefined) return 0;
  const name = tags.name ?? '';
  if (LEVEL_NAME_PATTERN.test(name) || tags.towpath === 'yes') return EdgeTrait.Level;
  if (FORMER_RAILWAY_PATTERN.test(tags.railway ?? '')) return EdgeTrait.Level;
  return kind === EdgeKind.Cycleway || POSSIBLE_RAILWAY_NAME_PATTERN.test(name)
    ? EdgeTrait.PossibleRailway
    : 0;
}

/** Returns the packed attributes of a walkable way, or null for a way that must stay out of the network. */
export function classifyWay(tags: OsmTags, context: WayContext): number | null {
  const { getLengthM, isInScotland } = context;
  const kind = getWayKind(tags);
  if (kind === null) return null;
  const access = getWayAccess(tags, kind, isInScotland);
  if (access === null) return null;
  if (isTaggedHazard(tags, context) || isTrafficTunnel(tags, kind, getLengthM)) return null;

  let attributes = packAttributes(kind, access) | getAlignmentTrait(tags, kind);
  if (isFord(tags)) attributes |= EdgeFlag.Ford;
  if (isPublicRoad(kind) && hasSidewalk(tags)) attributes |= EdgeFlag.BuiltUp;
  if (isBridge(tags) || isTunnel(tags)) attributes |= EdgeTrait.Structure;
  if (isDriveway(tags)) attributes |= EdgeTrait.Driveway;
  if (isGradedAsWalk(tags)) attributes |= EdgeTrait.GradedAsWalk;
  if (!isPublicRoad(kind) && isTaggedOpen(tags)) attributes |= EdgeTrait.TaggedOpen;
  if (isHighSpeedRoad(tags, kind, getLengthM)) attributes |= EdgeTrait.HighSpeed;
  return attributes;
}
