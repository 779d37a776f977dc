import {
  approveProposalContract,
  declineProposalContract,
  deleteConversationContract,
  getMessagesPath,
  guideTurnContract,
  speakReplyContract,
} from '@sotto/domain/guide';
import {getUserPath} from '@sotto/domain/paths';
import {reportContentContract} from '@sotto/domain/reports';
import {describe, expect, test} from 'vitest';

import {seedAccount} from '../../../dev/seed/seedAccount';
import {createTestServer} from '../../../dev/testing/server/createTestServer';
import {findDocumentsContaining} from '../../../dev/testing/server/findDocumentsContaining';
import {
  FAKE_RENDER_RESULT,
  listDocumentIds,
} from '../../../dev/testing/server/sessionTestSupport';
import {assertFileAccess} from '../files/assertFileAccess';
import {JOB_TIMEOUT_MS} from '../platform/jobDeadline';
import type {SpeechSynthesizer} from '../speech/SpeechSynthesizer';
import {
  eraseConversation,
  finishConversationDeletions,
} from './eraseConversation';

const NOT_FOUND = {code: 'not-found'};
const conversationId = 'first';

const {speechSynthesizer} = (await createTestServer()).services;

function createSpeakingServer(speakText: SpeechSynthesizer['speakText']) {
  return createTestServer({
    speechSynthesizer: {...speechSynthesizer, speakText},
  });
}

const server = await createSpeakingServer(async () => FAKE_RENDER_RESULT);

/** A new account with one answered message. */
async function startConversation(text = 'make me a 10 min sleep meditation') {
  const {uid} = await seedAccount();
  const sendMessage = () =>
    server.callFunction(uid, guideTurnContract, {
      conversationId,
      messageId: 'message',
      text,
    });
  const {replyId} = await sendMessage();
  return {
    uid,
    replyKey: {conversationId, messageId: replyId},
    sendMessage,
    deleteConversation: () =>
      server.callFunction(uid, deleteConversationContract, {conversationId}),
  };
}

async function runScheduleAfterDeadline() {
  await server.advanceClock(JOB_TIMEOUT_MS + 1000);
  await finishConversationDeletions(await server.createContext());
}

describe('before the erasure', async () => {
  const {uid, replyKey, sendMessage, deleteConversation} =
    await startConversation();
  const {audioPath} = await server.callFunction(
    uid,
    speakReplyContract,
    replyKey,
  );
  await deleteConversation();

  test('the call has left the messages to the trigger', async () => {
    expect(
      await listDocumentIds(getMessagesPath(uid, conversationId)),
    ).toHaveLength(2);
  });

  test('a repeated call succeeds', async () => {
    expect(await deleteConversation()).toEqual({});
  });

  test('a retried turn is refused', async () => {
    await expect(sendMessage()).rejects.toMatchObject(NOT_FOUND);
  });

  test.each([
    approveProposalContract,
    declineProposalContract,
    speakReplyContract,
  ])('$name cannot read a message', async contract => {
    await expect(
      server.callFunction(uid, contract, replyKey),
    ).rejects.toMatchObject(NOT_FOUND);
  });

  test('a report cannot copy a message', async () => {
    await expect(
      server.callFunction(uid, reportContentContract, {
        reportId: 'report',
        target: {kind: 'guideMessage', ...replyKey},
        reason: 'other',
        comment: 'The reply is unclear.',
      }),
    ).rejects.toMatchObject(NOT_FOUND);
  });

  test('a spoken reply cannot be downloaded', async () => {
    await expect(assertFileAccess(uid, audioPath)).rejects.toMatchObject(
      NOT_FOUND,
    );
  });
});

test('the trigger removes the messages and the spoken replies', async () => {
  const {uid, replyKey, deleteConversation} = await startConversation();
  await server.callFunction(uid, speakReplyContract, replyKey);
  await deleteConversation();

  await eraseConversation(server.services, {uid, conversationId});

  expect(await listDocumentIds(getUserPath(uid, 'conversations'))).toEqual([]);
});

test('the schedule leaves none of the words behind when the trigger never ran', async () => {
  const {deleteConversation} = await startConversation(
    'I get stage fright. It started at my oboe recital.',
  );
  await deleteConversation();

  await runScheduleAfterDeadline();

  expect(await findDocumentsContaining('oboe')).toEqual([]);
});

test('a turn retried after the erasure does not restore the conversation', async () => {
  const {sendMessage, deleteConversation} = await startConversation();
  await deleteConversation();
  await runScheduleAfterDeadline();

  await expect(sendMessage()).rejects.toMatchObject(NOT_FOUND);
});

test('a conversation erased while a reply is being spoken leaves no file', async () => {
  const {uid, replyKey, deleteConversation} = await startConversation();
  const deletingServer = await createSpeakingServer(async () => {
    await deleteConversation();
    await eraseConversation(server.services, {uid, conversationId});
    return FAKE_RENDER_RESULT;
  });

  await expect(
    deletingServer.callFunction(uid, speakReplyContract, replyKey),
  ).rejects.toMatchObject(NOT_FOUND);

  expect(await listDocumentIds(getUserPath(uid, 'conversations'))).toEqual([]);
});
