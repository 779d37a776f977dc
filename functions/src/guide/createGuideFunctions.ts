import {
  approveProposalContract,
  declineProposalContract,
  deleteConversationContract,
  guideTurnContract,
  speakReplyContract,
} from '@sotto/domain/guide';

import {createCallable} from '../platform/createCallable';
import type {FunctionMap} from '../platform/FunctionMap';
import {SPEECH_RUNTIME, TEXT_RUNTIME} from '../platform/runtimeOptions';
import type {ServerServices} from '../platform/ServerServices';
import {approveProposal, declineProposal} from './answerProposal';
import {deleteConversation} from './deleteConversation';
import {guideTurn} from './guideTurn';
import {speakReply} from './speakReply';

export function createGuideFunctions(services: ServerServices): FunctionMap {
  return {
    guideTurn: createCallable(
      services,
      guideTurnContract,
      guideTurn,
      TEXT_RUNTIME,
    ),
    approveProposal: createCallable(
      services,
      approveProposalContract,
      approveProposal,
      TEXT_RUNTIME,
    ),
    declineProposal: createCallable(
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
  };
}
