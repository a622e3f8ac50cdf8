import type { StoredKind } from '@/engine/places/placeKinds';

import type { Council } from './councils';
import { getDisplayName, splitNames } from './placeNames';
import type { GeoNamesRow } from './readGeoNames';
import type { SourcePlace } from './sourcePlace';

/** See https://www.geonames.org/export/codes.html. */
const FEATURE_CODES: [kind: StoredKind, codes: string][] = [
  ['hamlet', 'PPL PPLL PPLS PPLF PPLCH'],
  ['village', 'PPLA PPLA2 PPLA3 PPLA4 PPLC'],
  ['suburb', 'PPLX'],
  ['hill', 'HLL HLLS MT MTS PK RDGE UPLD'],
  ['water', 'LK LKS RSV PND PNDS LGN'],
  ['wood', 'FRST RESF'],
  ['park', 'PRK CMN RESN RESW GDN HTH'],
  ['station', 'RSTN RSTP MTRO'],
  ['landmark', 'BAY BCH CAPE CAVE CLF COVE FJD FLLS GRGE HDLD ISL MOOR PASS PEN PT RK RKS VAL'],
  ['landmark', 'ANS BDG CSTL HSEC HSTS LTHSE MNMT MSTY PAL RUIN'],
];
const KIND_BY_FEATURE_CODE = new Map(
  FEATURE_CODES.flatMap(([kind, codes]) => codes.split(' ').map((code) => [code, kind])),
);
const PARISH_FEATURE_CODES = ['ADM3', 'ADM4'];
const MIN_POPULATION = { town: 8000, village: 200 };

function getParishKey(row: GeoNamesRow): string {
  return `${row.councilCode} ${row.name}`;
}

/** GeoNames has one code for most settlements, so their size comes from population and parish status. */
function classifyRow(row: GeoNamesRow, parishKeys: Set<string>): StoredKind | undefined {
  const kind = KIND_BY_FEATURE_CODE.get(row.featureCode);
  if (kind !== 'hamlet' && kind !== 'village') return kind;
  if (row.population >= MIN_POPULATION.town) return 'town';
  return row.population >= MIN_POPULATION.village || parishKeys.has(getParishKey(row)) ? 'village' : kind;
}

export function convertGeoNamesRows(rows: GeoNamesRow[], councils: Council[]): SourcePlace[] {
  const councilNames = new Map(councils.map(({ code, name }) => [code, name]));
  const parishKeys = new Set(
    rows.filter((row) => PARISH_FEATURE_CODES.includes(row.featureCode)).map(getParishKey),
  );

  return rows.flatMap((row): SourcePlace[] => {
    const kind = classifyRow(row, parishKeys);
    if (!kind) return [];
    const [name, ...otherNames] = [row.name, ...row.alternateNames]
      .flatMap(splitNames)
      .map((sourceName) => getDisplayName(sourceName, kind));
    if (!name) return [];
    const { lat, lon, population, elevationM } = row;
    return [
      {
        source: 'geonames',
        name,
        // A station's alternate names are "Gare de X" and the like, which say nothing of its fame.
        otherNames: kind === 'station' ? [] : otherNames,
        translationCount: kind === 'station' ? 0 : row.translationCount,
        kind,
        isLocality: false,
        lat,
        lon,
        radiusM: 0,
        population,
        elevationM,
        council: councilNames.get(row.councilCode) ?? null,
      },
    ];
  });
}
