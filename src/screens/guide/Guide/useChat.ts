import {
  getMessagesPath,
  type Message,
  messageSchema,
} from '@sotto/domain/guide';
import {orderBy} from 'firebase/firestore';
import {z} from 'zod';

import {useAccountScope} from '../../../hooks/useAccountScope';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useCollectionQuery} from '../../../hooks/useCollectionQuery';
import {type PagedResource, usePagedQuery} from '../../../hooks/usePagedQuery';
import {useStoredDraft} from '../../../hooks/useStoredDraft';
import type {MessageDelivery} from './useMessageDelivery';
import {type Outbox, useOutbox} from './useOutbox';
import {type SpokenReplies, useSpokenReplies} from './useSpokenReplies';

const NEWEST_FIRST = [orderBy('index', 'desc')];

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
  delivery: MessageDelivery,
): ChatState {
  const {uid} = useAccountScope();
  const navigation = useAppNavigation();
  const messagesQuery = useCollectionQuery(
    getMessagesPath(uid, conversationId),
    NEWEST_FIRST,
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
    delivery,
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
      text: joinTexts(delivery.lastMessage?.unsentText, typedText),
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
      delivery.setLastMessage(null);
    },
  };
}
