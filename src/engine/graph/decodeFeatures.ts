import { strFromU8 } from 'fflate';

import type { GraphFeature, GraphNodes } from '@/types/graph';

import type { Projection } from '../geo/projection';
import { FEATURE_KINDS, NAME_SEPARATOR } from './cellFormat';
import { CELL_LAT_UNITS, CELL_LON_UNITS, UNITS_PER_DEGREE } from './cellGrid';
import { EXCLUDED_NODE, type CellMapping } from './GraphAssembler';

/** The features of one cell whose nodes are in the graph. */
export function decodeFeatures(
  mapping: CellMapping,
  nodes: GraphNodes,
  projection: Projection,
): GraphFeature[] {
  const { cell, graphNodeIndexes } = mapping;
  const names = strFromU8(cell.featureNames).split(NAME_SEPARATOR);
  const idPrefix = `${cell.row}/${cell.column}/`;
  const features: GraphFeature[] = [];
  for (let index = 0; index < cell.featureKind.length; index++) {
    const nodeIndex = graphNodeIndexes[cell.featureNodeIndex[index]];
    if (nodeIndex === EXCLUDED_NODE) continue;
    const lat = (cell.row * CELL_LAT_UNITS + cell.featureLat[index]) / UNITS_PER_DEGREE;
    const lon = (cell.column * CELL_LON_UNITS + cell.featureLon[index]) / UNITS_PER_DEGREE;
    features.push({
      id: idPrefix + index,
      kind: FEATURE_KINDS[cell.featureKind[index]],
      name: names[index] || null,
      lat,
      lon,
      nodeIndex,
      offsetM: Math.hypot(
        projection.toX(lon) - nodes.nodeX[nodeIndex],
        projection.toY(lat) - nodes.nodeY[nodeIndex],
      ),
    });
  }
  return features;
}
