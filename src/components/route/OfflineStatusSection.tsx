import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/layout/Button';
import { ListRow } from '@/components/layout/ListRow';
import { Section } from '@/components/layout/Section';
import { SPACING } from '@/constants/theme';
import { useStoreState } from '@/hooks/useAppContext';

import { describeOfflineStatus } from './describeOfflineStatus';

interface OfflineStatusSectionProps {
  routeId: string;
  onOpenDownload: () => void;
}

export function OfflineStatusSection({ routeId, onOpenDownload }: OfflineStatusSectionProps): ReactElement {
  const pack = useStoreState('packs', (state) => state.packs[routeId]);
  const refresh = useStoreState('packs', (state) => state.refreshes[routeId]);
  const { actionLabel, ...row } = describeOfflineStatus(pack, refresh);
  return (
    <Section>
      <View style={styles.content}>
        <ListRow {...row} />
        {actionLabel !== undefined && (
          <Button label={actionLabel} variant="secondary" onPress={onOpenDownload} style={styles.action} />
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.xs },
  action: { marginHorizontal: SPACING.lg, marginTop: SPACING.xs, marginBottom: SPACING.md },
});
