import type { OsmTags } from '../sources/osmTypes';

/** Grades T3 and above, where the hands may be needed. */
const SCRAMBLE_GRADE_PATTERN = /demanding|alpine|^T[3-6]/;
const MILDEST_SCRAMBLE_GRADE = 'demanding_mountain_hiking';
const WALK_GRADE_PATTERN = /^(strolling|hiking|mountain_hiking)$/;
const SCRAMBLE_NAME_PATTERN = /\bscrambl|via ferrata|\bbad step\b|\bclimber'?s'? path\b/i;
const TIDAL_TEXT_PATTERN = /\b(tidal|low tide|tide times|quicksand)\b/i;
const WARNING_NAME_PATTERN = /\b(warning|caution|dangerous|unsafe|impassable|rockfall)\b/i;
/** A longer ford crosses an estuary or sands, not a stream. */
const MAX_FORD_LENGTH_M = 250;

function isSet(value: string | undefined): boolean {
  return value !== undefined && value !== 'no';
}

export function isFord(tags: OsmTags): boolean {
  return isSet(tags.ford) || tags.highway === 'ford';
}

export function isTunnel(tags: OsmTags): boolean {
  return isSet(tags.tunnel);
}

export function isBridge(tags: OsmTags): boolean {
  return (isSet(tags.bridge) && tags.bridge !== 'boardwalk') || tags.man_made === 'pier';
}

export function isGradedAsWalk(tags: OsmTags): boolean {
  return tags.sac_scale !== undefined && WALK_GRADE_PATTERN.test(tags.sac_scale);
}

/** Mappers give T3 to the rocky steps of some ordinary ascents, so the list of those outranks that grade. */
export function isTaggedScramble(tags: OsmTags, isListedWalk: () => boolean): boolean {
  if (isSet(tags.scramble) || isSet(tags.via_ferrata_scale) || isSet(tags.climbing)) return true;
  if (tags.sac_scale === MILDEST_SCRAMBLE_GRADE) return !isListedWalk();
  if (tags.sac_scale !== undefined) return SCRAMBLE_GRADE_PATTERN.test(tags.sac_scale);
  const isFootpath = tags.highway === 'path' || tags.highway === 'footway';
  return isFootpath && tags.name !== undefined && SCRAMBLE_NAME_PATTERN.test(tags.name);
}

export function hasWarningName(tags: OsmTags): boolean {
  return tags.name !== undefined && WARNING_NAME_PATTERN.test(tags.name);
}

function mentionsTide(text: string | undefined): boolean {
  return text !== undefined && TIDAL_TEXT_PATTERN.test(text);
}

export function isTaggedTidal(tags: OsmTags, getLengthM: () => number): boolean {
  if (isSet(tags.tidal) || tags.ford === 'tidal' || tags.hazard === 'tide') return true;
  if (isFord(tags) && getLengthM() > MAX_FORD_LENGTH_M) return true;
  // A street's name is an address ("Tidal Basin Road"), but a path's is often a warning.
  const name = tags.highway === 'residential' ? undefined : tags.name;
  return mentionsTide(name) || mentionsTide(tags.designation) || mentionsTide(tags.hazard);
}
