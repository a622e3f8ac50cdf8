import type { FeatureKind, GraphFeature, PathGraph } from '@/types/graph';

/** Bit mask values that say what lies beside a node. */
export const NodeFeature = {
  View: 1 << 0,
  Sight: 1 << 1,
  /** A village, pub, café, park or wood. */
  MinorSight: 1 << 2,
  Toilets: 1 << 3,
} as const;

const RULES: Partial<Record<FeatureKind, { bit: number; maxOffsetM: number }>> = {
  summit: { bit: NodeFeature.View, maxOffsetM: 80 },
  viewpoint: { bit: NodeFeature.View, maxOffsetM: 60 },
  water: { bit: NodeFeature.Sight, maxOffsetM: 250 },
  landmark: { bit: NodeFeature.Sight, maxOffsetM: 80 },
  settlement: { bit: NodeFeature.MinorSight, maxOffsetM: 200 },
  pub: { bit: NodeFeature.MinorSight, maxOffsetM: 80 },
  cafe: { bit: NodeFeature.MinorSight, maxOffsetM: 80 },
  park: { bit: NodeFeature.MinorSight, maxOffsetM: 100 },
  wood: { bit: NodeFeature.MinorSight, maxOffsetM: 100 },
  toilets: { bit: NodeFeature.Toilets, maxOffsetM: 100 },
};

const MINOR_WATER_NAME_PATTERN =
  /\b(allt|beck|brook|burn|dike|ditch|drain|dyke|fishery|ghyll|gill|nant|race|sike|sitch|spring|stream)\b/i;

/** The graph has one kind for all water, but a stream is neither worth reaching nor a good name for a walk. */
export function isMinorWater({ kind, name }: GraphFeature): boolean {
  return kind === 'water' && MINOR_WATER_NAME_PATTERN.test(name ?? '');
}

export function indexNodeFeatures(graph: PathGraph): Uint8Array {
  const nodeFeatures = new Uint8Array(graph.nodeCount);
  graph.features.forEach((feature) => {
    const rule = RULES[feature.kind];
    if (rule && feature.offsetM <= rule.maxOffsetM && !isMinorWater(feature))
      nodeFeatures[feature.nodeIndex] |= rule.bit;
  });
  return nodeFeatures;
}
