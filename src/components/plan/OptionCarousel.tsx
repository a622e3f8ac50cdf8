import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACING } from '@/constants/theme';
import { useStoreState } from '@/hooks/useAppContext';
import { useChatActions } from '@/hooks/useChatActions';

import { OPTION_CARD_WIDTH, OptionCard } from './OptionCard';

const CARD_INTERVAL = OPTION_CARD_WIDTH + SPACING.sm;

export function OptionCarousel(): ReactElement {
  const { options, selectedOptionId } = useStoreState('chat', (state) => state.conversation);
  const { selectOption } = useChatActions();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const selectedIndex = options.findIndex((option) => option.id === selectedOptionId);

  // The selection can also come from the map, a message or a restored conversation.
  const scrollToSelection = useCallback(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedIndex) * CARD_INTERVAL,
      animated: !isMotionReduced,
    });
  }, [selectedIndex, isMotionReduced]);
  useEffect(scrollToSelection, [scrollToSelection]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      snapToInterval={CARD_INTERVAL}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scrollToSelection}
    >
      <View role="radiogroup" aria-label="Walks" style={styles.row}>
        {options.map((option, index) => (
          <OptionCard
            key={option.id}
            option={option}
            index={index}
            isSelected={index === selectedIndex}
            onPress={() => selectOption(option.id)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
