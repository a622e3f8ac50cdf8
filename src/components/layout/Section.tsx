import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Card } from './Card';

interface SectionProps {
  title?: string;
  footnote?: string;
  /** ListRow or SectionBody elements; a divider separates them. */
  children: ReactNode;
}

/** A labelled group of rows in one card. */
export function Section({ title, footnote, children }: SectionProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText role="heading" variant="overline" color="textSecondary" style={styles.caption}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider horizontalInset />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.caption}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

export function SectionBody({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.body}>{children}</View>;
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  caption: { paddingHorizontal: SPACING.xs },
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  body: { gap: SPACING.md, padding: SPACING.lg },
});
