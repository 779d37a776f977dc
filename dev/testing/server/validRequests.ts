import {deleteAccountContract} from '@sotto/domain/account';
import * as auth from '@sotto/domain/auth';
import * as capsules from '@sotto/domain/capsules';
import {validateReceiptContract} from '@sotto/domain/entitlement';
import * as guide from '@sotto/domain/guide';
import * as live from '@sotto/domain/live';
import {registerPushDeviceContract} from '@sotto/domain/notifications';
import * as practice from '@sotto/domain/practice';
import {reportContentContract} from '@sotto/domain/reports';
import type {CallableContract, CallableRequest} from '@sotto/domain/schemas';
import * as sessions from '@sotto/domain/sessions';
import {getLocalDate} from '@sotto/domain/time';
import * as voiceClone from '@sotto/domain/voiceClone';
import * as writing from '@sotto/domain/writing';

/** The draft that the requests name. */
export const SESSION_ID = 'session';

const sessionId = SESSION_ID;
const text = 'I want to speak up in meetings.';
const email = 'ada@sotto.example';
const date = getLocalDate(Date.now(), 'UTC');
const script = [{line: text, stage: 'Opening', userPhrases: ['speak up']}];
const messageKey = {conversationId: 'conversation', messageId: 'message'};
const programDay = {enrollmentId: 'enrollment', dayNumber: 1};

function createBase64(byteCount: number) {
  return Buffer.alloc(byteCount).toString('base64');
}

function createRow<Contract extends CallableContract>(
  contract: Contract,
  request: CallableRequest<Contract>,
): {name: string; contract: CallableContract; request: unknown} {
  return {name: contract.name, contract, request};
}

/** One well-formed request for each callable. */
export const VALID_REQUESTS = [
  createRow(auth.requestCodeContract, {email}),
  createRow(auth.verifyCodeContract, {
    email,
    code: '123456',
    requestId: 'request',
  }),
  createRow(deleteAccountContract, {}),
  createRow(validateReceiptContract, {
    receipt: {
      storeTransactionId: 'transaction',
      productId: 'sotto.monthly',
      periodEnd: 0,
      token: 'token',
    },
  }),

  createRow(writing.draftAffirmationsContract, {focus: text}),
  createRow(writing.screenTextsContract, {texts: [text]}),
  createRow(writing.analyzeIntentionContract, {intention: text}),
  createRow(writing.generateScriptContract, {
    kind: 'create',
    sessionId: 'new',
    settings: {
      intention: text,
      goal: 'ask for help',
      format: {modality: 'meditation'},
      lengthMin: 5,
      voiceId: 'wren',
      musicId: 'warm-pads',
    },
  }),
  createRow(writing.generateScriptContract, {
    kind: 'regenerate',
    sessionId,
    generationId: 'generation',
  }),
  createRow(sessions.updateDraftContract, {
    sessionId,
    generationId: sessionId,
    script,
  }),
  createRow(sessions.approveSessionContract, {
    sessionId,
    script,
    attemptNumber: 1,
  }),
  createRow(sessions.copySessionContract, {sessionId, draftId: 'copy'}),
  createRow(sessions.rateSessionContract, {
    sessionId,
    ratingBefore: 8,
    ratingAfter: 3,
  }),
  createRow(sessions.deleteSessionContract, {sessionId}),
  createRow(reportContentContract, {
    reportId: 'report',
    target: {kind: 'script', sessionId},
    reason: 'other',
    comment: text,
  }),
  createRow(reportContentContract, {
    reportId: 'report',
    target: {kind: 'guideMessage', ...messageKey},
    reason: 'other',
    comment: text,
  }),

  createRow(guide.guideTurnContract, {...messageKey, text}),
  createRow(guide.approveProposalContract, messageKey),
  createRow(guide.declineProposalContract, messageKey),
  createRow(guide.speakReplyContract, messageKey),
  createRow(guide.deleteConversationContract, {conversationId: 'conversation'}),

  createRow(practice.startProgramContract, {
    enrollmentId: 'enrollment',
    focus: text,
  }),
  createRow(practice.draftProgramSessionContract, {dayNumber: 1}),
  createRow(practice.completeProgramDayContract, {date, programDay}),
  createRow(practice.saveReflectionContract, {
    id: 'reflection',
    date,
    prompt: text,
    answer: text,
    programDay,
    editedAtMs: 1,
  }),

  createRow(capsules.getCapsuleKeyContract, {}),
  createRow(capsules.sealCapsuleContract, {
    capsuleId: 'capsule',
    title: text,
    deliverOn: `${new Date().getFullYear() + 2}-01-01`,
    encryptedBody: {
      formatVersion: 1,
      iv: createBase64(16),
      ciphertext: createBase64(16),
      mac: createBase64(32),
    },
  }),
  createRow(capsules.openCapsuleContract, {capsuleId: 'capsule'}),
  createRow(capsules.deleteCapsuleContract, {capsuleId: 'capsule'}),
  createRow(registerPushDeviceContract, {
    token: 'token',
    scheduledCapsuleIds: ['capsule'],
  }),

  createRow(live.getServerTimeContract, {}),
  createRow(live.refreshListenerCountContract, {roomId: `${date}_morning_0`}),

  createRow(voiceClone.submitVoiceCloneContract, {
    submissionId: 'submission',
    recordingsBase64: [1, 2, 3].map(createBase64),
  }),
  createRow(voiceClone.deleteVoiceCloneContract, {shouldDeleteSessions: true}),
];
