import type { VocabularyEntry } from '../meaning';
import { CAVEAT_VOCABULARY } from './caveats';
import { COMMAND_VOCABULARY } from './commands';
import { FILLER_VOCABULARY } from './fillers';
import { GRAMMAR_VOCABULARY } from './grammar';
import { LENGTH_VOCABULARY } from './length';
import { NUMBER_VOCABULARY } from './numbers';
import { PLACE_VOCABULARY } from './places';
import { PREFERENCE_VOCABULARY } from './preferences';
import { STOP_VOCABULARY } from './stops';
import { CONSTRAINT_VOCABULARY } from './constraints';

export const VOCABULARY: VocabularyEntry[] = [
  ...PLACE_VOCABULARY,
  ...CONSTRAINT_VOCABULARY,
  ...STOP_VOCABULARY,
  ...LENGTH_VOCABULARY,
  ...NUMBER_VOCABULARY,
  ...PREFERENCE_VOCABULARY,
  ...GRAMMAR_VOCABULARY,
  ...COMMAND_VOCABULARY,
  ...CAVEAT_VOCABULARY,
  ...FILLER_VOCABULARY,
];
