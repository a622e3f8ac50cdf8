export interface Token {
  /** `location` is a postcode, a grid reference or a pair of coordinates. */
  type: 'location' | 'number' | 'word' | 'symbol';
  /** Lower case, without apostrophes; for a number, its decimal value. */
  text: string;
  /** Character offsets into the tokenised text. */
  startOffset: number;
  endOffset: number;
}

const LOCATION_PATTERNS = [
  /-?\b\d{2}\.\d+ ?°? ?[ns]?(?: ?, ?| )[-−–]?\d{1,3}\.\d+(?: ?°)?(?: ?[ew]\b)?/,
  /\b\d{2}°[\d .'′’"″”]*[ns][, ]*\d{1,3}°[\d .'′’"″”]*[ew]\b/,
  /\b(?:[ns][a-z]|h[l-z]|t[abfglmqrvw]) ?(?:\d{5},? \d{5}|\d{4},? \d{4}|\d{3},? \d{3}|\d\d \d\d|(?:\d\d){2,5})\b/,
  /\b[0-6]\d{5}(?: ?, ?| )\d{5,7}\b/,
  /\b[a-z]{1,2}\d[a-z\d]? ?\d[abd-hjlnp-uw-z]{2}\b/,
];
const NUMBER_PATTERN =
  /\d{1,3}(?:,\d{3})+(?!\d)|1\/[24](?!\d)|3\/4(?= (?:of|h))|\d+(?:[.,]\d+)?|\B\.\d+|[½¼¾]/;
/** Ordinals, postcode districts and road numbers count as words. */
const WORD_PATTERN =
  /\b\d\d?(?:st|nd|rd|th)\b|\b[a-z]{1,2}\d{1,4}[a-j]?\b|[a-zÀ-ÖØ-öø-ɏḀ-ỿ]+(?:['’‘`´ʼ][a-z]+)*/;
const SYMBOL_PATTERN = /[,.;:!?()&+%/<>–—-]/;

const TOKEN_TYPES: Token['type'][] = ['location', 'word', 'number', 'symbol'];
const TOKEN_PATTERN = new RegExp(
  [LOCATION_PATTERNS, [WORD_PATTERN], [NUMBER_PATTERN], [SYMBOL_PATTERN]]
    .map((patterns) => `(${patterns.map((pattern) => pattern.source).join('|')})`)
    .join('|'),
  'gi',
);

const PLAIN_WORD_PATTERN = /^[a-zA-Z]+$/;
const ROAD_NUMBER_PATTERN = /^(a\d{1,4}|b\d{3,4})$/;
/** Any ordinal but the three that select an option. */
const DAY_OF_MONTH_PATTERN = /^([4-9]|\d\d)(st|nd|rd|th)$/;
const FRACTIONS: Record<string, string> = {
  '½': '0.5',
  '¼': '0.25',
  '¾': '0.75',
  '1/2': '0.5',
  '1/4': '0.25',
  '3/4': '0.75',
};

function normaliseToken(type: Token['type'], source: string): string {
  if (PLAIN_WORD_PATTERN.test(source)) return source.toLowerCase();
  if (type === 'number') return FRACTIONS[source] ?? source.replace(/,(?=\d{3})/g, '').replace(',', '.');
  if (type === 'symbol') return source.replace('&', 'and').replace(/[–—]/, '-');
  return source
    .toLowerCase()
    .replace(/['’‘`´ʼ]/g, '')
    .replace(/[éè]/g, 'e')
    .replace(ROAD_NUMBER_PATTERN, 'road')
    .replace(DAY_OF_MONTH_PATTERN, 'date');
}

/** True for the hyphens of "off-road" and "5-mile", but not for those of "4-6" or "Edale - no hills". */
function isJoiningHyphen(token: Token, previous: Token | undefined, next: Token | undefined): boolean {
  return (
    token.text === '-' &&
    previous?.endOffset === token.startOffset &&
    next?.startOffset === token.endOffset &&
    next.type === 'word'
  );
}

/** Collapses whitespace, and removes the invisible characters and hyphen variants of pasted text. */
export function normaliseText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u2060]/g, '')
    .replace(/[\u2010-\u2012\u2212]/g, '-')
    .replace(/\s+/g, ' ');
}

/** `text` must come from `normaliseText`. Emoji, quotation marks and other scripts yield no token. */
export function tokenise(text: string): Token[] {
  const tokens = [...text.matchAll(TOKEN_PATTERN)].map((match): Token => {
    const type = TOKEN_TYPES[match.slice(1).findIndex(Boolean)];
    return {
      type,
      text: normaliseToken(type, match[0]),
      startOffset: match.index,
      endOffset: match.index + match[0].length,
    };
  });
  return tokens.filter((token, index) => !isJoiningHyphen(token, tokens[index - 1], tokens[index + 1]));
}
