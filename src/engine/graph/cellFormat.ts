import type { CellAddress } from './cellGrid';

/**
 * The columns of a cell, in stored order: widest first, so that each is aligned without padding. A block is
 * the length of every column as a 32-bit word, then the columns, so it is read through views with no parsing.
 * Coordinates are relative to the cell's south-west corner.
 */
export const CELL_COLUMN_TYPES = {
  /** Bit fields; see `NodeBits`. */
  nodes: Int32Array,
  /** Empty where there is no terrain data. */
  nodeElevationM: Int16Array,
  /** Edges are sorted by start node. Values from `nodes.length` upwards refer to the external nodes. */
  edgeTo: Uint16Array,
  edgeLengthCm: Uint16Array,
  /** Index, within its own cell, of each end node that lies in a neighbouring cell. */
  externalNodeIndex: Uint16Array,
  featureNodeIndex: Uint16Array,
  featureLat: Int16Array,
  featureLon: Int16Array,
  /** River and canal centre lines: start latitude, start longitude, end latitude, end longitude. */
  waterSegments: Int16Array,
  externalRowOffset: Int8Array,
  externalColumnOffset: Int8Array,
  /** Bit fields; see `EdgeClassBits`. */
  edgeClass: Uint8Array,
  edgeFlags: Uint8Array,
  /** The smaller of ascent and descent. The end nodes' elevations give the other. */
  edgeUndulationM: Uint8Array,
  /** Indexes into `FEATURE_KINDS`. */
  featureKind: Uint8Array,
  /** UTF-8, joined by `NAME_SEPARATOR`. */
  featureNames: Uint8Array,
  /** For each edge, a byte count, then latitude, longitude and elevation deltas of its interior points, as varints. */
  shapes: Uint8Array,
} as const;

export type CellColumnName = keyof typeof CELL_COLUMN_TYPES;
type CellColumns = { [Name in CellColumnName]: (typeof CELL_COLUMN_TYPES)[Name]['prototype'] };

export const CELL_COLUMN_NAMES = Object.keys(CELL_COLUMN_TYPES) as CellColumnName[];

/** Latitude (12 bits), longitude (13 bits) and the number of edges that start at the node (7 bits). */
export const NodeBits = { LatMask: 0xfff, LonShift: 12, LonMask: 0x1fff, EdgeCountShift: 25 } as const;

/** EdgeKind (4 bits) and EdgeAccess. */
export const EdgeClassBits = { KindMask: 0xf, AccessShift: 4 } as const;

export const FEATURE_KINDS = [
  'pub',
  'cafe',
  'car_park',
  'toilets',
  'station',
  'summit',
  'viewpoint',
  'settlement',
  'water',
  'wood',
  'park',
  'landmark',
] as const;

export const NAME_SEPARATOR = '\n';
export const CENTIMETRES_PER_METRE = 100;

export interface Cell extends CellAddress, CellColumns {}

export function decodeCell(address: CellAddress, block: Uint8Array): Cell {
  const buffer = block.buffer as ArrayBuffer;
  const lengths = new Uint32Array(buffer, block.byteOffset, CELL_COLUMN_NAMES.length);
  const columns: Partial<Record<CellColumnName, ArrayBufferView>> = {};
  let offset = block.byteOffset + lengths.byteLength;
  CELL_COLUMN_NAMES.forEach((name, index) => {
    const column = new CELL_COLUMN_TYPES[name](buffer, offset, lengths[index]);
    columns[name] = column;
    offset += column.byteLength;
  });
  return { ...address, ...(columns as CellColumns) };
}
