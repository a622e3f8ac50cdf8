import type { Change } from '@/types/changes';

import { markPlaces } from './markPlaces';
import { matchStandalonePhrase } from './matchTerms';
import type { PlaceContext } from './message';
import { assignPlaceRoles } from './rules/assignPlaceRoles';
import { mergeQuantities } from './rules/mergeQuantities';
import { readChanges } from './rules/readChanges';
import { normaliseText, tokenise } from './tokenise';

export interface ParseContext extends PlaceContext {
  /** True when there are options to ask about; otherwise "is there a pub walk?" is a request. */
  hasOptions: boolean;
}

export async function parseMessage(rawText: string, context: ParseContext): Promise<Change[]> {
  const text = normaliseText(rawText);
  const tokens = tokenise(text);
  if (tokens.length === 0) return [];
  const standaloneChanges = matchStandalonePhrase(tokens);
  if (standaloneChanges) return standaloneChanges;

  const terms = assignPlaceRoles(await markPlaces(text, tokens, context), context.isStartExpected);
  return readChanges(mergeQuantities(terms), context.hasOptions);
}
