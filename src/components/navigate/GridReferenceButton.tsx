import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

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
  if (!fix) return null;

  const gridReference = formatGridReference(fix, GRID_DIGIT_COUNT);
  const label = gridReference === null ? 'Position' : 'Grid reference';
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
      <AppText variant="heading" style={styles.text}>
        {text}
      </AppText>
      <Icon name="copy-outline" size={18} color="primary" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
  },
  pressed: { opacity: DISABLED_OPACITY },
  text: { flexShrink: 1, fontWeight: '600', fontVariant: ['tabular-nums'] },
});
