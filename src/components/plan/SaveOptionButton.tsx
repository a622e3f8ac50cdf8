import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { describeWriteFailure } from '@/constants/text';
import { FLOATING_SHADOW } from '@/constants/theme';
import { useStoreState } from '@/hooks/useAppContext';
import type { RouteOption, RouteRequest } from '@/types/route';

import { Button } from '../layout/Button';
import { showToast } from '../layout/toast';

interface SaveOptionButtonProps {
  option: RouteOption;
  request: RouteRequest;
  onSaved: (routeId: string) => void;
}

export function SaveOptionButton({ option, request, onSaved }: SaveOptionButtonProps): ReactElement {
  const saveRoute = useStoreState('routes', (state) => state.saveRoute);
  const [isSaving, setIsSaving] = useState(false);

  async function saveOption(): Promise<void> {
    setIsSaving(true);
    try {
      onSaved(await saveRoute(option, request));
    } catch {
      showToast('error', describeWriteFailure('save the walk'));
    } finally {
      setIsSaving(false);
    }
  }

  return (
    <Button
      label="Use this route"
      icon="walk-outline"
      isLoading={isSaving}
      onPress={saveOption}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { boxShadow: FLOATING_SHADOW } });
