import { strFromU8 } from 'fflate';

import { POSTCODE_RESOLUTION_M, type PostcodeSector } from '@/engine/places/gazetteerFormat';

import { readZipEntries } from '../../sources/readZipEntries';
import { groupBy } from '../groupBy';

/** Excludes the column headers in Code-Point Open's Doc directory. */
const DATA_FILE_PATTERN = /(^|\/)Data\/.*\.csv$/i;
/**
 * Captures the outward code, sector digit, unit, easting and northing. It skips a postcode with no known
 * position, which Code-Point Open puts at 0, 0.
 */
const ROW_PATTERN = /^"?([A-Z\d]+?) *(\d)([A-Z]{2})"?,[^,]*,0*([1-9]\d*),(\d+)/gm;

/** Parallel arrays, since an object for each of 2.6 million postcodes is slow. Units are POSTCODE_RESOLUTION_M. */
interface SectorColumns {
  outwardCode: string;
  units: string[];
  eastings: number[];
  northings: number[];
}

function parseSectors(csv: string): Map<string, SectorColumns> {
  const sectors = new Map<string, SectorColumns>();
  for (const [, outwardCode, sectorDigit, unit, eastingM, northingM] of csv.matchAll(ROW_PATTERN)) {
    const sectorKey = `${outwardCode} ${sectorDigit}`;
    let sector = sectors.get(sectorKey);
    if (!sector) {
      sector = { outwardCode, units: [], eastings: [], northings: [] };
      sectors.set(sectorKey, sector);
    }
    sector.units.push(unit);
    sector.eastings.push(Math.round(Number(eastingM) / POSTCODE_RESOLUTION_M));
    sector.northings.push(Math.round(Number(northingM) / POSTCODE_RESOLUTION_M));
  }
  return sectors;
}

function encodeDeltas(values: number[]): number[] {
  return values.map((value, index) => (index === 0 ? value : value - values[index - 1]));
}

/** Takes the postcode nearest to the median position, since the median itself can be on a moor or at sea. */
function encodeDistrictCentre(sectors: SectorColumns[]): PostcodeSector {
  const eastings = sectors.flatMap((sector) => sector.eastings);
  const northings = sectors.flatMap((sector) => sector.northings);
  const [medianEasting, medianNorthing] = [eastings, northings].map(
    (values) => Int32Array.from(values).sort()[values.length >> 1],
  );
  const offsets = eastings.map(
    (easting, index) => (easting - medianEasting) ** 2 + (northings[index] - medianNorthing) ** 2,
  );
  const centreIndex = offsets.reduce((best, offset, index) => (offset < offsets[best] ? index : best), 0);
  return ['', [eastings[centreIndex]], [northings[centreIndex]]];
}

/** Reads Code-Point Open, which has one CSV file for each postcode area. */
export function readPostcodeTable(filePath: string): Map<string, PostcodeSector> {
  const table = new Map<string, PostcodeSector>();
  for (const csv of Object.values(readZipEntries(filePath, DATA_FILE_PATTERN))) {
    const sectors = parseSectors(strFromU8(csv));
    for (const [sectorKey, { units, eastings, northings }] of sectors) {
      table.set(sectorKey, [units.join(''), encodeDeltas(eastings), encodeDeltas(northings)]);
    }
    for (const [outwardCode, district] of groupBy(sectors.values(), (sector) => sector.outwardCode)) {
      table.set(outwardCode, encodeDistrictCentre(district));
    }
  }
  return table;
}
