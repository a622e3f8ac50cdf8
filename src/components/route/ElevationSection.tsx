import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { Section, SectionBody } from '@/components/layout/Section';
import { formatHeight } from '@/engine/format/units';
import { createElevationProfile } from '@/engine/savedRoutes/createElevationProfile';
import { useSettings } from '@/hooks/useAppContext';
import type { Route } from '@/types/route';

import { ElevationChart } from './ElevationChart';

export function ElevationSection({ route: { geometry, elevation } }: { route: Route }): ReactElement {
  const { units } = useSettings();
  const profile = useMemo(
    () => elevation && createElevationProfile(geometry, elevation, units),
    [geometry, elevation, units],
  );

  return (
    <Section title="Elevation">
      {profile ? (
        <SectionBody>
          <View accessible role="img" aria-label="Chart of height against distance">
            <ElevationChart profile={profile} />
          </View>
          <AppText color="textSecondary">
            Lowest {formatHeight(profile.lowestM, units)} · Highest {formatHeight(profile.highestM, units)}
          </AppText>
        </SectionBody>
      ) : (
        <SectionBody>
          <AppText color="textSecondary">
            There is no height data for this area, so the time makes no allowance for climbing.
          </AppText>
        </SectionBody>
      )}
    </Section>
  );
}
