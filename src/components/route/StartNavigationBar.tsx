import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/layout/Button';
import { Dialog } from '@/components/layout/Dialog';
import { SPACING } from '@/constants/theme';
import { isPackUsable } from '@/engine/tiles/packRules';
import { useStoreState } from '@/hooks/useAppContext';
import { createStylesHook } from '@/hooks/useTheme';

interface StartNavigationBarProps {
  routeId: string;
  onStart: () => void;
  onOpenDownload: () => void;
}

export function StartNavigationBar({
  routeId,
  onStart,
  onOpenDownload,
}: StartNavigationBarProps): ReactElement {
  const styles = useStyles();
  const isMapCached = useStoreState('packs', (state) => isPackUsable(state.packs[routeId]));
  const [isWarningOpen, setIsWarningOpen] = useState(false);

  function closeWarning(nextAction?: () => void): void {
    setIsWarningOpen(false);
    nextAction?.();
  }

  return (
    <View style={styles.bar}>
      <Button
        label="Start navigation"
        icon="navigate-outline"
        onPress={isMapCached ? onStart : () => setIsWarningOpen(true)}
      />
      {isWarningOpen && (
        <Dialog
          title="The map isn’t downloaded"
          message="If you lose signal you’ll still see the route and your position, but not the full map."
          icon="cloud-offline-outline"
          tone="warning"
          onDismiss={() => closeWarning()}
        >
          <View style={styles.choices}>
            <Button label="Download map" onPress={() => closeWarning(onOpenDownload)} />
            <Button label="Start anyway" variant="secondary" onPress={() => closeWarning(onStart)} />
            <Button label="Cancel" variant="neutral" onPress={() => closeWarning()} />
          </View>
        </Dialog>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  choices: { gap: SPACING.sm },
}));
