import type { LatLonTuple } from '@/types/geo';

import { getSiteRestriction, type SiteRestriction } from '../rules/siteRestriction';
import { isClosedWay } from '../sources/osmGeometry';
import type { OsmArea, OsmElementType, OsmHandler, OsmTags, OsmWay } from '../sources/osmTypes';
import { AreaMaskBuilder } from '../spatial/AreaMask';

/** Rasterises airfields, military land, docks, prisons and quarries as they are read. */
export class RestrictedSiteCollector implements OsmHandler {
  readonly masks: Record<SiteRestriction, AreaMaskBuilder> = {
    secure: new AreaMaskBuilder(),
    works: new AreaMaskBuilder(),
  };

  acceptsElement(tags: OsmTags, type: OsmElementType): boolean {
    return type !== 'node' && getSiteRestriction(tags) !== null;
  }

  handleWay(way: OsmWay): void {
    if (isClosedWay(way)) this.addSite(way.tags, [way.points]);
  }

  handleArea({ tags, outerRings, innerRings }: OsmArea): void {
    this.addSite(tags, [...outerRings, ...innerRings]);
  }

  private addSite(tags: OsmTags, rings: LatLonTuple[][]): void {
    const restriction = getSiteRestriction(tags);
    if (restriction) this.masks[restriction].addPolygon(rings);
  }
}
