import {
  approveProposalContract,
  conversationDeletionSchema,
  declineProposalContract,
  deleteConversationContract,
  getConversationDeletionPath,
  guideTurnContract,
  speakReplyContract,
} from '@sotto/domain/guide';
import {onDocumentCreated} from 'firebase-functions/v2/firestore';

import {
  createCallable,
  createTransactionCallable,
} from '../platform/createCallable';
import {createSchedule} from '../platform/createSchedule';
import type {FunctionMap} from '../platform/FunctionMap';
import {
  BACKGROUND_RUNTIME,
  SPEECH_RUNTIME,
  TEXT_RUNTIME,
} from '../platform/runtimeOptions';
import type {ServerServices} from '../platform/ServerServices';
import {approveProposal, declineProposal} from './answerProposal';
import {deleteConversation} from './deleteConversation';
import {
  eraseConversation,
  finishConversationDeletions,
} from './eraseConversation';
import {guideTurn} from './guideTurn';
import {speakReply} from './speakReply';

export function createGuideFunctions(services: ServerServices): FunctionMap {
  return {
    guideTurn: createTransactionCallable(
      services,
      guideTurnContract,
      guideTurn,
      TEXT_RUNTIME,
    ),
    approveProposal: createTransactionCallable(
      services,
      approveProposalContract,
      approveProposal,
      TEXT_RUNTIME,
    ),
    declineProposal: createTransactionCallable(
      services,
      declineProposalContract,
      declineProposal,
    ),
    speakReply: createCallable(
      services,
      speakReplyContract,
      speakReply,
      SPEECH_RUNTIME,
    ),
    deleteConversation: createCallable(
      services,
      deleteConversationContract,
      deleteConversation,
    ),
    eraseConversation: onDocumentCreated(
      {
        ...BACKGROUND_RUNTIME,
        document: getConversationDeletionPath('{uid}', '{conversationId}'),
      },
      ({params}) =>
        eraseConversation(services, conversationDeletionSchema.parse(params)),
    ),
    finishConversationDeletions: createSchedule(
      services,
      'every 10 minutes',
      finishConversationDeletions,
    ),
  };
}
