import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '@/components/layout/AppText';
import { ListRow } from '@/components/layout/ListRow';
import { showToast } from '@/components/layout/toast';
import { describeWriteFailure } from '@/constants/text';
import { MAX_BAR_FONT_SCALE, RADII, SIZES, SPACING } from '@/constants/theme';
import { useSettings, useStoreState } from '@/hooks/useAppContext';
import { createStylesHook } from '@/hooks/useTheme';
import type { Units } from '@/types/settings';

const UNIT_OPTIONS: { units: Units; label: string }[] = [
  { units: 'km', label: 'km' },
  { units: 'mi', label: 'miles' },
];

export function UnitsRow(): ReactElement {
  const styles = useStyles();
  const selectedUnits = useSettings().units;
  const updateSettings = useStoreState('settings', (state) => state.updateSettings);

  function selectUnits(units: Units): void {
    updateSettings({ units }).catch(() => showToast('error', describeWriteFailure('change the units')));
  }

  return (
    <ListRow icon="resize-outline" title="Units">
      <View role="radiogroup" aria-label="Units" style={styles.segments}>
        {UNIT_OPTIONS.map(({ units, label }) => (
          <TouchableRipple
            key={units}
            role="radio"
            aria-label={label}
            aria-checked={units === selectedUnits}
            onPress={() => selectUnits(units)}
            borderless
            style={[styles.segment, units === selectedUnits && styles.selectedSegment]}
          >
            <AppText
              variant="label"
              color={units === selectedUnits ? 'onPrimary' : 'textSecondary'}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {label}
            </AppText>
          </TouchableRipple>
        ))}
      </View>
    </ListRow>
  );
}

const useStyles = createStylesHook((colors) => ({
  segments: {
    flexDirection: 'row',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.muted,
  },
  segment: {
    minWidth: 66,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control - 1,
  },
  selectedSegment: { backgroundColor: colors.primary },
}));
