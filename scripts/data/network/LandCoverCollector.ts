import { getCumulativeDistancesM } from '@/engine/geo/measure';
import type { LatLonTuple } from '@/types/geo';

import { getAreaCover, getWaterway, type Waterway } from '../rules/landCover';
import { isClosedWay } from '../sources/osmGeometry';
import type { OsmArea, OsmElementType, OsmHandler, OsmTags, OsmWay } from '../sources/osmTypes';
import { AreaMaskBuilder } from '../spatial/AreaMask';
import { WaterwayIndex } from './WaterwayIndex';

const WATERSIDE_DISTANCES_M: Record<Waterway | 'lake', number> = {
  river: 60,
  canal: 30,
  stream: 25,
  lake: 50,
};
/** A smaller outline is a pond or a flooded ditch. */
const MIN_LAKE_PERIMETER_M = 300;
/** Land use is often drawn block by block, leaving out the streets. */
const BUILT_UP_BUFFER_M = 25;

/** Rasterises water, woods, parks and built-up areas as they are read. */
export class LandCoverCollector implements OsmHandler {
  readonly waterways = new WaterwayIndex();
  readonly masks = {
    water: new AreaMaskBuilder(),
    canal: new AreaMaskBuilder(),
    wood: new AreaMaskBuilder(),
    park: new AreaMaskBuilder(),
    builtUp: new AreaMaskBuilder(),
  };

  acceptsElement(tags: OsmTags, type: OsmElementType): boolean {
    return type !== 'node' && (getAreaCover(tags) !== null || getWaterway(tags) !== null);
  }

  handleWay(way: OsmWay): void {
    const waterway = getWaterway(way.tags);
    if (waterway) this.addWaterway(waterway, way.points);
    else if (isClosedWay(way)) this.addArea(way.tags, [way.points]);
  }

  handleArea({ tags, outerRings, innerRings }: OsmArea): void {
    this.addArea(tags, [...outerRings, ...innerRings]);
  }

  private addWaterway(waterway: Waterway, points: LatLonTuple[]): void {
    this.masks.water.addLine(points, WATERSIDE_DISTANCES_M[waterway]);
    if (waterway === 'canal') this.masks.canal.addLine(points, WATERSIDE_DISTANCES_M.canal);
    if (waterway !== 'stream') this.waterways.addLine(points);
  }

  private addArea(tags: OsmTags, rings: LatLonTuple[][]): void {
    const cover = getAreaCover(tags);
    if (cover === 'water') {
      const shores = rings.filter(
        (ring) => getCumulativeDistancesM(ring)[ring.length - 1] >= MIN_LAKE_PERIMETER_M,
      );
      for (const shore of shores) this.masks.water.addLine(shore, WATERSIDE_DISTANCES_M.lake);
    } else if (cover) {
      this.masks[cover].addPolygon(rings);
    }
    if (cover === 'builtUp') {
      for (const ring of rings) this.masks.builtUp.addLine(ring, BUILT_UP_BUFFER_M);
    }
  }
}
