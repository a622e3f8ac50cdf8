import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { FeatureLayer, MapFeature } from '../mapFeature';
import { getWorldBox, projectToMetatile, STROKE_MARGIN_PX, type Metatile } from '../metatile';
import { decodeVisibleFeatures } from './featureCodec';
import { getCellFileName, INDEX_LEVELS } from './indexLevels';

/** Lists the features that are visible in a metatile, in its own pixel coordinates. */
export type FeatureQuery = (layer: FeatureLayer, metatile: Metatile) => MapFeature[];

export function openFeatureIndex(directory: string): FeatureQuery {
  const fileNames = new Set(readdirSync(directory));
  return (layer, metatile) => {
    const { zoom, column, row } = metatile;
    const level = INDEX_LEVELS.find(({ maxZoom }) => zoom <= maxZoom)!;
    const zoomOffset = zoom - level.minZoom;
    const fileName = getCellFileName(layer, level, column >> zoomOffset, row >> zoomOffset);
    if (!fileNames.has(fileName)) return [];
    const bytes = readFileSync(path.join(directory, fileName));
    const features = decodeVisibleFeatures(bytes, zoom, getWorldBox(metatile, STROKE_MARGIN_PX));
    return features.map((feature) => ({ ...feature, lines: projectToMetatile(feature.lines, metatile) }));
  };
}
