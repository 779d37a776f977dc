import {
  conversationDeletionSchema,
  getConversationDeletionPath,
  getMessagesPath,
  type Message,
  messageSchema,
} from '@sotto/domain/guide';
import {orderBy} from 'firebase/firestore';
import {useEffect, useState} from 'react';

import {useAccountScope} from '../../../hooks/useAccountScope';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useCollectionQuery} from '../../../hooks/useCollectionQuery';
import {useDocument} from '../../../hooks/useDocument';
import {type PagedResource, usePagedQuery} from '../../../hooks/usePagedQuery';
import {createId} from '../../../services/createId';
import type {MessageDelivery} from './useMessageDelivery';

const NEWEST_FIRST = [orderBy('index', 'desc')];

/** Newest first. When any device deletes the conversation, the screen moves to a new one, with its unsent message. */
export function useConversationMessages(
  conversationId: string,
  delivery: MessageDelivery,
): PagedResource<Message> {
  const {uid} = useAccountScope();
  const navigation = useAppNavigation();
  const deletion = useDocument(
    getConversationDeletionPath(uid, conversationId),
    conversationDeletionSchema,
  );
  const messages = usePagedQuery(
    useCollectionQuery(getMessagesPath(uid, conversationId), NEWEST_FIRST),
    messageSchema,
  );
  const [nextId] = useState(() => createId());

  useEffect(() => {
    if (!deletion.data) {
      return;
    }
    const {lastMessage, isAccepted, setLastMessage} = delivery;
    if (lastMessage?.conversationId === conversationId) {
      setLastMessage(
        isAccepted ? null : {...lastMessage, conversationId: nextId},
      );
    }
    navigation.setParams({conversationId: nextId});
  }, [deletion.data, delivery, conversationId, nextId, navigation]);

  // The rules refuse a deleted conversation's messages, which is not a failure to show.
  const errorMessage =
    deletion.data === null || deletion.errorMessage
      ? messages.errorMessage
      : null;
  return {...messages, errorMessage};
}
