import type {Message} from '@sotto/domain/guide';
import {useEffect} from 'react';

import {useDeviceServices} from '../../../hooks/useDeviceServices';
import {createId} from '../../../services/createId';
import type {MessageDelivery, OutgoingMessage} from './useMessageDelivery';

interface OutboxOptions {
  conversationId: string;
  delivery: MessageDelivery;
  messages: Message[] | undefined;
  onSpokenMessageAnswered(replyId: string): void;
}

export interface Outbox {
  /** The text of this conversation that `messages` does not hold yet. */
  unsentText: string | null;
  /** Also true while another conversation's message is in flight. */
  isSending: boolean;
  failureMessage: string | null;
  sendMessage(text: string, isSpoken: boolean): void;
  retryMessage(): void;
}

/** One conversation's view of `delivery`. */
export function useOutbox({
  conversationId,
  delivery,
  messages,
  onSpokenMessageAnswered,
}: OutboxOptions): Outbox {
  const {clock} = useDeviceServices();
  const {lastMessage, setLastMessage} = delivery;
  const isOwnMessage = lastMessage?.conversationId === conversationId;
  // An accepted message stays on screen until the listener has it.
  const isDelivered = isOwnMessage
    ? messages?.some(({id}) => id === lastMessage.messageId)
    : delivery.isAccepted;

  useEffect(() => {
    if (lastMessage?.unsentText && isDelivered) {
      setLastMessage({...lastMessage, unsentText: null});
    }
  }, [lastMessage, isDelivered, setLastMessage]);

  function deliverMessage(message: OutgoingMessage): void {
    delivery.deliverMessage(message, replyId => {
      if (message.isSpoken) {
        onSpokenMessageAnswered(replyId);
      }
    });
  }

  const unsentText =
    isOwnMessage && !isDelivered ? lastMessage.unsentText : null;
  return {
    unsentText,
    isSending:
      delivery.isPending || (unsentText !== null && delivery.isAccepted),
    failureMessage: unsentText === null ? null : delivery.failureMessage,
    sendMessage: (text, isSpoken) =>
      deliverMessage({
        conversationId,
        messageId: createId(),
        unsentText: text,
        isSpoken,
        sentAtMs: clock.getNow(),
      }),
    retryMessage() {
      if (lastMessage !== null) {
        deliverMessage(lastMessage);
      }
    },
  };
}
