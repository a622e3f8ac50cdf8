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
    <View style={styles.panel}>
      {request && <RequestChips request={request} />}
      {hasMessages ? <ChatThread /> : <EmptyChat />}
      <Composer placeholder={request ? 'Ask for a change' : 'Describe your walk'} onSend={sendText} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  // With the keyboard open on a small phone, `minHeight` takes the composer's room from the map.
  panel: { flex: 1.25, minHeight: 200, borderTopWidth: 1, borderTopColor: colors.border },
}));
