import { isSettlement, type StoredKind } from '@/engine/places/placeKinds';

const MAX_NAME_LENGTH = 60;
const CAR_PARK_WORDS = /\b(car ?park|parking|park (and|&) ride|lay-?by)\b/i;
const GENERIC_CAR_PARK_NAME =
  /^((the|national trust|nt|main|public|free|visitors?'?|overflow|disabled|coach|(long|short) stay|pay (and|&) display|car ?park|parking|lay-?by) ?)+$/i;
const STATION_SUFFIX = /( (railway|train|rail|underground|tube|metro))? station$/i;
const OPERATOR_WORDS = /^(national trust|nt|forestry commission)$/i;

/** People leave these parts out: "Stow", "the Devonshire", "Ladybower". Each applies after those before it. */
const OMITTED_PARTS: Partial<Record<StoredKind | 'settlement', RegExp[]>> = {
  settlement: [
    /^royal /i,
    /[ -](on|upon|in|under|by|next|super|le|en|cum|with)[ -].+$| (spa|village|town)$/i,
  ],
  pub: [/ (at|in) .+$/i, / (inn|hotel|pub|public house|tavern|bar)\b.*$/i, /^((the|ye) )?olde? /i, / arms$/i],
  cafe: [/ (caf[eé]|tea ?rooms?|tea ?shop|coffee (shop|house))( .*)?$/i],
  car_park: [
    / (car ?park|parking)$/i,
    / (visitors?'? centre|country park|forest park)$/i,
    /^(national trust|nt) | (national trust|nt)$/i,
  ],
  station: [STATION_SUFFIX],
  water: [/ (reservoir|lake)$|^(lake|llyn) /i],
  hill: [/ (hill|mountain|fell)$/i],
  wood: [/ forest$/i],
  park: [/ (country park|forest park|(national |local )?nature reserve)$/i],
  landmark: [/^(isle|island) of | island$/i],
};

/** Splits "Snowdon - Yr Wyddfa" and "A / B" into separate names, and removes notes in brackets. */
export function splitNames(text: string): string[] {
  return text
    .replace(/\([^)]*\)?|\)/g, ' ')
    .split(/ [-–] |[/;]/)
    .map((name) => name.split(',')[0].replace(/\s+/g, ' ').trim())
    .filter((name) => /[a-z]{2}/i.test(name) && name.length <= MAX_NAME_LENGTH && !OPERATOR_WORDS.test(name));
}

/** Stations and car parks are named after other places, so their names say what they are. */
export function getDisplayName(name: string, kind: StoredKind): string {
  if (kind === 'station') return `${name.replace(STATION_SUFFIX, '')} station`;
  if (kind !== 'car_park') return name;
  if (GENERIC_CAR_PARK_NAME.test(name)) return '';
  return CAR_PARK_WORDS.test(name) ? name : `${name} car park`;
}

export function listShortNames(name: string, kind: StoredKind): string[] {
  const shortNames: string[] = [];
  let shortName = name;
  for (const pattern of OMITTED_PARTS[isSettlement(kind) ? 'settlement' : kind] ?? []) {
    if (!pattern.test(shortName)) continue;
    shortName = shortName.replace(pattern, '');
    shortNames.push(shortName);
  }
  return shortNames;
}
