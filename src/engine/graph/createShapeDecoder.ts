import type { LatLonTuple } from '@/types/geo';
import type { GraphEdges, GraphNodes, PathGraph } from '@/types/graph';

import type { Projection } from '../geo/projection';
import type { Cell } from './cellFormat';
import { UNITS_PER_DEGREE } from './cellGrid';
import type { CellMapping } from './GraphAssembler';
import { VarintReader } from './VarintReader';

interface ShapeSource {
  columns: GraphNodes & GraphEdges;
  mappings: CellMapping[];
  cellEdgeIndexes: Int32Array;
  projection: Projection;
  hasElevation: boolean;
}

const shapeOffsetsByCell = new WeakMap<Cell, Int32Array>();

/** The byte offset of each edge's shape in `cell.shapes`, computed on first use. */
function getShapeOffsets(cell: Cell): Int32Array {
  const cachedOffsets = shapeOffsetsByCell.get(cell);
  if (cachedOffsets) return cachedOffsets;
  const offsets = new Int32Array(cell.edgeTo.length);
  const reader = new VarintReader(cell.shapes, 0);
  for (let index = 0; index < offsets.length; index++) {
    offsets[index] = reader.offset;
    const byteCount = reader.readUnsigned();
    reader.offset += byteCount;
  }
  shapeOffsetsByCell.set(cell, offsets);
  return offsets;
}

export function createShapeDecoder(source: ShapeSource): PathGraph['getEdgeShape'] {
  const { columns, mappings, cellEdgeIndexes, projection, hasElevation } = source;

  /** Rounding recovers the stored integers exactly: a unit is far coarser than a 32-bit float's error. */
  function getNodeUnits(nodeIndex: number): { latUnits: number; lonUnits: number } {
    const { lat, lon } = projection.toLatLon(columns.nodeX[nodeIndex], columns.nodeY[nodeIndex]);
    return {
      latUnits: Math.round(lat * UNITS_PER_DEGREE) | 0,
      lonUnits: Math.round(lon * UNITS_PER_DEGREE) | 0,
    };
  }

  function createShapeReader(edgeIndex: number): VarintReader {
    let mappingIndex = 0;
    while (mappings[mappingIndex].edgeEnd <= edgeIndex) mappingIndex++;
    const { cell } = mappings[mappingIndex];
    return new VarintReader(cell.shapes, getShapeOffsets(cell)[cellEdgeIndexes[edgeIndex]]);
  }

  return (edgeIndex) => {
    const from = columns.edgeFrom[edgeIndex];
    const to = columns.edgeTo[edgeIndex];
    let { latUnits, lonUnits } = getNodeUnits(from);
    const points: LatLonTuple[] = [[latUnits / UNITS_PER_DEGREE, lonUnits / UNITS_PER_DEGREE]];
    const elevation = [columns.nodeElevationM[from]];

    const reader = createShapeReader(edgeIndex);
    for (const end = reader.readUnsigned() + reader.offset; reader.offset < end;) {
      latUnits += reader.readSigned();
      lonUnits += reader.readSigned();
      points.push([latUnits / UNITS_PER_DEGREE, lonUnits / UNITS_PER_DEGREE]);
      elevation.push(elevation[elevation.length - 1] + reader.readSigned());
    }

    const endNode = getNodeUnits(to);
    points.push([endNode.latUnits / UNITS_PER_DEGREE, endNode.lonUnits / UNITS_PER_DEGREE]);
    elevation.push(columns.nodeElevationM[to]);
    return { points, elevation: hasElevation ? elevation : null };
  };
}
