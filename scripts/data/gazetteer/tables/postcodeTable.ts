import { strFromU8 } from 'fflate';

import { POSTCODE_RESOLUTION_M, type PostcodeSector } from '@/engine/places/gazetteerFormat';
import { parsePostcode, type Postcode } from '@/engine/places/postcodes';

import { readZipEntries } from '../../sources/readZipEntries';
import { groupBy } from '../groupBy';

/** Excludes the column headers in Code-Point Open's Doc directory. */
const DATA_FILE_PATTERN = /(^|\/)Data\/.*\.csv$/i;
const USED_COLUMN_COUNT = 4;

/** Coordinates are in units of POSTCODE_RESOLUTION_M. */
interface PostcodePoint {
  postcode: Postcode;
  easting: number;
  northing: number;
}

function parsePostcodePoints(csv: string): PostcodePoint[] {
  const points: PostcodePoint[] = [];
  for (const line of csv.replaceAll('"', '').split('\n')) {
    const [text, , eastingM, northingM] = line.split(',', USED_COLUMN_COUNT);
    const postcode = parsePostcode(text);
    const easting = Math.round(Number(eastingM) / POSTCODE_RESOLUTION_M);
    const northing = Math.round(Number(northingM) / POSTCODE_RESOLUTION_M);
    // Code-Point Open puts a postcode with no known position at 0, 0.
    if (postcode?.unit && easting > 0 && northing > 0) points.push({ postcode, easting, northing });
  }
  return points;
}

function encodeDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

/** The postcode nearest to the median position: unlike the median itself, it is never on a moor or at sea. */
function findCentralPoint(points: PostcodePoint[]): PostcodePoint {
  const getMedian = (values: number[]): number => Int32Array.from(values).sort()[values.length >> 1];
  const easting = getMedian(points.map((point) => point.easting));
  const northing = getMedian(points.map((point) => point.northing));
  const getOffset = (point: PostcodePoint): number =>
    (point.easting - easting) ** 2 + (point.northing - northing) ** 2;
  return points.reduce((best, point) => (getOffset(point) < getOffset(best) ? point : best));
}

/** Reads Code-Point Open, which has one CSV file for each postcode area. */
export function readPostcodeTable(filePath: string): Map<string, PostcodeSector> {
  const table = new Map<string, PostcodeSector>();
  for (const csv of Object.values(readZipEntries(filePath, DATA_FILE_PATTERN))) {
    const points = parsePostcodePoints(strFromU8(csv));
    for (const [sectorKey, sector] of groupBy(points, ({ postcode }) => postcode.sectorKey)) {
      table.set(sectorKey, [
        sector.map(({ postcode }) => postcode.unit).join(''),
        encodeDeltas(sector.map(({ easting }) => easting)),
        encodeDeltas(sector.map(({ northing }) => northing)),
      ]);
    }
    for (const [outwardCode, district] of groupBy(points, ({ postcode }) => postcode.outwardCode)) {
      const { easting, northing } = findCentralPoint(district);
      table.set(outwardCode, ['', [easting], [northing]]);
    }
  }
  return table;
}
