import { getCellAddress, getCellKey, type CellAddress } from '@/engine/graph/cellGrid';

import { countDegrees } from '../network/Adjacency';
import type { AttachedFeature } from '../network/attachFeatures';
import type { Network } from '../network/compileNetwork';
import type { VertexList } from '../network/VertexList';

export interface CellContents extends CellAddress {
  nodeVertices: number[];
  /** The edges that start in this cell, in the order of `nodeVertices`. */
  edges: number[];
  features: AttachedFeature[];
}

interface Partition {
  cells: CellContents[];
  /** For each vertex that is a node, its index within its cell. */
  nodeIndexByVertex: Uint16Array;
}

export function getVertexCell(vertices: VertexList, vertex: number): CellAddress {
  return getCellAddress(vertices.getLatUnits(vertex), vertices.getLonUnits(vertex));
}

export function partitionNetwork({ edges, features }: Network): Partition {
  const cellsByKey = new Map<number, CellContents>();
  function getContents(vertex: number): CellContents {
    const address = getVertexCell(edges.vertices, vertex);
    let contents = cellsByKey.get(getCellKey(address));
    if (!contents) {
      contents = { row: address.row, column: address.column, nodeVertices: [], edges: [], features: [] };
      cellsByKey.set(getCellKey(address), contents);
    }
    return contents;
  }

  const degrees = countDegrees(edges);
  const nodeIndexByVertex = new Uint16Array(degrees.length);
  for (let vertex = 0; vertex < degrees.length; vertex++) {
    if (degrees[vertex] > 0) nodeIndexByVertex[vertex] = getContents(vertex).nodeVertices.push(vertex) - 1;
  }
  for (let edge = 0; edge < edges.count; edge++) getContents(edges.getStartVertex(edge)).edges.push(edge);
  for (const feature of features) {
    if (degrees[feature.vertex] > 0) getContents(feature.vertex).features.push(feature);
  }

  const cells = [...cellsByKey.values()];
  for (const cell of cells)
    cell.edges.sort((first, second) => edges.getStartVertex(first) - edges.getStartVertex(second));
  return { cells, nodeIndexByVertex };
}
