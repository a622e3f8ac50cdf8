import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_BAR_FONT_SCALE, SIZES, SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface PageHeaderProps {
  title: string;
  /** One IconButton, shown on the right. */
  action?: ReactNode;
}

/** The header of a pushed page. */
export function PageHeader({ title, action }: PageHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" accessibilityLabel="Back" onPress={navigation.goBack} />
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { height: SIZES.header, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.sm },
  title: { flex: 1, textAlign: 'center' },
  action: { minWidth: SIZES.touchTarget },
});
