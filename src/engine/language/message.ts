import type { PlaceRole } from '@/types/changes';

import type { Term } from './meaning';
import type { PlaceMatch } from './placeCandidates';
import type { Token } from './tokenise';

export interface PlaceContext {
  /** Resolves to null when `text` names no place. */
  matchPlace(text: string, role: PlaceRole, isExactOnly: boolean): Promise<PlaceMatch | null>;
  isDictionaryWord(word: string): Promise<boolean>;
  /** True when the request has no start, or the last reply asked for one. */
  isStartExpected: boolean;
}

export interface Message extends PlaceContext {
  text: string;
  tokens: Token[];
  /** Each token's text, after spelling correction. */
  words: string[];
  /** Geocoder searches so far, and the failed ones among them that allowed typos. */
  searchCount: number;
  typoSearchCount: number;
}

export function getSourceText(
  { text, tokens }: Message,
  span: Pick<Term, 'startIndex' | 'endIndex'>,
): string {
  return text.slice(tokens[span.startIndex].startOffset, tokens[span.endIndex - 1].endOffset);
}
