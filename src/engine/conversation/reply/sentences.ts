import { POI_LABELS } from '@/engine/format/routeText';
import type { PlaceKind } from '@/types/places';
import type { FinishPoi } from '@/types/route';

export const FIRST_REQUEST_PROMPT = 'Tell me how far, and from where.';

const MAX_QUOTED_LENGTH = 40;

export function quoteText(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

/** "The Bull", or "a pub". */
export function formatPoiName({ name, kind }: Pick<FinishPoi, 'name' | 'kind'>): string {
  return name ?? `a ${POI_LABELS[kind]}`;
}

export function describeMissingFacility(kind: PlaceKind): string {
  return `I don't know of a ${kind === 'cafe' ? POI_LABELS.cafe : kind.replace('_', ' ')} there to start from.`;
}

export function capitaliseText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "a", "a and b", "a, b and c". */
export function joinList(items: string[], conjunction: 'and' | 'or'): string {
  if (items.length <= 1) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${items[items.length - 1]}`;
}

/** Skips nulls and repeats. */
export function joinSentences(sentences: (string | null)[]): string {
  return [...new Set(sentences)].filter(Boolean).join(' ');
}
