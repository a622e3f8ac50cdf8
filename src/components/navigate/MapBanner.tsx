import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { Icon, type IconName } from '@/components/layout/Icon';
import { type ColorToken, FLOATING_SHADOW, MAX_BAR_FONT_SCALE, RADII, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

const VARIANTS = {
  alert: { fill: 'amber', icon: 'onAmber', title: 'onAmber', detail: 'onAmber' },
  warning: { fill: 'surface', icon: 'amberText', title: 'text', detail: 'textSecondary' },
  info: { fill: 'surface', icon: 'primary', title: 'text', detail: 'textSecondary' },
} as const satisfies Record<string, Record<string, ColorToken>>;

export interface MapBannerProps {
  variant: keyof typeof VARIANTS;
  icon: IconName;
  title: string;
  detail: string;
  /** Turns the icon to match the north-up map. */
  bearingDeg?: number;
}

/** Announced once, on mount: a live region would repeat it whenever the distance in `title` changed. */
export function MapBanner({ variant, icon, title, detail, bearingDeg = 0 }: MapBannerProps): ReactElement {
  const colors = useColors();
  const tokens = VARIANTS[variant];
  const isAlert = variant === 'alert';
  const announceBanner = useEffectEvent(() =>
    AccessibilityInfo.announceForAccessibility(`${title}. ${detail}`),
  );
  useEffect(() => announceBanner(), []);

  return (
    <View accessible style={[styles.banner, { backgroundColor: colors[tokens.fill] }]}>
      <View testID="banner-icon" style={{ transform: [{ rotate: `${Math.round(bearingDeg)}deg` }] }}>
        <Icon name={icon} size={isAlert ? 36 : 28} color={tokens.icon} />
      </View>
      <View style={styles.text}>
        <AppText
          variant={isAlert ? 'heading' : 'label'}
          color={tokens.title}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </AppText>
        <AppText color={tokens.detail} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.card,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flex: 1 },
});
