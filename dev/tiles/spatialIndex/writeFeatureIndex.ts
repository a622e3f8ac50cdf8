import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { PbfWriter } from 'pbf';

import { readOsm } from '../../../scripts/data/sources/readOsm';
import type { SourceFiles } from '../../../scripts/data/sources/sourceFiles';
import { expandBox, getEnclosingBox, listGridCells } from '../boxes';
import { dropClosePoints } from '../lines';
import { getFeatureLayer, type MapFeature } from '../mapFeature';
import { createFeatureHandler } from './createFeatureHandler';
import { createPopulationLookup } from './createPopulationLookup';
import { writeFeature } from './featureCodec';
import { getCellFileName, INDEX_LEVELS } from './indexLevels';

/** Stores each feature unclipped in every cell that it touches, so that dash patterns match across cells. */
export async function writeFeatureIndex(sourceFiles: SourceFiles, directory: string): Promise<void> {
  const writerByFileName = new Map<string, PbfWriter>();

  function addFeature(feature: MapFeature): void {
    const box = getEnclosingBox(feature.lines);
    for (const level of INDEX_LEVELS) {
      if (feature.minZoom > level.maxZoom) continue;
      const lines = feature.lines.map((line) => dropClosePoints(line, level.minPointSpacing));
      for (const { column, row } of listGridCells(expandBox(box, level.cellMargin), level.cellSize)) {
        const fileName = getCellFileName(getFeatureLayer(feature), level, column, row);
        const writer = writerByFileName.get(fileName) ?? new PbfWriter();
        writerByFileName.set(fileName, writer);
        writeFeature(writer, { ...feature, lines }, box);
      }
    }
  }

  await readOsm(sourceFiles.osm, [
    createFeatureHandler(createPopulationLookup(sourceFiles.geonames), addFeature),
  ]);
  for (const [fileName, writer] of writerByFileName)
    writeFileSync(path.join(directory, fileName), writer.finish());
}
