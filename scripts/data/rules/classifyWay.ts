import { EdgeFlag, EdgeKind } from '@/engine/graph/edgeCodes';

import type { OsmTags } from '../sources/osmTypes';
import { getWayAccess, isDriveway } from './access';
import { EdgeTrait, isMainRoad, isOffRoad, isPublicRoad, packAttributes } from './edgeAttributes';
import {
  hasWarningName,
  isBridge,
  isFord,
  isGradedAsWalk,
  isTaggedScramble,
  isTaggedTidal,
  isTunnel,
} from './hazardTags';
import { getWayKind } from './wayKind';

const LEVEL_NAME_PATTERN = /\b(tow(ing)? ?path|railway (path|walk|line|trail)|(old|disused) railway)\b/i;
const POSSIBLE_RAILWAY_NAME_PATTERN = /\b(trail|line|greenway|railway|tramway|link|track)\b/i;
const FORMER_RAILWAY_PATTERN = /^(abandoned|disused|dismantled|razed)$/;
const SIDEWALK_PATTERN = /^(yes|both|left|right|separate)$/;
/** A longer tunnel on a main road is a traffic tunnel, not a passage under a railway. */
const MAX_MAIN_ROAD_TUNNEL_M = 150;

interface WayContext {
  /** Lazy, because only fords and tunnels need it. */
  getLengthM(): number;
  isInScotland: boolean;
}

function hasSidewalk(tags: OsmTags): boolean {
  const values = [tags.sidewalk, tags['sidewalk:both'], tags['sidewalk:left'], tags['sidewalk:right']];
  return values.some((value) => value !== undefined && SIDEWALK_PATTERN.test(value));
}

function isTrafficTunnel(tags: OsmTags, kind: number, getLengthM: () => number): boolean {
  return isMainRoad(kind) && isTunnel(tags) && getLengthM() > MAX_MAIN_ROAD_TUNNEL_M && !hasSidewalk(tags);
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
export function classifyWay(tags: OsmTags, { getLengthM, isInScotland }: WayContext): number | null {
  const kind = getWayKind(tags);
  if (kind === null) return null;
  const access = getWayAccess(tags, kind, isInScotland);
  if (access === null) return null;
  if (isTaggedScramble(tags) || isTaggedTidal(tags, getLengthM) || isTrafficTunnel(tags, kind, getLengthM))
    return null;
  if (isOffRoad(kind) && hasWarningName(tags)) return null;

  let attributes = packAttributes(kind, access) | getAlignmentTrait(tags, kind);
  if (isFord(tags)) attributes |= EdgeFlag.Ford;
  if (isPublicRoad(kind) && hasSidewalk(tags)) attributes |= EdgeFlag.BuiltUp;
  if (isBridge(tags) || isTunnel(tags)) attributes |= EdgeTrait.Structure;
  if (isDriveway(tags)) attributes |= EdgeTrait.Driveway;
  if (isGradedAsWalk(tags)) attributes |= EdgeTrait.GradedAsWalk;
  return attributes;
}
