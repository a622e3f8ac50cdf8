/** Rewrites `name`. `salt` is any non-negative integer, and picks the position of a typo. */
export type NameMutation = (name: string, salt: number) => string;

/** Picks the first of two adjacent, different letters. */
function pickTypoIndex(name: string, salt: number): number {
  const indexes = Array.from(name.matchAll(/(\p{L})(?!\1)(?=\p{L})/giu), (match) => match.index);
  return indexes[salt % indexes.length];
}

function pickOtherLetter(letter: string, salt: number): string {
  const letters = 'abcdefghijklmnopqrstuvwxyz'.replace(letter.toLowerCase(), '');
  return letters[salt % letters.length];
}

function createTypo(rewritePair: (first: string, second: string, salt: number) => string): NameMutation {
  return (name, salt) => {
    const index = pickTypoIndex(name, salt);
    return name.slice(0, index) + rewritePair(name[index], name[index + 1], salt) + name.slice(index + 2);
  };
}

/** Other ways to write the same name. */
export const NAME_VARIANTS: Record<string, NameMutation> = {
  'upper case': (name) => name.toUpperCase(),
  'no accents': (name) => name.normalize('NFD').replace(/\p{M}/gu, ''),
  'added accents': (name) => name.replaceAll('e', 'é').replaceAll('w', 'ŵ'),
  'curly quotes': (name) => `“${name.replaceAll("'", '’')}”`,
  'no punctuation': (name) => name.replace(/['.]/g, '').replaceAll('-', ' '),
  hyphens: (name) => name.replaceAll(' ', '-'),
  'extra spaces': (name) => ` ${name.replaceAll(' ', ' \u00a0')} `,
  'words in full': (name) => name.replace(/\bSt\b\.?/, 'Saint').replace('&', 'and'),
};

export const NAME_TYPOS: Record<string, NameMutation> = {
  'a missing letter': createTypo((_first, second) => second),
  'an extra letter': createTypo((first, second, salt) => first + pickOtherLetter(first, salt) + second),
  'a wrong letter': createTypo((first, second, salt) => pickOtherLetter(first, salt) + second),
  'transposed letters': createTypo((first, second) => second + first),
  'a wrong first letter': (name, salt) => pickOtherLetter(name[0], salt) + name.slice(1),
};
