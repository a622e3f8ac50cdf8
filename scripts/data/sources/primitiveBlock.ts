import { PbfReader } from 'pbf';

import type { OsmTags } from './osmTypes';

/** Field numbers from the OSM PBF schema, osmformat.proto. */
const BlockField = { StringTable: 1, Group: 2, Granularity: 17, LatOffset: 19, LonOffset: 20 } as const;
const GroupField = { Node: 1, DenseNodes: 2, Way: 3, Relation: 4 } as const;
const DenseField = { Ids: 1, Lats: 8, Lons: 9, KeysAndValues: 10 } as const;
const ElementField = { Id: 1, Keys: 2, Values: 3 } as const;
const WayField = { NodeIds: 8 } as const;
const RelationField = { Roles: 8, MemberIds: 9, MemberTypes: 10 } as const;

const WAY_MEMBER_TYPE = 1;
const DEFAULT_GRANULARITY = 100;
const NANODEGREES_PER_DEGREE = 1e9;

/** A block whose strings and groups are still encoded, so that each pass decodes only the element type that it needs. */
export interface PrimitiveBlock {
  stringTable: Uint8Array;
  granularity: number;
  latOffset: number;
  lonOffset: number;
  nodeGroups: Uint8Array[];
  wayGroups: Uint8Array[];
  relationGroups: Uint8Array[];
}

export interface RawWay {
  id: number;
  tags: OsmTags;
  nodeIds: number[];
}

export interface RawRelation {
  id: number;
  tags: OsmTags;
  wayMembers: { id: number; role: string }[];
}

type NodeVisitor = (id: number, lat: number, lon: number, tags: OsmTags | null) => void;

function addGroup(block: PrimitiveBlock, group: Uint8Array): void {
  // The schema allows one element type in each group, so the first field identifies it.
  const field = new PbfReader(group).nextField();
  if (field === GroupField.DenseNodes) block.nodeGroups.push(group);
  else if (field === GroupField.Way) block.wayGroups.push(group);
  else if (field === GroupField.Relation) block.relationGroups.push(group);
  else if (field === GroupField.Node) throw new Error('nodes must use the DenseNodes encoding');
}

function readBlockField(field: number, block: PrimitiveBlock, reader: PbfReader): void {
  if (field === BlockField.StringTable) block.stringTable = reader.readBytes();
  else if (field === BlockField.Group) addGroup(block, reader.readBytes());
  else if (field === BlockField.Granularity) block.granularity = reader.readVarint();
  else if (field === BlockField.LatOffset) block.latOffset = reader.readVarint(true);
  else if (field === BlockField.LonOffset) block.lonOffset = reader.readVarint(true);
}

export function parsePrimitiveBlock(bytes: Uint8Array): PrimitiveBlock {
  return new PbfReader(bytes).readFields<PrimitiveBlock>(readBlockField, {
    stringTable: new Uint8Array(0),
    granularity: DEFAULT_GRANULARITY,
    latOffset: 0,
    lonOffset: 0,
    nodeGroups: [],
    wayGroups: [],
    relationGroups: [],
  });
}

function readStrings({ stringTable }: PrimitiveBlock): string[] {
  return new PbfReader(stringTable).readFields<string[]>(
    (_, strings, reader) => strings.push(reader.readString()),
    [],
  );
}

function readDeltas(reader: PbfReader): number[] {
  const values = reader.readPackedSVarint();
  for (let index = 1; index < values.length; index++) values[index] += values[index - 1];
  return values;
}

function createTags(strings: string[], keys: number[], values: number[]): OsmTags {
  const tags: Record<string, string> = {};
  for (let index = 0; index < keys.length; index++) tags[strings[keys[index]]] = strings[values[index]];
  return tags;
}

/** Calls `readElement` with the reader at the start of each message; it must read up to `end`. */
function forEachMessage(groups: Uint8Array[], readElement: (reader: PbfReader, end: number) => void): void {
  for (const group of groups) {
    const reader = new PbfReader(group);
    while (reader.nextField() !== 0) readElement(reader, reader.readVarint() + reader.pos);
  }
}

/** Passes null `tags` for an untagged node, and allocates nothing for it. */
export function forEachNode(block: PrimitiveBlock, visitNode: NodeVisitor): void {
  const { granularity, latOffset, lonOffset } = block;
  const strings = readStrings(block);
  forEachMessage(block.nodeGroups, (reader, end) => {
    let ids: number[] = [];
    let lats: number[] = [];
    let lons: number[] = [];
    const keysAndValues: number[] = [];
    for (let field = reader.nextField(end); field !== 0; field = reader.nextField(end)) {
      if (field === DenseField.Ids) ids = readDeltas(reader);
      else if (field === DenseField.Lats) lats = readDeltas(reader);
      else if (field === DenseField.Lons) lons = readDeltas(reader);
      else if (field === DenseField.KeysAndValues) reader.readPackedVarint(keysAndValues);
    }
    // A zero ends each node's run of key and value pairs.
    for (let index = 0, cursor = 0; index < ids.length; index++, cursor++) {
      let tags: Record<string, string> | null = null;
      for (; cursor < keysAndValues.length && keysAndValues[cursor] !== 0; cursor += 2) {
        tags ??= {};
        tags[strings[keysAndValues[cursor]]] = strings[keysAndValues[cursor + 1]];
      }
      const lat = (latOffset + granularity * lats[index]) / NANODEGREES_PER_DEGREE;
      const lon = (lonOffset + granularity * lons[index]) / NANODEGREES_PER_DEGREE;
      visitNode(ids[index], lat, lon, tags);
    }
  });
}

export function forEachWay(block: PrimitiveBlock, visitWay: (way: RawWay) => void): void {
  const strings = readStrings(block);
  forEachMessage(block.wayGroups, (reader, end) => {
    let id = 0;
    let nodeIds: number[] = [];
    const keys: number[] = [];
    const values: number[] = [];
    for (let field = reader.nextField(end); field !== 0; field = reader.nextField(end)) {
      if (field === ElementField.Id) id = reader.readVarint(true);
      else if (field === ElementField.Keys) reader.readPackedVarint(keys);
      else if (field === ElementField.Values) reader.readPackedVarint(values);
      else if (field === WayField.NodeIds) nodeIds = readDeltas(reader);
    }
    visitWay({ id, tags: createTags(strings, keys, values), nodeIds });
  });
}

export function forEachRelation(block: PrimitiveBlock, visitRelation: (relation: RawRelation) => void): void {
  const strings = readStrings(block);
  forEachMessage(block.relationGroups, (reader, end) => {
    let id = 0;
    let memberIds: number[] = [];
    const keys: number[] = [];
    const values: number[] = [];
    const roles: number[] = [];
    const memberTypes: number[] = [];
    for (let field = reader.nextField(end); field !== 0; field = reader.nextField(end)) {
      if (field === ElementField.Id) id = reader.readVarint(true);
      else if (field === ElementField.Keys) reader.readPackedVarint(keys);
      else if (field === ElementField.Values) reader.readPackedVarint(values);
      else if (field === RelationField.Roles) reader.readPackedVarint(roles);
      else if (field === RelationField.MemberIds) memberIds = readDeltas(reader);
      else if (field === RelationField.MemberTypes) reader.readPackedVarint(memberTypes);
    }
    const wayMembers = memberIds
      .map((memberId, index) => ({ id: memberId, role: strings[roles[index]] }))
      .filter((_, index) => memberTypes[index] === WAY_MEMBER_TYPE);
    visitRelation({ id, tags: createTags(strings, keys, values), wayMembers });
  });
}
