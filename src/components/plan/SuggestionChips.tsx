import type { ReactElement } from 'react';

import { useChatActions } from '@/hooks/useChatActions';

import { Chip } from '../layout/Chip';
import { ChipRow } from './ChipRow';

interface SuggestionChipsProps {
  labels: string[];
  overflow: 'wrap' | 'scroll';
}

/** Each chip sends its label as a message. */
export function SuggestionChips({ labels, overflow }: SuggestionChipsProps): ReactElement {
  const { sendText } = useChatActions();
  return (
    <ChipRow accessibilityLabel="Suggestions" overflow={overflow}>
      {labels.map((label) => (
        <Chip key={label} label={label} onPress={() => sendText(label)} />
      ))}
    </ChipRow>
  );
}
