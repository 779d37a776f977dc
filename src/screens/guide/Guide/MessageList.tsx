import type {Message} from '@sotto/domain/guide';
import {type ReactElement, useEffect, useRef, useState} from 'react';
import {FlatList, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {ReportSheet} from '../../../components/features/safety/ReportSheet';
import {ActionSheet} from '../../../components/modals';
import {useAnnouncement} from '../../../components/ui';
import {GuideMessage} from './GuideMessage';
import {styles} from './styles';
import type {ChatState} from './useChat';
import {UnsentMessage, UserBubble} from './UserMessage';

interface MessageListProps {
  conversationId: string;
  chat: ChatState;
}

export function MessageList({
  conversationId,
  chat,
}: MessageListProps): ReactElement {
  const {messages, outbox, speech} = chat;
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<Message>>(null);
  const [sheetName, setSheetName] = useState<'menu' | 'report' | null>(null);
  const [messageId, setMessageId] = useState('');
  const closeSheet = (): void => setSheetName(null);

  useAnnouncement(messages.data?.[0]?.text);
  useEffect(() => {
    if (outbox.isSending) {
      listRef.current?.scrollToOffset({offset: 0, animated: !isMotionReduced});
    }
  }, [outbox.isSending, isMotionReduced]);

  function renderMessage({item: message}: {item: Message}): ReactElement {
    if (message.role === 'user') {
      return <UserBubble text={message.text} />;
    }
    return (
      <GuideMessage
        conversationId={conversationId}
        message={message}
        speech={speech}
        onPress={() => {
          setMessageId(message.id);
          setSheetName('menu');
        }}
      />
    );
  }

  return (
    <View style={styles.list}>
      {/* Inverted, so that the newest message stays above the keyboard as the list shrinks. */}
      <FlatList
        ref={listRef}
        inverted
        data={messages.data}
        renderItem={renderMessage}
        onEndReached={messages.loadNextPage}
        ListHeaderComponent={
          outbox.unsentText === null ? null : (
            <UnsentMessage
              text={outbox.unsentText}
              outbox={outbox}
              onEdit={chat.editUnsentText}
            />
          )
        }
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        contentContainerStyle={styles.listContent}
      />
      <ActionSheet
        isVisible={sheetName === 'menu'}
        title="This reply"
        actions={[
          {
            label: 'Read aloud',
            icon: 'volume-2',
            onPress: () => speech.speakReply(messageId),
          },
          {
            label: 'Report',
            icon: 'flag',
            onPress: () => setSheetName('report'),
          },
        ]}
        onClose={closeSheet}
      />
      <ReportSheet
        target={
          sheetName === 'report'
            ? {kind: 'guideMessage', conversationId, messageId}
            : null
        }
        onClose={closeSheet}
      />
    </View>
  );
}
