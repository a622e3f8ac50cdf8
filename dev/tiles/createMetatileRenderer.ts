import { createCanvas, type Canvas } from '@napi-rs/canvas';

import type { SourceFiles } from '../../scripts/data/sources/sourceFiles';
import { translateBox } from './boxes';
import { createPointLabelPlacer } from './labels/createPointLabelPlacer';
import { drawLineLabel } from './labels/drawLineLabel';
import { listLabelledLines, placeLineLabels } from './labels/placeLineLabels';
import { drawPointLabel } from './labels/pointLabel';
import { drawContours, traceContours } from './layers/drawContours';
import {
  drawInlandWater,
  drawLandCover,
  drawPathsAndRailways,
  drawRoads,
  smoothNaturalFeature,
} from './layers/drawFeatures';
import { drawHeightTint, drawHillShading } from './layers/drawRelief';
import { drawSea } from './layers/drawSea';
import { sampleHeightGrid } from './layers/heightGrid';
import { getOriginPx, METATILE_SIZE_PX, type Metatile } from './metatile';
import { openTerrain } from './openTerrain';
import { readLandmasses } from './spatialIndex/landmasses';
import { openFeatureIndex } from './spatialIndex/openFeatureIndex';
import { readTerrainOverview } from './spatialIndex/terrainOverview';

export type MetatileRenderer = (metatile: Metatile) => Canvas;

export function createMetatileRenderer(indexDirectory: string, sourceFiles: SourceFiles): MetatileRenderer {
  const terrain = openTerrain(sourceFiles);
  const queryFeatures = openFeatureIndex(indexDirectory);
  const placePointLabels = createPointLabelPlacer(queryFeatures);
  const sampleOverview = readTerrainOverview(indexDirectory);
  const landmasses = readLandmasses(indexDirectory);

  return (metatile) => {
    const { zoom } = metatile;
    const features = queryFeatures('shapes', metatile).map((feature) => smoothNaturalFeature(feature, zoom));
    const grid = sampleHeightGrid(metatile, terrain, sampleOverview);
    const contours = traceContours(grid, zoom);
    const [left, top] = getOriginPx(metatile);
    const pointLabels = placePointLabels(metatile);
    const pointLabelBoxes = pointLabels.flatMap(({ boxes }) =>
      boxes.map((box) => translateBox(box, [-left, -top])),
    );
    const lineLabels = placeLineLabels(listLabelledLines(features, contours, zoom), pointLabelBoxes);

    const canvas = createCanvas(METATILE_SIZE_PX, METATILE_SIZE_PX);
    const context = canvas.getContext('2d');
    drawHeightTint(context, grid);
    drawLandCover(context, features, zoom);
    drawHillShading(context, grid, zoom);
    drawContours(context, contours);
    drawInlandWater(context, features, zoom);
    drawSea(context, metatile, landmasses, grid);
    drawPathsAndRailways(context, features, zoom);
    drawRoads(context, features, zoom);
    for (const label of lineLabels) drawLineLabel(context, label);
    for (const label of pointLabels) drawPointLabel(context, label, [left, top]);
    return canvas;
  };
}
