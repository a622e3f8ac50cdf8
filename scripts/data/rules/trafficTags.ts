import { EdgeKind } from '@/engine/graph/edgeCodes';

import type { OsmTags } from '../sources/osmTypes';
import { isTunnel } from './hazardTags';

/** A one-way section or slip road up to this length is part of a junction, where walkers cross. */
export const MAX_JUNCTION_LENGTH_M = 150;
/** A longer tunnel is for traffic, not a passage under a railway. */
const MAX_UNDERPASS_LENGTH_M = 150;
const MIN_HIGH_SPEED_MPH = 50;
const SIDEWALK_PATTERN = /^(yes|both|left|right|separate)$/;

export function hasSidewalk(tags: OsmTags): boolean {
  const values = [tags.sidewalk, tags['sidewalk:both'], tags['sidewalk:left'], tags['sidewalk:right']];
  return values.some((value) => value !== undefined && SIDEWALK_PATTERN.test(value));
}

export function isTrafficTunnel(tags: OsmTags, kind: number, getLengthM: () => number): boolean {
  const isRoad = kind >= EdgeKind.ServiceRoad;
  return isRoad && isTunnel(tags) && getLengthM() > MAX_UNDERPASS_LENGTH_M && !hasSidewalk(tags);
}

/** An expressway, fast dual carriageway or trunk slip road with no pavement. `foot=yes` makes one legal, not safe. */
export function isHighSpeedRoad(tags: OsmTags, kind: number, getLengthM: () => number): boolean {
  if (kind !== EdgeKind.ARoad || hasSidewalk(tags)) return false;
  if (tags.expressway === 'yes') return true;
  const isFastOneWay = tags.oneway === 'yes' && parseInt(tags.maxspeed ?? '', 10) >= MIN_HIGH_SPEED_MPH;
  return (isFastOneWay || tags.highway === 'trunk_link') && getLengthM() > MAX_JUNCTION_LENGTH_M;
}
