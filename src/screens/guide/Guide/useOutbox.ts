import {hasErrorCode} from '@sotto/domain/errors';
import {guideTurnContract, type Message} from '@sotto/domain/guide';
import {useEffect, useState} from 'react';
import {z} from 'zod';

import {useAccountScope} from '../../../hooks/useAccountScope';
import {useAction} from '../../../hooks/useAction';
import {useStoredDraft} from '../../../hooks/useStoredDraft';
import type {StoredDraft} from '../../../hooks/useStoredState';
import {createId} from '../../../services/createId';
import {callFunction} from '../../../services/server/callFunction';

const NO_CREDIT_MESSAGE =
  'Every tenth message costs 1 credit, and you have none left. Your message is kept here.';
const INTERRUPTED_MESSAGE = 'This message wasn’t sent.';

const outgoingMessageSchema = z.object({
  conversationId: z.string(),
  messageId: z.string(),
  /** Null once the server has the message. */
  unsentText: z.string().nullable(),
  isSpoken: z.boolean(),
  sentAtMs: z.number(),
});
export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;

const storedMessageSchema = outgoingMessageSchema.nullable();

export type LastOutgoingMessage = StoredDraft<OutgoingMessage | null>;

interface OutboxOptions {
  conversationId: string;
  lastMessage: LastOutgoingMessage;
  messages: Message[] | undefined;
  onSpokenMessageAnswered(replyId: string): void;
}

export interface Outbox {
  /** The text of this conversation that `messages` does not hold yet. */
  unsentText: string | null;
  isSending: boolean;
  failureMessage: string | null;
  sendMessage(text: string, isSpoken: boolean): void;
  retryMessage(): void;
}

/** Stored with its id, so that a retry after a restart cannot count twice. */
export function useLastOutgoingMessage(): LastOutgoingMessage {
  return useStoredDraft('guideOutbox', storedMessageSchema, null);
}

export function useOutbox({
  conversationId,
  lastMessage,
  messages,
  onSpokenMessageAnswered,
}: OutboxOptions): Outbox {
  const scope = useAccountScope();
  const [acceptedId, setAcceptedId] = useState<string | null>(null);
  const {draft, setDraft} = lastMessage;
  const outgoing =
    draft?.conversationId === conversationId && draft.unsentText !== null
      ? draft
      : null;
  const isListed = messages?.some(({id}) => id === outgoing?.messageId);

  useEffect(() => {
    if (outgoing !== null && isListed) {
      setDraft({...outgoing, unsentText: null});
    }
  }, [outgoing, isListed, setDraft]);

  const delivery = useAction(
    async ({messageId, unsentText, isSpoken}: OutgoingMessage) => {
      const {replyId} = await callFunction(scope, guideTurnContract, {
        conversationId,
        messageId,
        text: unsentText ?? '',
      });
      setAcceptedId(messageId);
      if (isSpoken) {
        onSpokenMessageAnswered(replyId);
      }
    },
  );

  const unsentText = isListed ? null : (outgoing?.unsentText ?? null);
  const hasFailed =
    unsentText !== null &&
    !delivery.isPending &&
    acceptedId !== outgoing?.messageId;
  const reason = hasErrorCode(delivery.error, 'insufficient-credits')
    ? NO_CREDIT_MESSAGE
    : delivery.errorMessage;
  return {
    unsentText,
    isSending: delivery.isPending || (unsentText !== null && !hasFailed),
    failureMessage: hasFailed ? (reason ?? INTERRUPTED_MESSAGE) : null,
    sendMessage(text, isSpoken) {
      const message = {
        conversationId,
        messageId: createId(),
        unsentText: text,
        isSpoken,
        sentAtMs: scope.clock.getNow(),
      };
      setDraft(message);
      delivery.run(message);
    },
    retryMessage() {
      if (outgoing !== null) {
        delivery.run(outgoing);
      }
    },
  };
}
