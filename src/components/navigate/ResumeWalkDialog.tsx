import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/layout/AppText';
import { Button } from '@/components/layout/Button';
import { ButtonRow } from '@/components/layout/ButtonRow';
import { Dialog } from '@/components/layout/Dialog';
import { formatDistance } from '@/engine/format/units';
import { useSettings, useStoreState } from '@/hooks/useAppContext';

import { useEndSession } from './useEndSession';

/** Offers to continue a walk that was in progress when the app was killed. */
export function ResumeWalkDialog(): ReactElement | null {
  const navigation = useNavigation();
  const { units } = useSettings();
  const session = useStoreState('navigation', (state) => state.interruptedSession);
  const routeName = useStoreState(
    'routes',
    (state) => state.summaries.find(({ id }) => id === session?.routeId)?.name,
  );
  const endSession = useEndSession();
  const [isDismissed, setIsDismissed] = useState(false);
  if (!session || routeName === undefined || isDismissed) return null;

  const resumeWalk = (): void => {
    setIsDismissed(true);
    navigation.navigate('Navigate', { routeId: session.routeId });
  };

  // The back button only hides the offer: starting the same route still resumes the session.
  return (
    <Dialog title="Carry on with your walk?" icon="walk-outline" onDismiss={() => setIsDismissed(true)}>
      <AppText color="textSecondary" style={styles.message}>
        You had walked {formatDistance(session.walkedKm, units)} of “{routeName}”.
      </AppText>
      <ButtonRow>
        <Button label="End walk" variant="neutral" onPress={endSession} />
        <Button label="Resume" onPress={resumeWalk} />
      </ButtonRow>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  message: { textAlign: 'center' },
});
