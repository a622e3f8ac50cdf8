import type { LatLon } from '@/types/geo';
import type { GraphEdges, GraphNodes } from '@/types/graph';

import { createProjection, getMetresPerLonDegree, METRES_PER_DEGREE } from '../geo/projection';
import { CENTIMETRES_PER_METRE, EdgeClassBits, NodeBits, type Cell } from './cellFormat';
import { CELL_LAT_UNITS, CELL_LON_UNITS, getCellKey, UNITS_PER_DEGREE } from './cellGrid';

/** Graph index of a node that lies outside the radius. */
export const EXCLUDED_NODE = -1;

/** Relates one cell to the assembled graph. */
export interface CellMapping {
  cell: Cell;
  /** Graph index of each of the cell's nodes, then of each of its external nodes. */
  graphNodeIndexes: Int32Array;
  /** One past the graph index of the cell's last edge. */
  edgeEnd: number;
}

function allocateNodes(capacity: number): GraphNodes {
  return {
    nodeCount: 0,
    nodeX: new Float32Array(capacity),
    nodeY: new Float32Array(capacity),
    nodeElevationM: new Int16Array(capacity),
  };
}

function allocateEdges(capacity: number): GraphEdges {
  return {
    edgeCount: 0,
    edgeFrom: new Int32Array(capacity),
    edgeTo: new Int32Array(capacity),
    edgeLengthM: new Float32Array(capacity),
    edgeAscentM: new Uint16Array(capacity),
    edgeDescentM: new Uint16Array(capacity),
    edgeKind: new Uint8Array(capacity),
    edgeAccess: new Uint8Array(capacity),
    edgeFlags: new Uint16Array(capacity),
  };
}

/**
 * Copies the part of some cells that lies within a circle into one set of columns. Add the nodes of every
 * cell before any edges. The loops read only local variables, because property access is slow without a JIT.
 */
export class GraphAssembler {
  /** Index of each graph edge within its cell. */
  readonly cellEdgeIndexes: Int32Array;
  private readonly mappings = new Map<number, CellMapping>();
  private readonly nodes: GraphNodes;
  private readonly edges: GraphEdges;

  constructor(
    private readonly origin: LatLon,
    private readonly radiusM: number,
    cells: Cell[],
  ) {
    const edgeCapacity = cells.reduce((sum, cell) => sum + cell.edgeTo.length, 0);
    this.nodes = allocateNodes(cells.reduce((sum, cell) => sum + cell.nodes.length, 0));
    this.edges = allocateEdges(edgeCapacity);
    this.cellEdgeIndexes = new Int32Array(edgeCapacity);
  }

  addNodes(cell: Cell): CellMapping {
    const { LatMask, LonMask, LonShift } = NodeBits;
    const { nodeX, nodeY, nodeElevationM } = this.nodes;
    const { nodes, nodeElevationM: cellElevationM } = cell;
    const projection = createProjection(this.origin);
    const cornerX = projection.toX((cell.column * CELL_LON_UNITS) / UNITS_PER_DEGREE);
    const cornerY = projection.toY((cell.row * CELL_LAT_UNITS) / UNITS_PER_DEGREE);
    const metresPerLonUnit = getMetresPerLonDegree(this.origin.lat) / UNITS_PER_DEGREE;
    const metresPerLatUnit = METRES_PER_DEGREE / UNITS_PER_DEGREE;
    const radiusSquared = this.radiusM * this.radiusM;
    const hasElevation = cellElevationM.length > 0;
    const cellNodeCount = nodes.length;
    const graphNodeIndexes = new Int32Array(cellNodeCount + cell.externalNodeIndex.length).fill(
      EXCLUDED_NODE,
    );

    let nodeCount = this.nodes.nodeCount;
    for (let index = 0; index < cellNodeCount; index++) {
      const node = nodes[index];
      const x = cornerX + ((node >> LonShift) & LonMask) * metresPerLonUnit;
      const y = cornerY + (node & LatMask) * metresPerLatUnit;
      if (x * x + y * y > radiusSquared) continue;
      nodeX[nodeCount] = x;
      nodeY[nodeCount] = y;
      if (hasElevation) nodeElevationM[nodeCount] = cellElevationM[index];
      graphNodeIndexes[index] = nodeCount++;
    }
    this.nodes.nodeCount = nodeCount;

    const mapping = { cell, graphNodeIndexes, edgeEnd: 0 };
    this.mappings.set(getCellKey(cell), mapping);
    return mapping;
  }

