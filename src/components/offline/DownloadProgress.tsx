import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { RADII, SPACING } from '@/constants/theme';
import { formatMegabytes } from '@/engine/format/formatMegabytes';
import { estimateFinalBytes, isPackUsable } from '@/engine/tiles/packRules';
import { createStylesHook } from '@/hooks/useTheme';
import type { OfflinePack } from '@/types/offline';

function describeSize(pack: OfflinePack): string {
  const savedSize = formatMegabytes(pack.bytes);
  if (isPackUsable(pack)) return `${savedSize} on this phone`;
  // The estimate has already proved too low for this pack.
  if (pack.errorCode === 'too_large') return `${savedSize} so far`;
  return `${savedSize} of about ${formatMegabytes(estimateFinalBytes(pack))}`;
}

export function DownloadProgress({ pack }: { pack: OfflinePack }): ReactElement {
  const styles = useStyles();
  const percent = Math.floor(pack.progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Map download, ${describeSize(pack)}`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.track}>
        <View style={[styles.fill, isPackUsable(pack) && styles.completeFill, { width: `${percent}%` }]} />
      </View>
      <View style={styles.figures}>
        <AppText color="textSecondary" style={styles.figure}>
          {describeSize(pack)}
        </AppText>
        <AppText variant="bodyStrong" style={styles.figure}>
          {percent}%
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: SPACING.sm },
  track: { height: 8, overflow: 'hidden', borderRadius: RADII.round, backgroundColor: colors.border },
  fill: { flex: 1, backgroundColor: colors.primary },
  completeFill: { backgroundColor: colors.teal },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
  figure: { fontVariant: ['tabular-nums'] },
}));
