import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_BAR_FONT_SCALE, SIZES, SPACING } from '@/constants/theme';

import { AppText } from './AppText';

export function TabHeader({ title }: { title: string }): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { height: SIZES.header, justifyContent: 'center', paddingHorizontal: SPACING.xl },
});
