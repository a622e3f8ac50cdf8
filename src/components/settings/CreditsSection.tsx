import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { Section, SectionBody } from '@/components/layout/Section';
import { useServices } from '@/hooks/useAppContext';

export function CreditsSection(): ReactElement {
  const { bundle, tileSource } = useServices();
  const credits = [{ title: 'Map images', text: tileSource.attribution }, ...bundle.manifest.credits];
  return (
    <Section title="Licences and credits">
      <SectionBody>
        {credits.map(({ title, text }) => (
          <View key={title}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText color="textSecondary">{text}</AppText>
          </View>
        ))}
      </SectionBody>
    </Section>
  );
}
