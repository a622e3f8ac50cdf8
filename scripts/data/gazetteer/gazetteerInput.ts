import type { LatLon } from '@/types/geo';

import type { OsmTags } from '../sources/osmTypes';

/** An OSM node, or the centre of a way or multipolygon. */
export interface OsmPlaceFeature extends LatLon {
  tags: OsmTags;
  /** Half the diagonal of the bounding box; 0 for a node. */
  radiusM: number;
}

export interface GazetteerInput {
  /** Every OSM element whose tags pass `isGazetteerFeature`. */
  osmFeatures: OsmPlaceFeature[];
  /** Paths of GB.zip, cities15000.zip and codepo_gb.zip; null where the source is absent. */
  geoNamesFile: string | null;
  worldCitiesFile: string | null;
  postcodesFile: string | null;
}
