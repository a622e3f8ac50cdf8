import { PbfReader, type PbfWriter } from 'pbf';

import { intersectsBox } from '../boxes';
import { MIN_ZOOMS, type MapFeature, type MapFeatureKind } from '../mapFeature';
import type { Box, Point } from '../mercator';

const KINDS = Object.keys(MIN_ZOOMS) as MapFeatureKind[];

function writeLine(writer: PbfWriter, line: Point[], box: Box): void {
  writer.writeVarint(line.length);
  let previous: Point = [box[0], box[1]];
  for (const point of line) {
    writer.writeSVarint(point[0] - previous[0]);
    writer.writeSVarint(point[1] - previous[1]);
    previous = point;
  }
}

function readLine(reader: PbfReader, box: Box): Point[] {
  const line: Point[] = [];
  let point: Point = [box[0], box[1]];
  for (let remainingCount = reader.readVarint(); remainingCount > 0; remainingCount--) {
    point = [point[0] + reader.readSVarint(), point[1] + reader.readSVarint()];
    line.push(point);
  }
  return line;
}

function writeRecord({ feature, box }: { feature: MapFeature; box: Box }, writer: PbfWriter): void {
  writer.writeVarint(feature.minZoom);
  for (const value of [box[0], box[1], box[2] - box[0], box[3] - box[1]]) writer.writeVarint(value);
  writer.writeVarint(KINDS.indexOf(feature.kind));
  writer.writeString(feature.label);
  writer.writeVarint(feature.importance);
  for (const line of feature.lines) writeLine(writer, line, box);
}

function readBox(reader: PbfReader): Box {
  const minX = reader.readVarint();
  const minY = reader.readVarint();
  return [minX, minY, minX + reader.readVarint(), minY + reader.readVarint()];
}

/** A record starts with its length, `minZoom` and `box`, so that a query can skip it without decoding it. */
export function writeFeature(writer: PbfWriter, feature: MapFeature, box: Box): void {
  writer.writeRawMessage(writeRecord, { feature, box });
}

export function decodeVisibleFeatures(bytes: Uint8Array, zoom: number, viewBox: Box): MapFeature[] {
  const reader = new PbfReader(bytes);
  const features: MapFeature[] = [];
  while (reader.pos < reader.length) {
    const endOffset = reader.readVarint() + reader.pos;
    const minZoom = reader.readVarint();
    const box = readBox(reader);
    if (minZoom <= zoom && intersectsBox(box, viewBox)) {
      const kind = KINDS[reader.readVarint()];
      const feature: MapFeature = {
        kind,
        minZoom,
        label: reader.readString(),
        importance: reader.readVarint(),
        lines: [],
      };
      while (reader.pos < endOffset) feature.lines.push(readLine(reader, box));
      features.push(feature);
    }
    reader.pos = endOffset;
  }
  return features;
}
