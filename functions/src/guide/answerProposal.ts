import {AppError} from '@sotto/domain/errors';
import {
  type approveProposalContract,
  type declineProposalContract,
  getProposedSessionId,
  type Message,
  type MessageKey,
  type Proposal,
} from '@sotto/domain/guide';
import type {CallableResponse} from '@sotto/domain/schemas';
import {getFirestore, type Transaction} from 'firebase-admin/firestore';

import {
  readUserContext,
  type TokenContext,
  type UserContext,
} from '../platform/context';
import {getReference} from '../platform/documents';
import {runRefusableTransaction} from '../platform/transactions';
import {type DraftRequest, writeDraft} from '../sessions/createDraft';
import {readGenerationContext} from '../sessions/readGenerationContext';
import {listSessionIdPaths} from '../sessions/sessionCredits';
import {listDialoguePaths, readDialogue, writeDialogue} from './storedDialogue';
import {
  getMessagePath,
  listMessagePaths,
  requireGuideMessage,
} from './storedMessages';
import {writeTurn} from './writeTurn';

function requireOpenProposal({proposal, proposalStatus}: Message): Proposal {
  if (proposal === undefined || proposalStatus !== 'open') {
    throw new AppError(
      'proposal-closed',
      `proposalStatus=${proposalStatus} is not open`,
    );
  }
  return proposal;
}

function listProposalPaths(uid: string, key: MessageKey): string[] {
  return [
    ...listMessagePaths(uid, key),
    ...listDialoguePaths(uid, key.conversationId),
  ];
}

function createDraftRequest(
  proposal: Proposal,
  sessionId: string,
): DraftRequest {
  return {
    ...proposal,
    sessionId,
    source: 'guide',
    format: {
      modality: proposal.modality,
      style: proposal.style ?? null,
      ending: (proposal.style ?? proposal.themeId) === 'sleep' ? 'sleep' : null,
    },
  };
}

async function recordApproval(
  transaction: Transaction,
  context: UserContext,
  key: MessageKey,
  sessionId: string,
): Promise<void> {
  const {uid} = context;
  const stored = await readDialogue(transaction, context, key.conversationId);
  transaction.update(getReference(getMessagePath(uid, key)), {
    proposalStatus: 'approved',
    sessionId,
  });
  if (stored.openProposalId === key.messageId) {
    stored.dialogue.state = {
      ...stored.dialogue.state,
      proposal: null,
      prompt: 'open',
    };
    writeDialogue(transaction, uid, {...stored, openProposalId: null});
  }
}

/** The draft and the proposal's status commit together, so a Decline that wins leaves no draft. */
export function approveProposal(
  tokenContext: TokenContext,
  key: MessageKey,
): Promise<CallableResponse<typeof approveProposalContract>> {
  const {uid} = tokenContext;
  const sessionId = getProposedSessionId(key.messageId);
  return runRefusableTransaction(async transaction => {
    const context = await readGenerationContext(transaction, tokenContext, [
      ...listProposalPaths(uid, key),
      ...listSessionIdPaths(uid, sessionId),
    ]);
    const message = await requireGuideMessage(uid, key, transaction);
    if (message.proposalStatus === 'approved') {
      return {sessionId};
    }
    const request = createDraftRequest(requireOpenProposal(message), sessionId);
    const refusal = await writeDraft(transaction, context, request);
    if (refusal !== null) {
      return refusal;
    }
    await recordApproval(transaction, context, key, sessionId);
    return {sessionId};
  });
}

export async function declineProposal(
  tokenContext: TokenContext,
  key: MessageKey,
): Promise<CallableResponse<typeof declineProposalContract>> {
  const {uid} = tokenContext;
  const {takeDeclineTurn} = await import('./engine/takeTurn');
  return getFirestore().runTransaction(async transaction => {
    const context = await readUserContext(
      transaction,
      tokenContext,
      listProposalPaths(uid, key),
    );
    const message = await requireGuideMessage(uid, key, transaction);
    if (message.proposalStatus !== 'declined') {
      requireOpenProposal(message);
      const stored = await readDialogue(
        transaction,
        context,
        key.conversationId,
      );
      writeTurn(transaction, context, {
        stored,
        result: takeDeclineTurn(stored.dialogue),
        userMessage: null,
      });
    }
    return {};
  });
}
