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

interface RouteListProps {
  summaries: RouteSummary[];
  onOpen: (routeId: string) => void;
}

/** Swiping a row open asks to delete it, as its delete button does. */
export function RouteList({ summaries, onOpen }: RouteListProps): ReactElement {
  const styles = useStyles();
  const listRef = useRef<SwipeListView<RouteSummary>>(null);
  const isSwipingRef = useRef(false);
  const [routeIdToDelete, setRouteIdToDelete] = useState<string | null>(null);
  const routeToDelete = summaries.find((summary) => summary.id === routeIdToDelete);

  // With a mouse or trackpad, the release that ends a swipe also presses the row.
  const openRoute = useCallback(
    (routeId: string) => {
      if (!isSwipingRef.current) onOpen(routeId);
    },
    [onOpen],
  );

  function closeDialog(): void {
    setRouteIdToDelete(null);
    listRef.current?.closeAllOpenRows();
  }

  function endSwipe(): void {
    isSwipingRef.current = false;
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
        swipeGestureBegan={() => {
          isSwipingRef.current = true;
        }}
        onRowOpen={(routeId) => setRouteIdToDelete(routeId)}
        onRowDidOpen={endSwipe}
        onRowDidClose={endSwipe}
        windowSize={7}
        contentContainerStyle={styles.content}
      />
      {routeToDelete && <DeleteRouteDialog route={routeToDelete} onClose={closeDialog} />}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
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
