import { isGazetteerFeature } from '../gazetteer/classifyOsmFeature';
import type { OsmPlaceFeature } from '../gazetteer/gazetteerInput';
import { getEnclosingCircle } from '../sources/osmGeometry';
import type { OsmArea, OsmHandler, OsmNode, OsmTags, OsmWay } from '../sources/osmTypes';

/** Collects the gazetteer's input during the same read as the paths. */
export class PlaceCollector implements OsmHandler {
  readonly features: OsmPlaceFeature[] = [];

  acceptsElement(tags: OsmTags): boolean {
    return isGazetteerFeature(tags);
  }

  handleNode({ tags, lat, lon }: OsmNode): void {
    this.features.push({ tags, lat, lon, radiusM: 0 });
  }

  handleWay({ tags, points }: OsmWay): void {
    this.features.push({ tags, ...getEnclosingCircle(points) });
  }

  handleArea({ tags, outerRings }: OsmArea): void {
    this.features.push({ tags, ...getEnclosingCircle(outerRings.flat()) });
  }
}
