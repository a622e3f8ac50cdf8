import type { StoredKind } from '@/engine/places/placeKinds';

import type { Council } from './councils';
import { getDisplayName, splitNames } from './placeNames';
import type { GeoNamesRow } from './readGeoNames';
import { createSourcePlace, type SourcePlace } from './sourcePlace';

/** See https://www.geonames.org/export/codes.html. */
const FEATURE_CODES: [kind: StoredKind, codes: string][] = [
  ['hamlet', 'PPL PPLL PPLS PPLF PPLCH'],
  ['village', 'PPLA PPLA2 PPLA3 PPLA4 PPLC'],
  ['suburb', 'PPLX'],
  ['hill', 'HLL HLLS MT MTS PK RDGE UPLD'],
  ['water', 'LK LKS RSV PND PNDS POOL LGN'],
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
const MAX_LOCAL_NAME_COUNT = 12;

function getParishKey(row: GeoNamesRow): string {
  return `${row.councilCode} ${row.name}`;
}

/** GeoNames has one code for most settlements, so their size comes from population and parish status. */
function classifyRow(row: GeoNamesRow, parishKeys: Set<string>): StoredKind | undefined {
  const kind = KIND_BY_FEATURE_CODE.get(row.featureCode);
  if (kind !== 'hamlet' && kind !== 'village') return kind;
  // A populous "locality" is a district, such as High Peak.
  if (row.population >= MIN_POPULATION.town) return row.featureCode === 'PPLL' ? undefined : 'town';
  return row.population >= MIN_POPULATION.village || parishKeys.has(getParishKey(row)) ? 'village' : kind;
}

/** The dump gives no languages, so this drops the lists that are foreign forms: "Bostona", "Gare de Hope". */
function listLocalNames(row: GeoNamesRow, kind: StoredKind): string[] {
  const isWidelyTranslated = row.nationCode === 'ENG' && row.translationCount > MAX_LOCAL_NAME_COUNT;
  return isWidelyTranslated || kind === 'station' ? [] : row.alternateNames;
}

export function convertGeoNamesRows(rows: GeoNamesRow[], councils: Council[]): SourcePlace[] {
  const councilsByCode = new Map(councils.map((council) => [council.code, council]));
  const parishKeys = new Set(
    rows.filter((row) => PARISH_FEATURE_CODES.includes(row.featureCode)).map(getParishKey),
  );

  return rows.flatMap((row): SourcePlace[] => {
    const kind = classifyRow(row, parishKeys);
    if (!kind) return [];
    const names = [row.name, ...listLocalNames(row, kind)]
      .flatMap(splitNames)
      .map((sourceName) => getDisplayName(sourceName, kind));
    if (names.length === 0) return [];
    const place = createSourcePlace('geonames', names, kind, row, {
      population: row.population,
      elevationM: row.elevationM,
      translationCount: row.translationCount,
      council: councilsByCode.get(row.councilCode) ?? null,
    });
    return [place];
  });
}
