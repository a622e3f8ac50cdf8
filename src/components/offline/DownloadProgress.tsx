import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { AppText } from '@/components/layout/AppText';
import { RADII, SPACING } from '@/constants/theme';
import { formatMegabytes } from '@/engine/format/formatMegabytes';
import { estimateFinalBytes, isPackUsable } from '@/engine/tiles/packRules';
import { createStylesHook, useColors } from '@/hooks/useTheme';
import type { OfflinePack } from '@/types/offline';

function describeSize(pack: OfflinePack): string {
  const savedSize = formatMegabytes(pack.bytes);
  return isPackUsable(pack)
    ? `${savedSize} on this phone`
    : `${savedSize} of about ${formatMegabytes(estimateFinalBytes(pack))}`;
}

export function DownloadProgress({ pack }: { pack: OfflinePack }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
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
      <View aria-hidden>
        <ProgressBar
          progress={pack.progress}
          color={isPackUsable(pack) ? colors.teal : colors.primary}
          style={styles.bar}
        />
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
  bar: { height: 8, borderRadius: RADII.round, backgroundColor: colors.border },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
  figure: { fontVariant: ['tabular-nums'] },
}));
