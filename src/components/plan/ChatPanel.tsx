import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStoreState } from '@/hooks/useAppContext';
import { useChatActions } from '@/hooks/useChatActions';
import { createStylesHook } from '@/hooks/useTheme';

import { ChatThread } from './ChatThread';
import { Composer } from './Composer';
import { EmptyChat } from './EmptyChat';
import { RequestChips } from './RequestChips';

export function ChatPanel(): ReactElement {
  const styles = useStyles();
  const request = useStoreState('chat', (state) => state.conversation.request);
  const hasMessages = useStoreState('chat', (state) => state.messages.length > 0);
  const { sendText } = useChatActions();
  return (
    <View style={[styles.panel, hasMessages && styles.withThread]}>
      {request && <RequestChips request={request} />}
      {hasMessages ? <ChatThread /> : <EmptyChat />}
      <Composer placeholder={request ? 'Ask for a change' : 'Describe your walk'} onSend={sendText} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  // The empty state takes only the height that it needs, and the map takes the rest.
  panel: { flexShrink: 1, borderTopWidth: 1, borderTopColor: colors.border },
  withThread: { flex: 1.25 },
}));
