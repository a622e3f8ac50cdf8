import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { Section, SectionBody } from '@/components/layout/Section';
import { useServices } from '@/hooks/useAppContext';

const SOFTWARE_CREDIT = {
  title: 'Open-source software',
  text: 'Built with React, React Native, Expo, React Navigation, React Native Paper, react-native-maps, Ionicons, Zustand and fflate (MIT licence); cheap-ruler, Flatbush and KDBush (ISC licence); pbf (BSD 3-Clause licence); and SunCalc (BSD 2-Clause licence).',
};

export function CreditsSection(): ReactElement {
  const { bundle, tileSource } = useServices();
  const credits = [
    { title: 'Map images', text: tileSource.attribution },
    ...bundle.manifest.credits,
    SOFTWARE_CREDIT,
  ];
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
