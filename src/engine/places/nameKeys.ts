/** The token that stands for a comma or a bracket. */
export const SEPARATOR = ',';
export const ARTICLE = 'the';

const CANONICAL_WORDS = new Map([
  ['saint', 'st'],
  ['upon', 'on'],
  ['gt', 'great'],
  ['lt', 'little'],
  ['lwr', 'lower'],
  ['mt', 'mount'],
  ['nr', 'near'],
  ['stn', 'station'],
  ['center', 'centre'],
  ['olde', 'old'],
  ['ye', ARTICLE],
  ['teh', ARTICLE],
]);

/** Expanded only at the start of a name: "N Yorks", "Co. Durham". */
const LEADING_ABBREVIATIONS = new Map([
  ['n', 'north'],
  ['s', 'south'],
  ['e', 'east'],
  ['w', 'west'],
  ['co', 'county'],
]);

/** Splits `text` into lower-case ASCII words and SEPARATOR tokens, with no SEPARATOR at either end. */
export function splitWords(text: string): string[] {
  const tokens = text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’ʼ`´]/g, '')
    .replace(/[&+]/g, ' and ')
    .replace(/^[^a-z0-9]+|[^a-z0-9]+$/g, '')
    .replace(/[,;()][^a-z0-9]*/g, SEPARATOR)
    .match(/[a-z0-9]+|,/g);
  return (tokens ?? []).map((token) => CANONICAL_WORDS.get(token) ?? token);
}

export function getContentWords(words: string[]): string[] {
  return words.filter((word) => word !== ARTICLE && word !== SEPARATOR);
}

/** Keys have no spaces, so "Cat Bells", "Cat-Bells" and "Catbells" share one. */
export function joinNameKey(words: string[]): string {
  const contentWords = getContentWords(words);
  if (contentWords.length > 1)
    contentWords[0] = LEADING_ABBREVIATIONS.get(contentWords[0]) ?? contentWords[0];
  return contentWords.join('');
}

export function toNameKey(text: string): string {
  return joinNameKey(splitWords(text));
}

/** No name holds a SEPARATOR, so this is the most words that a name at the start of `words` can have. */
export function countWordsBeforeSeparator(words: string[]): number {
  const separatorIndex = words.indexOf(SEPARATOR);
  return separatorIndex === -1 ? words.length : separatorIndex;
}
