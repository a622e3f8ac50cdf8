import { getCumulativeDistancesM } from '@/engine/geo/measure';
import { sampleLine } from '@/engine/geo/sampleLine';
import type { LatLon, LatLonTuple } from '@/types/geo';
import type { FeatureKind } from '@/types/graph';

import { getFeatureKind } from '../rules/featureKind';
import { getEnclosingCircle } from '../sources/osmGeometry';
import type { OsmArea, OsmHandler, OsmNode, OsmTags, OsmWay } from '../sources/osmTypes';
import { toUnits } from '../spatial/units';

const OUTLINE_SAMPLE_SPACING_M = 700;

export interface FeaturePoint {
  kind: FeatureKind;
  /** Empty if the feature has none. */
  name: string;
  latUnits: number;
  lonUnits: number;
}

/** One point of `outline` for each 700 m of it. */
function sampleOutline(outline: LatLonTuple[]): LatLon[] {
  const sampleCount = Math.round(
    getCumulativeDistancesM(outline)[outline.length - 1] / OUTLINE_SAMPLE_SPACING_M,
  );
  const fractions = Array.from({ length: sampleCount }, (_, index) => (index + 0.5) / sampleCount);
  return sampleLine(outline, fractions).map(({ position }) => position);
}

/** Reduces each feature to one point, or to several for a lake, river, wood or park. */
export class FeatureCollector implements OsmHandler {
  readonly points: FeaturePoint[] = [];

  acceptsElement(tags: OsmTags): boolean {
    return getFeatureKind(tags) !== null;
  }

  handleNode(node: OsmNode): void {
    this.addFeature(node.tags, [[[node.lat, node.lon]]]);
  }

  handleWay({ tags, points }: OsmWay): void {
    this.addFeature(tags, [points]);
  }

  handleArea({ tags, outerRings }: OsmArea): void {
    this.addFeature(tags, outerRings);
  }

  private addFeature(tags: OsmTags, outlines: LatLonTuple[][]): void {
    const kind = getFeatureKind(tags);
    if (kind === null) return;
    const name = (tags.name ?? '').replace(/\s+/g, ' ').trim();
    const isExtensive = kind === 'water' || kind === 'wood' || kind === 'park';
    const positions = isExtensive ? outlines.flatMap(sampleOutline) : [];
    // The centre of a river's bounding box can be far from the river.
    if (kind !== 'water' || positions.length === 0) positions.push(getEnclosingCircle(outlines.flat()));
    for (const { lat, lon } of positions) {
      this.points.push({ kind, name, latUnits: toUnits(lat), lonUnits: toUnits(lon) });
    }
  }
}
