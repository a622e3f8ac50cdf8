import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { Screen, TAB_SCREEN_EDGES } from '@/components/layout/Screen';
import { Section, SectionBody } from '@/components/layout/Section';
import { TabHeader } from '@/components/layout/TabHeader';
import { CreditsSection } from '@/components/settings/CreditsSection';
import { PaceRow } from '@/components/settings/PaceRow';
import { StorageSection } from '@/components/settings/StorageSection';
import { UnitsRow } from '@/components/settings/UnitsRow';
import { PRIVACY_NOTICE, SAFETY_NOTICE } from '@/constants/text';
import { SPACING } from '@/constants/theme';

export function SettingsScreen(): ReactElement {
  return (
    <Screen edges={TAB_SCREEN_EDGES}>
      <TabHeader title="Settings" />
      <ScrollView contentContainerStyle={styles.content}>
        <Section title="Units and pace" footnote="Estimated times use your pace, with extra for climbing.">
          <UnitsRow />
          <PaceRow paceKey="paceWalk" />
          <PaceRow paceKey="paceRun" />
        </Section>
        <StorageSection />
        <Section title="Safety">
          <SectionBody>
            <AppText>{SAFETY_NOTICE}</AppText>
          </SectionBody>
        </Section>
        <Section title="Privacy">
          <SectionBody>
            <AppText>{PRIVACY_NOTICE}</AppText>
          </SectionBody>
        </Section>
        <CreditsSection />
        <AppText variant="caption" color="textSecondary" style={styles.version}>
          Fingerpost {Constants.expoConfig?.version}
        </AppText>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, padding: SPACING.lg, paddingTop: SPACING.sm },
  version: { textAlign: 'center' },
});
