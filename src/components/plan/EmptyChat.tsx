import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/theme';
import { SAMPLE_PROMPTS } from '@/engine/conversation/samplePrompts';
import { useSettings } from '@/hooks/useAppContext';
import { useColors } from '@/hooks/useTheme';

import { AppText } from '../layout/AppText';
import { Icon } from '../layout/Icon';
import { SafetyNotice } from './SafetyNotice';
import { SuggestionChips } from './SuggestionChips';

export function EmptyChat(): ReactElement {
  const colors = useColors();
  const { safetyAcknowledged, units } = useSettings();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={styles.header}>
        <LinearGradient
          colors={[colors.primary, colors.teal]}
          start={[0, 0]}
          end={[1, 1.4]}
          style={styles.logo}
        >
          <Icon name="trail-sign-outline" size={24} color="onPrimary" />
        </LinearGradient>
        <View style={styles.headerText}>
          <AppText role="heading" variant="heading">
            Where shall we walk?
          </AppText>
          <AppText color="textSecondary">Tell Fingerpost in your own words.</AppText>
        </View>
      </View>
      {!safetyAcknowledged && <SafetyNotice />}
      <SuggestionChips labels={SAMPLE_PROMPTS[units]} overflow="wrap" />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.lg },
  logo: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  headerText: { flex: 1 },
});
