import {AppError} from '@sotto/domain/errors';
import type {guideTurnContract} from '@sotto/domain/guide';
import type {CallableResponse, ParsedRequest} from '@sotto/domain/schemas';
import type {Transaction} from 'firebase-admin/firestore';
import {z} from 'zod';

import {
  readUserContext,
  type TokenContext,
  type UserContext,
} from '../platform/context';
import {runRefusableTransaction} from '../platform/transactions';
import {
  consumeUserRateLimit,
  getRateLimitPath,
} from '../platform/userRateLimits';
import {chargeMessage, listChargePaths} from './chargeMessage';
import {listDialoguePaths, readDialogue} from './storedDialogue';
import {listMessagePaths, readMessage} from './storedMessages';
import {writeTurn} from './writeTurn';

type TurnRequest = ParsedRequest<typeof guideTurnContract>;
type TurnResponse = CallableResponse<typeof guideTurnContract>;

const answeredMessageSchema = z.object({replyId: z.string()});

async function answerMessage(
  transaction: Transaction,
  context: UserContext,
  {conversationId, messageId, text}: TurnRequest,
): Promise<TurnResponse | AppError> {
  const stored = await readDialogue(transaction, context, conversationId);
  await consumeUserRateLimit(transaction, context, 'guideScreening');
  const {takeTurn} = await import('./engine/takeTurn');
  const result = await takeTurn(stored.dialogue, text);
  try {
    await chargeMessage(transaction, context, result);
  } catch (error) {
    if (error instanceof AppError) {
      return error;
    }
    throw error;
  }
  const userMessage = {id: messageId, text};
  return {
    replyId: writeTurn(transaction, context, {stored, result, userMessage}),
  };
}

/** The messages, the counter and the debit commit together. A refused turn changes only the rate limits. */
export function guideTurn(
  tokenContext: TokenContext,
  request: TurnRequest,
): Promise<TurnResponse> {
  const {uid} = tokenContext;
  return runRefusableTransaction(async transaction => {
    const context = await readUserContext(transaction, tokenContext, [
      ...listMessagePaths(uid, request),
      ...listDialoguePaths(uid, request.conversationId),
      ...listChargePaths(uid),
      getRateLimitPath(uid, 'guideScreening'),
    ]);
    const answeredMessage = await readMessage(
      uid,
      request,
      answeredMessageSchema,
      transaction,
    );
    return answeredMessage ?? answerMessage(transaction, context, request);
  });
}
