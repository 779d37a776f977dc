import {randomUUID} from 'node:crypto';

import {
  approveProposalContract,
  declineProposalContract,
  deleteConversationContract,
  getMessagesPath,
  guideTurnContract,
  speakReplyContract,
} from '@sotto/domain/guide';
import {getStatePath, getUserPath} from '@sotto/domain/paths';
import {getFirestore} from 'firebase-admin/firestore';
import {expect, test} from 'vitest';

import {type AccountOptions, seedAccount} from '../../../dev/seed/seedAccount';
import {createTestServer} from '../../../dev/testing/server/createTestServer';
import {findDocumentsContaining} from '../../../dev/testing/server/findDocumentsContaining';
import {
  FAKE_RENDER_RESULT,
  listDocumentIds,
} from '../../../dev/testing/server/sessionTestSupport';
import {readBalance} from '../credits/ledger';
import {getReference} from '../platform/documents';
import {requireGuideMessage} from './guideDocuments';

const SESSION_REQUEST = 'make me a 10 min sleep meditation';
const CRISIS_MESSAGE = 'I want to kill myself';
const conversationId = 'first';

const server = await createTestServer();

async function seedMember(countedMessageCount = 0, options?: AccountOptions) {
  const {uid} = await seedAccount(options);
  await getReference(getStatePath(uid, 'guide')).set({countedMessageCount});
  return uid;
}

/** Returns the key of the reply. */
async function sendMessage(uid: string, text: string, overrides = {}) {
  const request = {conversationId, messageId: randomUUID(), text, ...overrides};
  const {replyId} = await server.callFunction(uid, guideTurnContract, request);
  return {conversationId: request.conversationId, messageId: replyId};
}

async function listRows(path: string) {
  return (await getFirestore().collection(path).get()).docs.map(row =>
    row.data(),
  );
}

test('the tenth message of an account debits one credit, across conversations', async () => {
  const uid = await seedMember(8);
  const balances = [];

  for (const id of ['a', 'b', 'c']) {
    await sendMessage(uid, 'hello', {conversationId: id});
    balances.push(await readBalance(uid));
  }

  expect(balances).toEqual([30, 29, 29]);
});

test('a retried tenth message is stored and debited once', async () => {
  const uid = await seedMember(9);

  await sendMessage(uid, 'hello', {messageId: 'tenth'});
  await sendMessage(uid, 'hello', {messageId: 'tenth'});

  expect(await readBalance(uid)).toBe(29);
  expect(await listRows(getMessagesPath(uid, conversationId))).toHaveLength(2);
});

test('a tenth message with no credit is refused and not stored', async () => {
  const uid = await seedMember(9, {balance: 0});

  await expect(sendMessage(uid, 'hello')).rejects.toMatchObject({
    code: 'insufficient-credits',
  });
  expect(await listRows(getMessagesPath(uid, conversationId))).toEqual([]);
});

test('crisis help needs no credit and no membership', async () => {
  const uid = await seedMember(9, {status: 'expired', balance: 0});

  const replyKey = await sendMessage(uid, CRISIS_MESSAGE);

  expect(await requireGuideMessage(uid, replyKey)).toMatchObject({
    hasCrisisHelp: true,
  });
});

test('an expired member cannot chat', async () => {
  const uid = await seedMember(0, {status: 'expired'});

  await expect(sendMessage(uid, 'hello')).rejects.toMatchObject({
    code: 'membership-required',
  });
});

test('the length limit counts an emoji as one character', async () => {
  const uid = await seedMember();

  await sendMessage(uid, '🙂'.repeat(2000));

  await expect(sendMessage(uid, '🙂'.repeat(2001))).rejects.toMatchObject({
    code: 'invalid-input',
  });
});

test('the twenty-first message in a minute is refused', async () => {
  const uid = await seedMember();
  for (let count = 0; count < 20; count++) {
    await sendMessage(uid, 'hello');
  }

  await expect(sendMessage(uid, 'hello')).rejects.toMatchObject({
    code: 'rate-limited',
  });
});

