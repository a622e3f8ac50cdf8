import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { Icon } from '@/components/layout/Icon';
import { showToast } from '@/components/layout/toast';
import { DISABLED_OPACITY, SIZES, SPACING } from '@/constants/theme';
import { formatGridReference } from '@/engine/geo/gridReference';
import { useServices, useStoreState } from '@/hooks/useAppContext';

/** A 10 m square, which matches a phone's accuracy. */
const GRID_DIGIT_COUNT = 8;
const DEGREE_DECIMALS = 4;

/** Shows latitude and longitude where the OS grid does not apply, as in Northern Ireland. */
export function GridReferenceButton(): ReactElement | null {
  const services = useServices();
  const fix = useStoreState('navigation', (state) => state.session?.lastFix);
  const isCurrent = useStoreState('navigation', (state) => state.fixStatus === 'good');
  if (!fix) return null;

  const gridReference = formatGridReference(fix, GRID_DIGIT_COUNT);
  const formatName = gridReference === null ? 'Position' : 'Grid reference';
  const label = isCurrent ? formatName : 'Last known position';
  const text = gridReference ?? `${fix.lat.toFixed(DEGREE_DECIMALS)}, ${fix.lon.toFixed(DEGREE_DECIMALS)}`;
  const copyPosition = (): Promise<void> =>
    services.copyText(text).then(
      () => showToast('success', `Copied ${text}`),
      () => showToast('error', `${text} couldn’t be copied.`),
    );

  return (
    <Pressable
      role="button"
      aria-label={`${label} ${text}. Copy`}
      onPress={copyPosition}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.row}>
        <AppText variant="heading" style={styles.text}>
          {text}
        </AppText>
        <Icon name="copy-outline" size={18} color="primary" />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: SIZES.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  pressed: { opacity: DISABLED_OPACITY },
  text: { flexShrink: 1, fontWeight: '600', fontVariant: ['tabular-nums'] },
});
