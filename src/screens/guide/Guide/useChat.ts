import {
  getMessagesPath,
  type Message,
  messageSchema,
} from '@sotto/domain/guide';
import {collection, orderBy, query} from 'firebase/firestore';
import {useMemo} from 'react';
import {z} from 'zod';

import {useAccountScope} from '../../../hooks/useAccountScope';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {type PagedResource, usePagedQuery} from '../../../hooks/usePagedQuery';
import {useStoredDraft} from '../../../hooks/useStoredDraft';
import {type LastOutgoingMessage, type Outbox, useOutbox} from './useOutbox';
import {type SpokenReplies, useSpokenReplies} from './useSpokenReplies';

const composerSchema = z.object({text: z.string(), isSpoken: z.boolean()});
const EMPTY_COMPOSER = {text: '', isSpoken: false};

export interface ChatState {
  /** Newest first. */
  messages: PagedResource<Message>;
  outbox: Outbox;
  speech: SpokenReplies;
  text: string;
  setText(text: string): void;
  addTranscript(transcript: string): void;
  sendText(): void;
  sendSuggestion(suggestion: string): void;
  editUnsentText(): void;
}

function joinTexts(...texts: (string | null | undefined)[]): string {
  return texts.filter(Boolean).join(' ');
}

export function useChat(
  conversationId: string,
  lastMessage: LastOutgoingMessage,
): ChatState {
  const {firebase, uid} = useAccountScope();
  const navigation = useAppNavigation();
  const messagesQuery = useMemo(
    () =>
      query(
        collection(firebase.firestore, getMessagesPath(uid, conversationId)),
        orderBy('index', 'desc'),
      ),
    [firebase, uid, conversationId],
  );
  const messages = usePagedQuery(messagesQuery, messageSchema);
  const {draft, setDraft} = useStoredDraft(
    'guideComposer',
    composerSchema,
    EMPTY_COMPOSER,
  );
  const speech = useSpokenReplies(conversationId);
  const outbox = useOutbox({
    conversationId,
    lastMessage,
    messages: messages.data,
    onSpokenMessageAnswered(replyId) {
      if (!speech.isMuted && navigation.isFocused()) {
        speech.speakReply(replyId);
      }
    },
  });

  /** The outbox holds one message, so a failed one returns to the composer when another replaces it. */
  function restoreUnsentText(typedText: string): void {
    setDraft({
      text: joinTexts(lastMessage.draft?.unsentText, typedText),
      isSpoken: false,
    });
  }

  return {
    messages,
    outbox,
    speech,
    text: draft.text,
    setText: text => setDraft({text, isSpoken: draft.isSpoken && text !== ''}),
    addTranscript: transcript =>
      setDraft({
        text: joinTexts(draft.text.trim(), transcript),
        isSpoken: true,
      }),
    sendText() {
      restoreUnsentText('');
      outbox.sendMessage(draft.text.trim(), draft.isSpoken);
    },
    sendSuggestion(suggestion) {
      restoreUnsentText(draft.text);
      outbox.sendMessage(suggestion, false);
    },
    editUnsentText() {
      restoreUnsentText(draft.text);
      lastMessage.clearDraft();
    },
  };
}
