import type { Meaning, VocabularyEntry } from './meaning';

interface Slot {
  words: string[];
  isOptional: boolean;
}

interface Phrase {
  slots: Slot[];
  meaning: Meaning;
}

/** Maps every vocabulary word to the phrases that begin with it, which may be none. */
type PhraseIndex = Map<string, Phrase[]>;

function parseSlot(source: string): Slot {
  const isOptional = source.endsWith('?');
  return { words: (isOptional ? source.slice(0, -1) : source).split('|'), isOptional };
}

export function createPhraseIndex(entries: VocabularyEntry[]): PhraseIndex {
  const index: PhraseIndex = new Map();
  for (const { meaning, patterns } of entries) {
    for (const pattern of patterns) {
      const phrase = { slots: pattern.split(' ').map(parseSlot), meaning };
      phrase.slots.forEach((slot, slotIndex) => {
        slot.words.forEach((word) => {
          const phrases = index.get(word) ?? [];
          if (slotIndex === 0) phrases.push(phrase);
          index.set(word, phrases);
        });
      });
    }
  }
  return index;
}

/** Returns the index after the longest match of `slots[slotIndex…]` at `words[wordIndex]`, or -1. */
function matchSlots(slots: Slot[], slotIndex: number, words: string[], wordIndex: number): number {
  if (slotIndex === slots.length) return wordIndex;
  const slot = slots[slotIndex];
  const endIndex = slot.words.includes(words[wordIndex])
    ? matchSlots(slots, slotIndex + 1, words, wordIndex + 1)
    : -1;
  return slot.isOptional ? Math.max(endIndex, matchSlots(slots, slotIndex + 1, words, wordIndex)) : endIndex;
}

/** The meanings of all phrases that tie for the longest match are merged. */
export function findLongestPhrase(
  index: PhraseIndex,
  words: string[],
  startIndex: number,
): { meaning: Meaning; endIndex: number } | null {
  let meaning: Meaning = {};
  let endIndex = startIndex;
  index.get(words[startIndex])?.forEach((phrase) => {
    const phraseEndIndex = matchSlots(phrase.slots, 1, words, startIndex + 1);
    if (phraseEndIndex < endIndex) return;
    meaning = phraseEndIndex === endIndex ? { ...meaning, ...phrase.meaning } : phrase.meaning;
    endIndex = phraseEndIndex;
  });
  return endIndex === startIndex ? null : { meaning, endIndex };
}
