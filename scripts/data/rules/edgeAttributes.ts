import { EdgeKind } from '@/engine/graph/edgeCodes';

/** An edge's attributes are one integer: a byte each for its EdgeFlag bits, kind, access and EdgeTrait bits. */
const BYTE_MASK = 0xff;
const KIND_SHIFT = 8;
const ACCESS_SHIFT = 16;
const TRAIT_SHIFT = 24;

/** Attribute bits that only the compiler reads. */
export const EdgeTrait = {
  /** A bridge or tunnel, which does not follow the ground. */
  Structure: 1 << TRAIT_SHIFT,
  /** A towpath or former railway. */
  Level: 2 << TRAIT_SHIFT,
  /** A cycleway or named trail, which is a former railway if its alignment fits. */
  PossibleRailway: 4 << TRAIT_SHIFT,
  /** A driveway, parking aisle or the like. */
  Driveway: 8 << TRAIT_SHIFT,
  /** Its `sac_scale` says that it is a walk, which outranks estimates from the terrain. */
  GradedAsWalk: 16 << TRAIT_SHIFT,
  /** Its own tags admit walkers, which outranks the site that it crosses. */
  TaggedOpen: 32 << TRAIT_SHIFT,
  /** A road too fast to walk on. It is collected only to identify the pavements beside it. */
  HighSpeed: 64 << TRAIT_SHIFT,
} as const;

export function packAttributes(kind: number, access: number): number {
  return (kind << KIND_SHIFT) | (access << ACCESS_SHIFT);
}

export function getKind(attributes: number): number {
  return (attributes >> KIND_SHIFT) & BYTE_MASK;
}

export function getAccess(attributes: number): number {
  return (attributes >> ACCESS_SHIFT) & BYTE_MASK;
}

export function getFlags(attributes: number): number {
  return attributes & BYTE_MASK;
}

export function clearTraits(attributes: number): number {
  return attributes & ((1 << TRAIT_SHIFT) - 1);
}

export function replaceClass(attributes: number, kind: number, access: number): number {
  return (attributes & ~packAttributes(BYTE_MASK, BYTE_MASK)) | packAttributes(kind, access);
}

export function isPublicRoad(kind: number): boolean {
  return kind >= EdgeKind.ResidentialStreet;
}

export function isMainRoad(kind: number): boolean {
  return kind >= EdgeKind.BRoad;
}

/** Footpaths, bridleways, tracks, cycleways and steps. */
export function isOffRoad(kind: number): boolean {
  return kind <= EdgeKind.Steps;
}