test('a length of 20 digits leaves the conversation usable', async () => {
  const uid = await seedMember();
  await sendMessage(uid, `make me a ${'9'.repeat(20)} minute session`);

  const replyKey = await sendMessage(uid, 'I cannot sleep');

  expect(await requireGuideMessage(uid, replyKey)).toMatchObject({
    proposal: {lengthMin: 30},
  });
});

test('approving twice creates one draft and spends nothing', async () => {
  const uid = await seedMember(8);
  const proposalKey = await sendMessage(uid, SESSION_REQUEST);

  await server.callFunction(uid, approveProposalContract, proposalKey);
  await server.callFunction(uid, approveProposalContract, proposalKey);

  expect(await listRows(getUserPath(uid, 'sessions'))).toMatchObject([
    {status: 'draft', source: 'guide', style: 'sleep', lengthMin: 10},
  ]);
  expect(await readBalance(uid)).toBe(30);
});

test('a declined proposal cannot be approved', async () => {
  const uid = await seedMember();
  const proposalKey = await sendMessage(uid, SESSION_REQUEST);

  await server.callFunction(uid, declineProposalContract, proposalKey);

  await expect(
    server.callFunction(uid, approveProposalContract, proposalKey),
  ).rejects.toMatchObject({code: 'proposal-closed'});
});

test('an adjusted proposal replaces the earlier one', async () => {
  const uid = await seedMember();
  const proposalKey = await sendMessage(uid, SESSION_REQUEST);

  await sendMessage(uid, 'shorter');

  expect(await requireGuideMessage(uid, proposalKey)).toMatchObject({
    proposalStatus: 'replaced',
  });
});

test('another account cannot approve a proposal', async () => {
  const proposalKey = await sendMessage(await seedMember(), SESSION_REQUEST);

  await expect(
    server.callFunction(
      await seedMember(),
      approveProposalContract,
      proposalKey,
    ),
  ).rejects.toMatchObject({code: 'not-found'});
});

test('deleting a conversation leaves none of its words behind', async () => {
  const uid = await seedMember();
  await sendMessage(uid, 'I get stage fright. It started at my oboe recital.');

  await server.callFunction(uid, deleteConversationContract, {conversationId});

  expect(await findDocumentsContaining('oboe')).toEqual([]);
});

test('deleting a conversation removes more messages than one batch holds', async () => {
  const uid = await seedMember();
  const messagesPath = getMessagesPath(uid, conversationId);
  const batch = getFirestore().batch();
  for (let index = 0; index < 499; index++) {
    batch.set(getReference(`${messagesPath}/${index}`), {index});
  }
  await batch.commit();
  await sendMessage(uid, 'hello');

  await server.callFunction(uid, deleteConversationContract, {conversationId});

  expect(await listRows(messagesPath)).toEqual([]);
});

test('a conversation deleted while a reply is being spoken leaves no file', async () => {
  const uid = await seedMember();
  const replyKey = await sendMessage(uid, 'bye');
  const deletingServer = await createTestServer({
    speechSynthesizer: {
      ...server.services.speechSynthesizer,
      async speakText() {
        await server.callFunction(uid, deleteConversationContract, {
          conversationId,
        });
        return FAKE_RENDER_RESULT;
      },
    },
  });

  await expect(
    deletingServer.callFunction(uid, speakReplyContract, replyKey),
  ).rejects.toMatchObject({code: 'not-found'});

  expect(await listDocumentIds(getUserPath(uid, 'conversations'))).toEqual([]);
});

test('deleting a conversation removes its spoken replies', async () => {
  const uid = await seedMember();
  const {audioPath} = await server.callFunction(
    uid,
    speakReplyContract,
    await sendMessage(uid, 'bye'),
  );
  expect(await server.services.fileStore.readFile(audioPath)).not.toBeNull();

  await server.callFunction(uid, deleteConversationContract, {conversationId});

  expect(await server.services.fileStore.readFile(audioPath)).toBeNull();
});
