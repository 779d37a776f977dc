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

import type {UserContext} from '../platform/context';
import {getReference, runUserTransaction} from '../platform/documents';
import {createDraft} from '../sessions/createDraft';
import {
  getMessagePath,
  readDialogue,
  requireGuideMessage,
  writeDialogue,
  writeTurn,
} from './guideDocuments';

function requireOpenProposal({proposal, proposalStatus}: Message): Proposal {
  if (proposal === undefined || proposalStatus !== 'open') {
    throw new AppError(
      'proposal-closed',
      `proposalStatus=${proposalStatus} is not open`,
    );
  }
  return proposal;
}

function recordApproval(
  context: UserContext,
  key: MessageKey,
  sessionId: string,
): Promise<void> {
  const {uid} = context;
  return runUserTransaction(uid, async transaction => {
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
  });
}

export async function approveProposal(
  context: UserContext,
  key: MessageKey,
): Promise<CallableResponse<typeof approveProposalContract>> {
  const message = await requireGuideMessage(context.uid, key);
  if (message.sessionId !== undefined) {
    return {sessionId: message.sessionId};
  }
  const proposal = requireOpenProposal(message);
  const sessionId = getProposedSessionId(message.id);
  await createDraft(context, {
    ...proposal,
    sessionId,
    source: 'guide',
    format: {
      modality: proposal.modality,
      style: null,
      ending: proposal.themeId === 'sleep' ? 'sleep' : null,
    },
  });
  await recordApproval(context, key, sessionId);
  return {sessionId};
}

export async function declineProposal(
  context: UserContext,
  key: MessageKey,
): Promise<CallableResponse<typeof declineProposalContract>> {
  const {takeDeclineTurn} = await import('./engine/takeTurn');
  return runUserTransaction(context.uid, async transaction => {
    const [message, stored] = await Promise.all([
      requireGuideMessage(context.uid, key, transaction),
      readDialogue(transaction, context, key.conversationId),
    ]);
    if (message.proposalStatus !== 'declined') {
      requireOpenProposal(message);
      writeTurn(transaction, context, {
        stored,
        result: takeDeclineTurn(stored.dialogue),
        userMessage: null,
      });
    }
    return {};
  });
}
