import type {Message} from '@sotto/domain/guide';
import {z} from 'zod';

import {useAppNavigation} from '../../../hooks/useAppNavigation';
import type {PagedResource} from '../../../hooks/usePagedQuery';
import {useStoredDraft} from '../../../hooks/useStoredDraft';
import {useConversationMessages} from './useConversationMessages';
import type {MessageDelivery} from './useMessageDelivery';
import {type Outbox, useOutbox} from './useOutbox';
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
  delivery: MessageDelivery,
): ChatState {
  const navigation = useAppNavigation();
  const messages = useConversationMessages(conversationId, delivery);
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
