import { deflateSync } from 'node:zlib';

import { PbfWriter } from 'pbf';

type Tags = Record<string, string>;

export interface OsmElements {
  nodes: { id: number; lat: number; lon: number; tags?: Tags }[];
  ways: { id: number; nodeIds: number[]; tags: Tags }[];
  /** Members are ways, as in a multipolygon. */
  relations?: { id: number; members: { wayId: number; role: string }[]; tags: Tags }[];
}

/** The format's default granularity of 100 nanodegrees. */
const UNITS_PER_DEGREE = 1e7;
const WAY_MEMBER_TYPE = 1;

class StringTable {
  /** Index 0 is reserved as the delimiter of dense node tags. */
  readonly indexByString = new Map<string, number>([['', 0]]);

  getIndex = (text: string): number => {
    const index = this.indexByString.get(text) ?? this.indexByString.size;
    this.indexByString.set(text, index);
    return index;
  };
}

function encodeDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function encodeMessage(writeFields: (writer: PbfWriter) => void): Uint8Array {
  const writer = new PbfWriter();
  writeFields(writer);
  return writer.finish();
}

function encodeFileBlock(type: 'OSMHeader' | 'OSMData', payload: Uint8Array): Buffer {
  const blob = encodeMessage((writer) => {
    writer.writeVarintField(2, payload.length);
    writer.writeBytesField(3, deflateSync(payload));
  });
  const header = encodeMessage((writer) => {
    writer.writeStringField(1, type);
    writer.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function encodeDataBlock(groupField: number, encodeItems: (strings: StringTable) => Uint8Array[]): Buffer {
  const strings = new StringTable();
  const items = encodeItems(strings);
  const group = encodeMessage((writer) => items.forEach((item) => writer.writeBytesField(groupField, item)));
  const stringTable = encodeMessage((writer) => {
    for (const text of strings.indexByString.keys()) writer.writeStringField(1, text);
  });
  const block = encodeMessage((writer) => {
    writer.writeBytesField(1, stringTable);
    writer.writeBytesField(2, group);
  });
  return encodeFileBlock('OSMData', block);
}

function encodeDenseNodes(nodes: OsmElements['nodes'], strings: StringTable): Uint8Array {
  const tagIndexes = nodes.flatMap(({ tags = {} }) => [
    ...Object.entries(tags).flat().map(strings.getIndex),
    0,
  ]);
  return encodeMessage((writer) => {
    writer.writePackedSVarint(1, encodeDeltas(nodes.map((node) => node.id)));
    writer.writePackedSVarint(8, encodeDeltas(nodes.map((node) => Math.round(node.lat * UNITS_PER_DEGREE))));
    writer.writePackedSVarint(9, encodeDeltas(nodes.map((node) => Math.round(node.lon * UNITS_PER_DEGREE))));
    writer.writePackedVarint(10, tagIndexes);
  });
}

function writeIdAndTags(writer: PbfWriter, element: { id: number; tags: Tags }, strings: StringTable): void {
  writer.writeVarintField(1, element.id);
  writer.writePackedVarint(2, Object.keys(element.tags).map(strings.getIndex));
  writer.writePackedVarint(3, Object.values(element.tags).map(strings.getIndex));
}

function encodeWays(ways: OsmElements['ways'], strings: StringTable): Uint8Array[] {
  return ways.map((way) =>
    encodeMessage((writer) => {
      writeIdAndTags(writer, way, strings);
      writer.writePackedSVarint(8, encodeDeltas(way.nodeIds));
    }),
  );
}

function encodeRelations(relations: Required<OsmElements>['relations'], strings: StringTable): Uint8Array[] {
  return relations.map((relation) => {
    const roleIndexes = relation.members.map((member) => strings.getIndex(member.role));
    const memberTypes = relation.members.map(() => WAY_MEMBER_TYPE);
    return encodeMessage((writer) => {
      writeIdAndTags(writer, relation, strings);
      writer.writePackedVarint(8, roleIndexes);
      writer.writePackedSVarint(9, encodeDeltas(relation.members.map((member) => member.wayId)));
      writer.writePackedVarint(10, memberTypes);
    });
  });
}

/**
 * Encodes a small `.osm.pbf` file, with one block per element type. Each array must be in ascending
 * `id` order. Field numbers are those of OpenStreetMap's fileformat.proto and osmformat.proto.
 */
export function encodeOsmPbf({ nodes, ways, relations = [] }: OsmElements): Buffer {
  const header = encodeMessage((writer) => {
    writer.writeStringField(4, 'OsmSchema-V0.6');
    writer.writeStringField(4, 'DenseNodes');
  });
  return Buffer.concat([
    encodeFileBlock('OSMHeader', header),
    encodeDataBlock(2, (strings) => [encodeDenseNodes(nodes, strings)]),
    encodeDataBlock(3, (strings) => encodeWays(ways, strings)),
    encodeDataBlock(4, (strings) => encodeRelations(relations, strings)),
  ]);
}
