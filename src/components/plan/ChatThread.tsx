import { type ReactElement, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, FlatList, StyleSheet, View } from 'react-native';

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
  const [viewportHeight, setViewportHeight] = useState(0);
  const [latestRowHeight, setLatestRowHeight] = useState(0);
  const [latestMessage] = messages;
  const optionsMessage = messages.find((message) => message.requestSnapshotId !== null);
  const isPending = pendingTurnCount > 0;

  // When the latest row is taller than the viewport, its text takes priority over its cards and chips.
  useEffect(() => {
    listRef.current?.scrollToOffset({
      offset: Math.max(0, latestRowHeight - viewportHeight),
      animated: false,
    });
  }, [latestMessage, latestRowHeight, viewportHeight]);

  useEffect(() => {
    if (latestMessage.author === 'app') AccessibilityInfo.announceForAccessibility(latestMessage.text);
  }, [latestMessage]);

  function renderRow(message: ChatMessage): ReactElement {
    const isLatest = message === latestMessage;
    const hasOptions = message === optionsMessage && conversation.options.length > 0;
    return (
      <View onLayout={isLatest ? (event) => setLatestRowHeight(event.nativeEvent.layout.height) : undefined}>
        <MessageBubble author={message.author} text={message.text} />
        {hasOptions && <OptionCarousel />}
        {isLatest && isPending && <MessageBubble author="app" text="Looking at the map…" isPending />}
        {isLatest && !isPending && (
          <SuggestionChips labels={conversation.chips} overflow={hasOptions ? 'scroll' : 'wrap'} />
        )}
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      role="log"
      aria-label="Chat"
      inverted
      data={messages}
      renderItem={({ item }) => renderRow(item)}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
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
  content: { flexGrow: 1, justifyContent: 'flex-end' },
});
