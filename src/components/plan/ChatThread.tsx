import { type ReactElement, useEffect, useRef } from 'react';
import { AccessibilityInfo, FlatList, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useStoreState } from '@/hooks/useAppContext';
import type { ChatMessage } from '@/types/chat';

import { showToast } from '../layout/toast';
import { MessageBubble } from './MessageBubble';
import { OptionCarousel } from './OptionCarousel';
import { SuggestionChips } from './SuggestionChips';

export function ChatThread(): ReactElement {
  const { messages, conversation, pendingTurnCount, loadOlderMessages } = useStoreState(
    'chat',
    (state) => state,
  );
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const [latestMessage] = messages;
  const optionsMessage =
    conversation.options.length > 0 && messages.find((message) => message.requestSnapshotId !== null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    if (latestMessage.author === 'app') AccessibilityInfo.announceForAccessibility(latestMessage.text);
  }, [latestMessage]);

  const threadEnd =
    pendingTurnCount > 0 ? (
      <MessageBubble author="app" text="Looking at the map…" isPending />
    ) : (
      <SuggestionChips
        labels={conversation.chips}
        overflow={optionsMessage === latestMessage ? 'scroll' : 'wrap'}
      />
    );

  return (
    <FlatList
      ref={listRef}
      role="log"
      aria-label="Chat"
      inverted
      data={messages}
      renderItem={({ item }) => (
        <View>
          <MessageBubble author={item.author} text={item.text} />
          {item === optionsMessage && <OptionCarousel />}
        </View>
      )}
      ListHeaderComponent={threadEnd}
      onEndReached={() =>
        loadOlderMessages().catch(() => showToast('error', 'Earlier messages couldn’t be read.'))
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The list is inverted, so `flex-end` keeps a short thread at the top.
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingVertical: SPACING.xs },
});