  addEdges(mapping: CellMapping): void {
    this.resolveExternalNodes(mapping);
    const { EdgeCountShift } = NodeBits;
    const { KindMask, AccessShift } = EdgeClassBits;
    const { cellEdgeIndexes } = this;
    const { nodeElevationM } = this.nodes;
    const { edgeFrom, edgeTo, edgeLengthM, edgeAscentM, edgeDescentM, edgeKind, edgeAccess, edgeFlags } =
      this.edges;
    const { cell, graphNodeIndexes } = mapping;
    const {
      nodes,
      edgeTo: cellEdgeTo,
      edgeFlags: cellEdgeFlags,
      edgeLengthCm,
      edgeClass,
      edgeUndulationM,
    } = cell;
    const cellNodeCount = nodes.length;
    const metresPerCentimetre = 1 / CENTIMETRES_PER_METRE;

    let edgeCount = this.edges.edgeCount;
    for (let nodeIndex = 0, end = 0; nodeIndex < cellNodeCount; nodeIndex++) {
      const from = graphNodeIndexes[nodeIndex];
      const start = end;
      end += nodes[nodeIndex] >>> EdgeCountShift;
      if (from < 0) continue;
      for (let index = start; index < end; index++) {
        const to = graphNodeIndexes[cellEdgeTo[index]];
        if (to < 0) continue;
        const riseM = nodeElevationM[to] - nodeElevationM[from];
        const ascentM = edgeUndulationM[index] + (riseM > 0 ? riseM : 0);
        const classBits = edgeClass[index];
        edgeFrom[edgeCount] = from;
        edgeTo[edgeCount] = to;
        edgeLengthM[edgeCount] = edgeLengthCm[index] * metresPerCentimetre;
        edgeAscentM[edgeCount] = ascentM;
        edgeDescentM[edgeCount] = ascentM - riseM;
        edgeKind[edgeCount] = classBits & KindMask;
        edgeAccess[edgeCount] = classBits >> AccessShift;
        edgeFlags[edgeCount] = cellEdgeFlags[index];
        cellEdgeIndexes[edgeCount++] = index;
      }
    }
    this.edges.edgeCount = edgeCount;
    mapping.edgeEnd = edgeCount;
  }

  /** The columns, trimmed to the nodes and edges that were added. */
  getColumns(): GraphNodes & GraphEdges {
    const { nodes, edges } = this;
    return {
      nodeCount: nodes.nodeCount,
      nodeX: nodes.nodeX.subarray(0, nodes.nodeCount),
      nodeY: nodes.nodeY.subarray(0, nodes.nodeCount),
      nodeElevationM: nodes.nodeElevationM.subarray(0, nodes.nodeCount),
      edgeCount: edges.edgeCount,
      edgeFrom: edges.edgeFrom.subarray(0, edges.edgeCount),
      edgeTo: edges.edgeTo.subarray(0, edges.edgeCount),
      edgeLengthM: edges.edgeLengthM.subarray(0, edges.edgeCount),
      edgeAscentM: edges.edgeAscentM.subarray(0, edges.edgeCount),
      edgeDescentM: edges.edgeDescentM.subarray(0, edges.edgeCount),
      edgeKind: edges.edgeKind.subarray(0, edges.edgeCount),
      edgeAccess: edges.edgeAccess.subarray(0, edges.edgeCount),
      edgeFlags: edges.edgeFlags.subarray(0, edges.edgeCount),
    };
  }

  private resolveExternalNodes({ cell, graphNodeIndexes }: CellMapping): void {
    cell.externalNodeIndex.forEach((nodeIndex, index) => {
      const row = cell.row + cell.externalRowOffset[index];
      const column = cell.column + cell.externalColumnOffset[index];
      const neighbour = this.mappings.get(getCellKey({ row, column }));
      if (neighbour) graphNodeIndexes[cell.nodes.length + index] = neighbour.graphNodeIndexes[nodeIndex];
    });
  }
}
