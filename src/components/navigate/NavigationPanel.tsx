import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/layout/Button';
import { ButtonRow } from '@/components/layout/ButtonRow';
import { FLOATING_SHADOW, SIZES, SPACING } from '@/constants/theme';
import { useStoreState } from '@/hooks/useAppContext';
import { createStylesHook } from '@/hooks/useTheme';

import { GridReferenceButton } from './GridReferenceButton';
import { SignalBadge } from './SignalBadge';
import { WalkFigures } from './WalkFigures';

interface NavigationPanelProps {
  notice: ReactNode;
  /** Asks to leave the screen, which ends any session. */
  onLeave: () => void;
}

export function NavigationPanel({ notice, onLeave }: NavigationPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sessionState = useStoreState('navigation', (state) => state.session?.state);
  const setPaused = useStoreState('navigation', (state) => state.setPaused);

  return (
    <View style={[styles.panel, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>
      <ScrollView bounces={false}>
        {notice}
        {sessionState && (
          <View style={styles.readings}>
            <WalkFigures />
            <View style={styles.statusRow}>
              <GridReferenceButton />
              <SignalBadge />
            </View>
          </View>
        )}
      </ScrollView>
      <View style={styles.actions}>
        {sessionState ? (
          <ButtonRow>
            {sessionState === 'paused' ? (
              <Button label="Resume" icon="play-outline" onPress={() => setPaused(false)} />
            ) : (
              <Button
                label="Pause"
                icon="pause-outline"
                variant="secondary"
                onPress={() => setPaused(true)}
              />
            )}
            <Button label="End" icon="flag-outline" variant="neutral" onPress={onLeave} />
          </ButtonRow>
        ) : (
          <Button label="Go back" variant="neutral" onPress={onLeave} style={styles.backButton} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: { maxHeight: '60%', backgroundColor: colors.surface, boxShadow: FLOATING_SHADOW },
  readings: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    minHeight: SIZES.row,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  actions: { paddingHorizontal: SPACING.lg },
  backButton: { marginTop: SPACING.md },
}));
