import type { PbfWriter } from 'pbf';

import type { EdgeList } from '../network/EdgeList';
import { VertexMark } from '../network/VertexList';
import { simplifyLine } from '../spatial/simplifyLine';

const HORIZONTAL_TOLERANCE_M = 2;
const VERTICAL_TOLERANCE_M = 2;

interface ShapeSummary {
  lengthM: number;
  /** The smaller of ascent and descent. */
  undulationM: number;
}

/** Whole metres; zero where there is no terrain data. */
export function roundElevation(elevationM: number): number {
  return Math.round(elevationM) || 0;
}

function simplifyEdge(edges: EdgeList, edge: number, elevationsM: Float32Array): number[] {
  const line = edges.listVertices(edge);
  if (line.length === 2) return line;
  const distancesM = edges.listDistancesM(edge);
  const retainedIndexes = simplifyLine(line.length, (index, first, last) => {
    if (edges.vertices.hasMark(line[index], VertexMark.ExcludedJunction)) return Infinity;
    const offsetM = edges.vertices.getDistanceToSegmentM(line[index], line[first], line[last]);
    const fraction = (distancesM[index] - distancesM[first]) / (distancesM[last] - distancesM[first]);
    const chordElevationM = elevationsM[line[first]] * (1 - fraction) + elevationsM[line[last]] * fraction;
    const elevationErrorM = Math.abs(elevationsM[line[index]] - chordElevationM) || 0;
    return Math.max(offsetM / HORIZONTAL_TOLERANCE_M, elevationErrorM / VERTICAL_TOLERANCE_M);
  });
  return retainedIndexes.map((index) => line[index]);
}

function writeDeltas(deltas: number[], writer: PbfWriter): void {
  for (const delta of deltas) writer.writeSVarint(delta);
}

/** Appends the edge's simplified shape to `writer`. The summary describes that shape, as the app will draw it. */
export function encodeEdgeShape(
  edges: EdgeList,
  edge: number,
  elevationsM: Float32Array,
  writer: PbfWriter,
): ShapeSummary {
  const { vertices } = edges;
  const line = simplifyEdge(edges, edge, elevationsM);
  const deltas: number[] = [];
  let lengthM = 0;
  let ascentM = 0;
  let descentM = 0;
  for (let index = 1; index < line.length; index++) {
    const from = line[index - 1];
    const to = line[index];
    const riseM = roundElevation(elevationsM[to]) - roundElevation(elevationsM[from]);
    lengthM += vertices.getDistanceM(from, to);
    ascentM += Math.max(riseM, 0);
    descentM += Math.max(-riseM, 0);
    if (index === line.length - 1) break;
    deltas.push(
      vertices.getLatUnits(to) - vertices.getLatUnits(from),
      vertices.getLonUnits(to) - vertices.getLonUnits(from),
      riseM,
    );
  }
  writer.writeRawMessage(writeDeltas, deltas);
  return { lengthM, undulationM: Math.min(ascentM, descentM) };
}
