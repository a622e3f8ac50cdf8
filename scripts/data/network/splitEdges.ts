import type { EdgeList } from './EdgeList';
import { MAX_SEGMENT_LENGTH_M } from './WayCollector';

/** Gives starts and turning points a node nearby. A cut falls on a vertex, so an edge may be one segment longer. */
const TARGET_EDGE_LENGTH_M = 400;
/** Three pieces make a self-loop an ordinary cycle, with no parallel edges. */
const MIN_LOOP_PIECE_COUNT = 3;

export function splitAtVertices(edges: EdgeList, isSplitVertex: (vertex: number) => boolean): EdgeList {
  const result = edges.createEmpty();
  for (let edge = 0; edge < edges.count; edge++) {
    const lastIndex = edges.getLastIndex(edge);
    for (let start = edges.getFirstIndex(edge), index = start + 1; index <= lastIndex; index++) {
      if (index < lastIndex && !isSplitVertex(edges.getVertex(index))) continue;
      result.add(start, index, edges.getAttributes(edge));
      start = index;
    }
  }
  return result;
}

export function splitAtJunctions(ways: EdgeList): EdgeList {
  const useCounts = new Uint8ClampedArray(ways.vertices.count);
  for (let index = 0; index < ways.sequence.length; index++) useCounts[ways.getVertex(index)]++;
  return splitAtVertices(ways, (vertex) => useCounts[vertex] > 1);
}

function getPieceCount(lengthM: number, isLoop: boolean): number {
  const isTooLong = lengthM > TARGET_EDGE_LENGTH_M + MAX_SEGMENT_LENGTH_M;
  return Math.max(
    isTooLong ? Math.ceil(lengthM / TARGET_EDGE_LENGTH_M) : 1,
    isLoop ? MIN_LOOP_PIECE_COUNT : 1,
  );
}

/** Cuts long edges and self-loops into pieces of about equal length. */
export function splitLongEdges(edges: EdgeList): EdgeList {
  const result = edges.createEmpty();
  function addPiece(edge: number, firstIndex: number, lastIndex: number): void {
    const isLoop = edges.getVertex(firstIndex) === edges.getVertex(lastIndex);
    if (!isLoop) result.add(firstIndex, lastIndex, edges.getAttributes(edge));
  }

  for (let edge = 0; edge < edges.count; edge++) {
    const lengthM = edges.getLengthM(edge);
    const isLoop = edges.getStartVertex(edge) === edges.getEndVertex(edge);
    const pieceCount = getPieceCount(lengthM, isLoop);
    const lastIndex = edges.getLastIndex(edge);
    let start = edges.getFirstIndex(edge);
    let distanceM = 0;
    for (let piece = 1, index = start + 1; piece < pieceCount && index < lastIndex; index++) {
      distanceM += edges.getSegmentLengthM(index - 1);
      if (distanceM < (lengthM * piece) / pieceCount) continue;
      addPiece(edge, start, index);
      start = index;
      piece++;
    }
    addPiece(edge, start, lastIndex);
  }
  return result;
}
