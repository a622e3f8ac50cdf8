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
