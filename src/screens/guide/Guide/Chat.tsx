import type {ReactElement} from 'react';

import {PendingState} from '../../../components/features/app/PendingState';
import {MembershipLock} from '../../../components/features/membership/MembershipLock';
import {Screen, ScrollArea} from '../../../components/layout';
import {Skeleton} from '../../../components/ui';
import {useMembership} from '../../../hooks/account/useMembership';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {ChatFooter} from './ChatFooter';
import {ChatHeader} from './ChatHeader';
import {Introduction} from './Introduction';
import {MessageList} from './MessageList';
import {type ChatState, useChat} from './useChat';
import type {MessageDelivery} from './useMessageDelivery';

interface ChatProps {
  conversationId: string;
  delivery: MessageDelivery;
}

function ChatBody({
  conversationId,
  chat,
}: {
  conversationId: string;
  chat: ChatState;
}): ReactElement {
  const isOnline = useIsOnline();
  const {data, errorMessage} = chat.messages;

  if (!errorMessage && (data?.length || chat.outbox.unsentText !== null)) {
    return <MessageList conversationId={conversationId} chat={chat} />;
  }
  if (!errorMessage && data && isOnline) {
    return <Introduction onSend={chat.sendSuggestion} />;
  }
  return (
    <ScrollArea hasFooter>
      <PendingState
        resource={chat.messages}
        offlineMessage="Anything you write here is kept until you’re back online.">
        <Skeleton shape="chat" />
      </PendingState>
    </ScrollArea>
  );
}

export function Chat({conversationId, delivery}: ChatProps): ReactElement {
  const chat = useChat(conversationId, delivery);
  const {hasAccess} = useMembership();
  const hasMessages = Boolean(chat.messages.data?.length);
  // Without a membership, earlier conversations can still be read and deleted.
  const isLocked = !hasAccess && !hasMessages;
  return (
    <Screen
      isScrollable={isLocked}
      hasGutter={isLocked}
      header={
        <ChatHeader
          conversationId={conversationId}
          hasMessages={hasMessages}
          speech={chat.speech}
        />
      }
      footer={isLocked ? null : <ChatFooter chat={chat} />}>
      {isLocked ? (
        <MembershipLock feature="guide" />
      ) : (
        <ChatBody conversationId={conversationId} chat={chat} />
      )}
    </Screen>
  );
}
