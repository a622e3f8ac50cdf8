import { PbfWriter } from 'pbf';

import {
  CELL_COLUMN_NAMES,
  CELL_COLUMN_TYPES,
  CENTIMETRES_PER_METRE,
  EdgeClassBits,
  FEATURE_KINDS,
  NAME_SEPARATOR,
  NodeBits,
  type CellColumnName,
} from '@/engine/graph/cellFormat';
import { CELL_LAT_UNITS, CELL_LON_UNITS } from '@/engine/graph/cellGrid';

import type { Network } from '../network/compileNetwork';
import { getAccess, getFlags, getKind } from '../rules/edgeAttributes';
import { encodeEdgeShape, roundElevation } from './encodeEdgeShape';
import { getVertexCell, type CellContents } from './partitionNetwork';

type Columns<Name extends CellColumnName> = Record<Name, number[] | Uint8Array>;

const MAX_EDGES_PER_NODE = 2 ** (32 - NodeBits.EdgeCountShift) - 1;
/** Zeros in the low bits compress well. */
const LENGTH_STEP_CM = 16;

/** Never zero, although two nodes can round to the same position. */
function quantiseLengthCm(lengthM: number): number {
  return Math.max(Math.round((lengthM * CENTIMETRES_PER_METRE) / LENGTH_STEP_CM), 1) * LENGTH_STEP_CM;
}

function getNodeColumns(
  cell: CellContents,
  { edges, elevationsM }: Network,
): Columns<'nodes' | 'nodeElevationM'> {
  let cursor = 0;
  const nodes = cell.nodeVertices.map((vertex) => {
    const start = cursor;
    while (cursor < cell.edges.length && edges.getStartVertex(cell.edges[cursor]) === vertex) cursor++;
    const edgeCount = cursor - start;
    if (edgeCount > MAX_EDGES_PER_NODE) throw new RangeError(`${edgeCount} edges start at one node`);
    const lat = edges.vertices.getLatUnits(vertex) - cell.row * CELL_LAT_UNITS;
    const lon = edges.vertices.getLonUnits(vertex) - cell.column * CELL_LON_UNITS;
    return lat | (lon << NodeBits.LonShift) | (edgeCount << NodeBits.EdgeCountShift);
  });
  const nodeElevationM = cell.nodeVertices.map((vertex) => elevationsM[vertex]);
  return {
    nodes,
    nodeElevationM: nodeElevationM.every(Number.isNaN) ? [] : nodeElevationM.map(roundElevation),
  };
}

function getEndNodeColumns(
  cell: CellContents,
  { edges }: Network,
  nodeIndexByVertex: Uint16Array,
): Columns<'edgeTo' | 'externalNodeIndex' | 'externalRowOffset' | 'externalColumnOffset'> {
  const externalNodeIndex: number[] = [];
  const externalRowOffset: number[] = [];
  const externalColumnOffset: number[] = [];
  const edgeTo = cell.edges.map((edge) => {
    const vertex = edges.getEndVertex(edge);
    const { row, column } = getVertexCell(edges.vertices, vertex);
    if (row === cell.row && column === cell.column) return nodeIndexByVertex[vertex];
    externalRowOffset.push(row - cell.row);
    externalColumnOffset.push(column - cell.column);
    externalNodeIndex.push(nodeIndexByVertex[vertex]);
    return cell.nodeVertices.length + externalNodeIndex.length - 1;
  });
  return { edgeTo, externalNodeIndex, externalRowOffset, externalColumnOffset };
}

function getEdgeColumns(
  cell: CellContents,
  { edges, elevationsM }: Network,
): Columns<'edgeLengthCm' | 'edgeUndulationM' | 'edgeClass' | 'edgeFlags' | 'shapes'> {
  const writer = new PbfWriter();
  const summaries = cell.edges.map((edge) => encodeEdgeShape(edges, edge, elevationsM, writer));
  const attributes = cell.edges.map((edge) => edges.getAttributes(edge));
  return {
    edgeLengthCm: summaries.map(({ lengthM }) => quantiseLengthCm(lengthM)),
    edgeUndulationM: summaries.map(({ undulationM }) => undulationM),
    edgeClass: attributes.map((value) => getKind(value) | (getAccess(value) << EdgeClassBits.AccessShift)),
    edgeFlags: attributes.map(getFlags),
    shapes: writer.finish(),
  };
}

function getFeatureColumns(
  { row, column, features }: CellContents,
  nodeIndexByVertex: Uint16Array,
): Columns<'featureNodeIndex' | 'featureLat' | 'featureLon' | 'featureKind' | 'featureNames'> {
  return {
    featureNodeIndex: features.map(({ vertex }) => nodeIndexByVertex[vertex]),
    featureLat: features.map(({ point }) => point.latUnits - row * CELL_LAT_UNITS),
    featureLon: features.map(({ point }) => point.lonUnits - column * CELL_LON_UNITS),
    featureKind: features.map(({ point }) => FEATURE_KINDS.indexOf(point.kind)),
    featureNames: Buffer.from(features.map(({ point }) => point.name).join(NAME_SEPARATOR)),
  };
}

/** Throws if a value does not fit the column's type, which would otherwise wrap silently. */
function encodeColumn(name: CellColumnName, values: number[] | Uint8Array): Uint8Array {
  if (!Array.isArray(values)) return values;
  const column = new CELL_COLUMN_TYPES[name](values.length);
  column.set(values);
  for (let index = 0; index < values.length; index++) {
    if (column[index] !== values[index]) throw new RangeError(`${values[index]} overflows column ${name}`);
  }
  return new Uint8Array(column.buffer);
}

/** The inverse of `decodeCell`. */
export function encodeCell(cell: CellContents, network: Network, nodeIndexByVertex: Uint16Array): Uint8Array {
  const corner = [cell.row * CELL_LAT_UNITS, cell.column * CELL_LON_UNITS];
  const columns: Columns<CellColumnName> = {
    ...getNodeColumns(cell, network),
    ...getEndNodeColumns(cell, network, nodeIndexByVertex),
    ...getEdgeColumns(cell, network),
    ...getFeatureColumns(cell, nodeIndexByVertex),
    waterSegments: network.waterways.getSegments(cell).map((units, index) => units - corner[index % 2]),
  };
  const lengths = Uint32Array.from(CELL_COLUMN_NAMES, (name) => columns[name].length);
  return Buffer.concat([
    new Uint8Array(lengths.buffer),
    ...CELL_COLUMN_NAMES.map((name) => encodeColumn(name, columns[name])),
  ]);
}
