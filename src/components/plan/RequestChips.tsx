import type { ReactElement } from 'react';
import { View } from 'react-native';

import { listRequestChips } from '@/engine/conversation/listRequestChips';
import { useSettings } from '@/hooks/useAppContext';
import { useChatActions } from '@/hooks/useChatActions';
import { createStylesHook } from '@/hooks/useTheme';
import type { RouteRequest } from '@/types/route';

import { Chip } from '../layout/Chip';
import { ChipRow } from './ChipRow';

/** The current request; tapping a removable constraint removes it. */
export function RequestChips({ request }: { request: RouteRequest }): ReactElement {
  const styles = useStyles();
  const { units } = useSettings();
  const { removeConstraint } = useChatActions();
  return (
    <View style={styles.bar}>
      <ChipRow accessibilityLabel="Your request" overflow="scroll">
        {listRequestChips(request, units).map((chip) => (
          <Chip
            key={chip.key}
            label={chip.label}
            variant="tinted"
            trailingIcon={chip.isRemovable ? 'close' : undefined}
            accessibilityLabel={`Remove: ${chip.label}`}
            onPress={chip.isRemovable ? () => removeConstraint(chip) : undefined}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.surface },
}));
