export const EdgeKind = {
  Footpath: 0,
  Bridleway: 1,
  Track: 2,
  Cycleway: 3,
  Steps: 4,
  /** A pavement, crossing or pedestrian street. */
  Pavement: 5,
  ServiceRoad: 6,
  ResidentialStreet: 7,
  /** An unclassified road. */
  Lane: 8,
  TertiaryRoad: 9,
  BRoad: 10,
  ARoad: 11,
} as const;

export const EdgeAccess = { RightOfWay: 0, Open: 1, Unconfirmed: 2 } as const;

/** Bit mask values of `PathGraph.edgeFlags`. */
export const EdgeFlag = {
  Waterside: 1 << 0,
  Coastal: 1 << 1,
  Woodland: 1 << 2,
  Park: 1 << 3,
  BuiltUp: 1 << 4,
  Steep: 1 << 5,
  Ford: 1 << 6,
  /** An unconfirmed track or service road under 400 m that joins paths. */
  ShortLink: 1 << 7,
} as const;
