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
import type {LastOutgoingMessage} from './useOutbox';

const NEWEST_FIRST = [orderBy('index', 'desc')];

/** Newest first. When any device deletes the conversation, the screen moves to a new one, with its unsent message. */
export function useConversationMessages(
  conversationId: string,
  {draft, setDraft}: LastOutgoingMessage,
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
    if (deletion.data) {
      if (draft?.conversationId === conversationId) {
        setDraft({...draft, conversationId: nextId});
      }
      navigation.setParams({conversationId: nextId});
    }
  }, [deletion.data, draft, setDraft, conversationId, nextId, navigation]);

  // The rules refuse a deleted conversation's messages, which is not a failure to show.
  const errorMessage =
    deletion.data === null || deletion.errorMessage
      ? messages.errorMessage
      : null;
  return {...messages, errorMessage};
}
