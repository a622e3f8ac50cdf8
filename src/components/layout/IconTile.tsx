import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, type Tone, TONES } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: 'small' | 'large';
}

const ICON_SIZES = { small: 19, large: 30 };

export function IconTile({ icon, tone = 'info', size = 'small' }: IconTileProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={ICON_SIZES[size]} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 34, height: 34, borderRadius: RADII.tile },
  large: { width: 60, height: 60, borderRadius: RADII.dialog },
});
