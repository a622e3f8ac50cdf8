import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/layout/AppText';
import { IconTile } from '@/components/layout/IconTile';
import { SPACING } from '@/constants/theme';
import { formatMegabytes } from '@/engine/format/formatMegabytes';
import { formatDistance } from '@/engine/format/units';
import { isPackUsable, PACK_BUFFER_M } from '@/engine/tiles/packRules';
import { useSettings, useStoreState } from '@/hooks/useAppContext';
import { createStylesHook } from '@/hooks/useTheme';

import { describeDownload } from './describeDownload';
import { DownloadActions } from './DownloadActions';
import { DownloadProgress } from './DownloadProgress';

interface DownloadPanelProps {
  routeId: string;
  estimatedBytes: number;
}

export function DownloadPanel({ routeId, estimatedBytes }: DownloadPanelProps): ReactElement {
  const styles = useStyles();
  const { units } = useSettings();
  const pack = useStoreState('packs', (state) => state.refreshes[routeId] ?? state.packs[routeId]);
  const isRefresh = useStoreState(
    'packs',
    (state) => routeId in state.refreshes && isPackUsable(state.packs[routeId]),
  );
  const { title, message, icon, tone, actions } = describeDownload(pack, estimatedBytes);

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <SafeAreaView edges={['bottom']} style={styles.panel}>
      <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        <View style={styles.header}>
          <IconTile icon={icon} tone={tone} />
          <View style={styles.titles}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              The route and {formatDistance(PACK_BUFFER_M / 1000, units)} all round
            </AppText>
          </View>
        </View>
        {pack ? (
          <DownloadProgress pack={pack} />
        ) : (
          <AppText variant="bodyStrong">Estimated size {formatMegabytes(estimatedBytes)}</AppText>
        )}
        <AppText>
          {message}
          {isRefresh && ' Your saved map still works meanwhile.'}
        </AppText>
        <DownloadActions routeId={routeId} actions={actions} />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    maxHeight: '62%',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.md, padding: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
}));
