import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useIsOnline, useStoreState } from '@/hooks/useAppContext';
import { useChatActions } from '@/hooks/useChatActions';

import { MapButton } from '../map/MapButton';
import { MapLabel } from '../map/MapLabel';
import { TopoMap } from '../map/TopoMap';
import { NewChatButton } from './NewChatButton';
import { createFadingLines, createOptionLines, createOptionMarkers } from './optionOverlays';
import { SaveOptionButton } from './SaveOptionButton';
import { useFadingOptions } from './useFadingOptions';
import { usePlanCamera } from './usePlanCamera';

export function PlanMap({ onRouteSaved }: { onRouteSaved: (routeId: string) => void }): ReactElement {
  const { request, options, selectedOptionId } = useStoreState('chat', (state) => state.conversation);
  const hasMessages = useStoreState('chat', (state) => state.messages.length > 0);
  const isOnline = useIsOnline();
  const { selectOption, startFromMap } = useChatActions();
  const { camera, showOptions, showCurrentPosition } = usePlanCamera(options);
  const { fadingOptions, opacity } = useFadingOptions(options);
  const selectedOption = options.find((option) => option.id === selectedOptionId);
  const hasOptions = options.length > 0;

  const lines = useMemo(
    () => [
      ...createFadingLines(fadingOptions, opacity),
      ...createOptionLines(options, selectedOption, selectOption),
    ],
    [fadingOptions, opacity, options, selectedOption, selectOption],
  );
  const markers = useMemo(
    () => createOptionMarkers(options, selectedOption, selectOption),
    [options, selectedOption, selectOption],
  );

  return (
    // The keyboard resizes the map, so the options are fitted again on each layout.
    <View style={styles.container} onLayout={showOptions}>
      <TopoMap camera={camera} lines={lines} markers={markers} onLongPress={startFromMap} />
      <View style={styles.overlay}>
        <View style={styles.leftColumn}>
          <View>{!isOnline && <MapLabel icon="cloud-offline-outline" text="Offline" />}</View>
          {request && selectedOption ? (
            <SaveOptionButton option={selectedOption} request={request} onSaved={onRouteSaved} />
          ) : (
            <MapLabel
              icon="hand-left-outline"
              text={hasOptions ? 'Tap a walk to choose it' : 'Press and hold to set a start'}
            />
          )}
        </View>
        <View style={styles.buttonColumn}>
          {hasMessages && <NewChatButton />}
          {hasOptions ? (
            <MapButton icon="scan-outline" accessibilityLabel="Show all walks" onPress={showOptions} />
          ) : (
            <MapButton
              icon="locate-outline"
              accessibilityLabel="Show my area"
              onPress={showCurrentPosition}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, minHeight: 72, overflow: 'hidden' },
  overlay: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingBottom: SPACING.lg,
    pointerEvents: 'box-none',
  },
  leftColumn: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  buttonColumn: { gap: SPACING.sm, pointerEvents: 'box-none' },
});
