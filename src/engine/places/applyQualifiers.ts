import { getDistanceM } from '@/engine/geo/measure';
import type { Place } from '@/types/places';

import { findNearestRecords } from './findNearestRecords';
import type { Area } from './gazetteerFormat';
import { matchName, type NameMatches } from './matchName';
import { countWordsBeforeSeparator } from './nameKeys';
import { isMinorPlace } from './namesakeRules';
import type { Gazetteer, PlaceRecord } from './openGazetteer';
import { BASE_PROMINENCE, isSettlement, isTownOrCity, isVenue, SETTLEMENT_KINDS } from './placeKinds';
import { type Candidate, getDistancePenalty } from './rankCandidates';
import { CONNECTORS, type Relation, splitLeadingPhrase } from './vocabulary';

/** How far beyond the edge of a named place something is still said to be in or near it. */
const MAX_VENUE_DISTANCE_M: Record<Relation, number> = { in: 4000, near: 10_000 };
const MAX_PLACE_DISTANCE_M = 20_000;
const ANCHOR_DISTANCE_OFFSET_KM = 0.5;
/** The share of an anchor's prominence that passes to the places near it. */
const ANCHOR_PROMINENCE_WEIGHT = 0.5;

/** Towns keep their historic counties in everyday use: "Richmond, Surrey". */
const MAX_BORDER_DISTANCE_M = { town: 12_000, other: 6000 };
const MAX_BORDER_CANDIDATES = 3;

function isInArea(record: PlaceRecord, area: Area): boolean {
  return (
    area.councilIndexes.includes(record.councilIndex) ||
    area.circles.some(([lat, lon, radiusKm]) => getDistanceM(record.place, { lat, lon }) <= radiusKm * 1000)
  );
}

/** The few candidates outside an area that are a class above every candidate inside it. */
function selectProminentCandidates(candidates: Candidate[], insideArea: Candidate[]): Candidate[] {
  if (insideArea.some(({ place }) => isTownOrCity(place.kind))) return [];
  const hasPlaceInside = !insideArea.every(isMinorPlace);
  return candidates
    .filter((candidate) => (hasPlaceInside ? isTownOrCity(candidate.place.kind) : !isMinorPlace(candidate)))
    .sort((first, second) => second.prominence - first.prominence)
    .slice(0, MAX_BORDER_CANDIDATES);
}

/** People put a border village in the county next door: Ilam is in Staffordshire, with a Derbyshire address. */
async function filterByAreaBorder(
  gazetteer: Gazetteer,
  candidates: Candidate[],
  area: Area,
): Promise<Candidate[]> {
  const borderCandidates: Candidate[] = [];
  for (const candidate of candidates) {
    const neighbours = await findNearestRecords(gazetteer, {
      position: candidate.place,
      kinds: SETTLEMENT_KINDS,
      maxDistanceM: MAX_BORDER_DISTANCE_M[isTownOrCity(candidate.place.kind) ? 'town' : 'other'],
      maxCount: Infinity,
    });
    if (neighbours.some((neighbour) => isInArea(neighbour, area))) borderCandidates.push(candidate);
  }
  return borderCandidates;
}

/** Without "near", only a larger place qualifies a smaller one: "Grasmere, Rydal" is a list of two. */
function canQualify(anchor: PlaceRecord, candidate: PlaceRecord, relation: Relation): boolean {
  if (anchor.place.label === candidate.place.label || candidate.place.kind === 'region') return false;
  if (relation === 'near' || isVenue(candidate.place.kind)) return true;
  if (!isSettlement(candidate.place.kind)) return isSettlement(anchor.place.kind);
  return isTownOrCity(anchor.place.kind) && anchor.prominence > candidate.prominence;
}

function getMaxDistanceM(anchor: Place, place: Place, relation: Relation): number {
  return anchor.radiusM + (isVenue(place.kind) ? MAX_VENUE_DISTANCE_M[relation] : MAX_PLACE_DISTANCE_M);
}

/** A candidate appears once for each anchor that it is near, scored by its distance from that anchor. */
function filterByAnchors(candidates: Candidate[], anchors: PlaceRecord[], relation: Relation): Candidate[] {
  const nearbyCandidates: Candidate[] = [];
  for (const anchor of anchors) {
    if (isVenue(anchor.place.kind) || anchor.place.kind === 'region') continue;
    for (const candidate of candidates) {
      const distanceM = getDistanceM(anchor.place, candidate.place);
      if (distanceM > getMaxDistanceM(anchor.place, candidate.place, relation)) continue;
      if (!canQualify(anchor, candidate, relation)) continue;
      const adjustment =
        anchor.prominence * ANCHOR_PROMINENCE_WEIGHT -
        getDistancePenalty(distanceM, ANCHOR_DISTANCE_OFFSET_KM);
      nearbyCandidates.push({ ...candidate, score: candidate.score + adjustment });
    }
  }
  return nearbyCandidates;
}

async function filterByQualifier(
  gazetteer: Gazetteer,
  candidates: Candidate[],
  qualifier: NameMatches,
  relation: Relation,
): Promise<Candidate[]> {
  const area = qualifier.entries.find((entry) => entry.area)?.area;
  // Where a town and its council share a name, such as Durham, the town is the more specific reading.
  const anchors = area
    ? qualifier.records.filter(({ place }) => isTownOrCity(place.kind))
    : qualifier.records;
  const nearAnchors = filterByAnchors(candidates, anchors, relation);
  if (!area || nearAnchors.length > 0) return nearAnchors;

  const insideArea = candidates.filter((candidate) => isInArea(candidate, area));
  return insideArea.concat(
    await filterByAreaBorder(gazetteer, selectProminentCandidates(candidates, insideArea), area),
  );
}

/** True when `words` are the exact name of an area, or of a place at least as prominent as `minProminence`. */
export async function isKnownQualifier(
  gazetteer: Gazetteer,
  words: string[],
  minProminence: number,
): Promise<boolean> {
  const { entries, records } = await matchName(gazetteer, words, 0);
  return entries.some((entry) => entry.area) || records.some(({ prominence }) => prominence >= minProminence);
}

/**
 * Narrows `candidates` by every qualifier in `words`, such as "near Clitheroe, Lancashire". Only the last
 * qualifier may be misspelt, by `editCount` edits.
 */
export async function applyQualifiers(
  gazetteer: Gazetteer,
  candidates: Candidate[],
  words: string[],
  editCount: number,
): Promise<Candidate[]> {
  if (words.length === 0 || candidates.length === 0) return candidates;
  const connector = splitLeadingPhrase(words, CONNECTORS);
  // With no connector, only a single, nearly exact word is likely enough to be worth a spelling search.
  if (!connector && editCount > 0 && (editCount > 1 || words.length > 1)) return [];
  const qualifierWords = connector?.remainingWords ?? words;

  for (let length = countWordsBeforeSeparator(qualifierWords); length > 0; length--) {
    const remainingWords = qualifierWords.slice(length);
    const qualifierEditCount = remainingWords.length === 0 ? editCount : 0;
    const nameWords = qualifierWords.slice(0, length);
    // "Buxton" is not a misspelling of Euxton.
    if (qualifierEditCount > 0 && (await isKnownQualifier(gazetteer, nameWords, BASE_PROMINENCE.village)))
      continue;
    const qualifier = await matchName(gazetteer, nameWords, qualifierEditCount);
    const filtered = await filterByQualifier(gazetteer, candidates, qualifier, connector?.value ?? 'in');
    const qualified = await applyQualifiers(gazetteer, filtered, remainingWords, editCount);
    if (qualified.length > 0) return qualified;
  }
  return [];
}
