import {hasErrorCode} from '@sotto/domain/errors';
import {guideTurnContract} from '@sotto/domain/guide';
import {useState} from 'react';
import {z} from 'zod';

import {useAccountScope} from '../../../hooks/useAccountScope';
import {useAction} from '../../../hooks/useAction';
import {useStoredDraft} from '../../../hooks/useStoredDraft';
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

type ReplyListener = (replyId: string) => void;

export interface MessageDelivery {
  isLoaded: boolean;
  /** Stored with its id, so that a retry after a restart cannot count twice. */
  lastMessage: OutgoingMessage | null;
  isPending: boolean;
  isAccepted: boolean;
  /** Null unless `lastMessage` has to be sent again. */
  failureMessage: string | null;
  deliverMessage(message: OutgoingMessage, onAnswered: ReplyListener): void;
  setLastMessage(message: OutgoingMessage | null): void;
}

/** Sends one message at a time. It outlives a conversation, because the user can open another during a call. */
export function useMessageDelivery(): MessageDelivery {
  const scope = useAccountScope();
  const [acceptedId, setAcceptedId] = useState<string | null>(null);
  const {
    draft: lastMessage,
    isLoaded,
    setDraft: setLastMessage,
  } = useStoredDraft('guideOutbox', storedMessageSchema, null);

  const turn = useAction(
    async (message: OutgoingMessage, onAnswered: ReplyListener) => {
      const {conversationId, messageId, unsentText} = message;
      setLastMessage(message);
      const {replyId} = await callFunction(scope, guideTurnContract, {
        conversationId,
        messageId,
        text: unsentText ?? '',
      });
      setAcceptedId(messageId);
      onAnswered(replyId);
    },
  );

  const isAccepted = acceptedId === lastMessage?.messageId;
  const hasFailed =
    Boolean(lastMessage?.unsentText) && !turn.isPending && !isAccepted;
  const reason = hasErrorCode(turn.error, 'insufficient-credits')
    ? NO_CREDIT_MESSAGE
    : turn.errorMessage;
  return {
    isLoaded,
    lastMessage,
    isPending: turn.isPending,
    isAccepted,
    failureMessage: hasFailed ? (reason ?? INTERRUPTED_MESSAGE) : null,
    deliverMessage: turn.run,
    setLastMessage,
  };
}
