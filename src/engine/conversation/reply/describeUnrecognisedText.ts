import { filterChanges } from '@/engine/language/changeKinds';
import type { Change } from '@/types/changes';

import { joinList, quoteText } from './sentences';

const MAX_QUOTED_RUN_COUNT = 3;

export function describeMissingPlace(text: string): string {
  const advice = /^bt\d/i.test(text)
    ? 'I have no postcodes for Northern Ireland, so try a place name.'
    : 'Check the spelling, or try a nearby village or a postcode.';
  return `I couldn't find that place (${quoteText(text)}). ${advice}`;
}

export function describeUnknownWords(changes: Change[]): string | null {
  const texts = new Set(filterChanges(changes, 'unknown').map(({ text }) => text));
  const quotes = [...texts].slice(0, MAX_QUOTED_RUN_COUNT).map(quoteText);
  return quotes.length > 0 ? `I didn't understand ${joinList(quotes, 'or')}.` : null;
}
