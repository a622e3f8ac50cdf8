import { type ReactElement, useCallback, useRef, useState } from 'react';
import { View } from 'react-native';
import { SwipeListView } from 'react-native-swipe-list-view';

import { Icon } from '@/components/layout/Icon';
import { RADII, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import type { RouteSummary } from '@/types/routeSummary';

import { DeleteRouteDialog } from './DeleteRouteDialog';
import { RouteRow } from './RouteRow';

const SWIPE_OPEN_WIDTH = 88;
/** The library's default of 2 turns an unsteady tap into a swipe. */
const SWIPE_START_DISTANCE = 10;

interface RouteListProps {
  summaries: RouteSummary[];
  onOpen: (routeId: string) => void;
}

/** Swiping a row open asks to delete it, as its delete button does. */
export function RouteList({ summaries, onOpen }: RouteListProps): ReactElement {
  const styles = useStyles();
  const listRef = useRef<SwipeListView<RouteSummary>>(null);
  const isEndingSwipeRef = useRef(false);
  const [routeIdToDelete, setRouteIdToDelete] = useState<string | null>(null);
  const routeToDelete = summaries.find((summary) => summary.id === routeIdToDelete);

  const openRoute = useCallback(
    (routeId: string) => {
      if (!isEndingSwipeRef.current) onOpen(routeId);
    },
    [onOpen],
  );

  function closeDialog(): void {
    setRouteIdToDelete(null);
    listRef.current?.closeAllOpenRows();
  }

  // With a mouse or trackpad, the release that ends a swipe also presses the row.
  function ignoreReleasePress(): void {
    isEndingSwipeRef.current = true;
    setTimeout(() => {
      isEndingSwipeRef.current = false;
    });
  }

  return (
    <>
      <SwipeListView
        ref={listRef}
        data={summaries}
        keyExtractor={(summary) => summary.id}
        renderItem={({ item }) => (
          <RouteRow summary={item} onOpen={openRoute} onDelete={setRouteIdToDelete} />
        )}
        renderHiddenItem={() => (
          <View style={styles.swipeAction}>
            <Icon name="trash" size={24} color="onPrimary" />
          </View>
        )}
        extraData={styles}
        rightOpenValue={-SWIPE_OPEN_WIDTH}
        disableRightSwipe
        disableHiddenLayoutCalculation
        closeOnRowPress={false}
        directionalDistanceChangeThreshold={SWIPE_START_DISTANCE}
        useNativeDriver={false}
        swipeGestureEnded={ignoreReleasePress}
        onRowOpen={(routeId) => setRouteIdToDelete(routeId)}
        windowSize={7}
        swipeRowStyle={styles.row}
        contentContainerStyle={styles.content}
      />
      {routeToDelete && <DeleteRouteDialog route={routeToDelete} onClose={closeDialog} />}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  row: { marginTop: SPACING.sm },
  swipeAction: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    // The margin keeps the fill from showing at the anti-aliased corners of the row above it.
    margin: 1,
    paddingRight: 32,
    borderRadius: RADII.card,
    backgroundColor: colors.errorText,
  },
}));
