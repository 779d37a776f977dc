import {randomUUID} from 'node:crypto';

import {
  approveProposalContract,
  declineProposalContract,
  getConversationPath,
  getMessagesPath,
  guideTurnContract,
  speakReplyContract,
} from '@sotto/domain/guide';
import {getStatePath, getUserPath} from '@sotto/domain/paths';
import {getFirestore} from 'firebase-admin/firestore';
import {expect, test} from 'vitest';

import {type AccountOptions, seedAccount} from '../../../dev/seed/seedAccount';
import {countTransactionReads} from '../../../dev/testing/server/countTransactionReads';
import {createTestServer} from '../../../dev/testing/server/createTestServer';
import {seedCallLog} from '../../../dev/testing/server/seedCallLog';
import {readBalance} from '../credits/ledger';
import {getReference} from '../platform/documents';
import {getRateLimitPath} from '../platform/userRateLimits';
import {requireGuideMessage} from './storedMessages';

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

test('a message that gets crisis help is not the conversation’s title', async () => {
  const uid = await seedMember(0);

  await sendMessage(uid, CRISIS_MESSAGE);

  const snapshot = await getReference(
    getConversationPath(uid, conversationId),
  ).get();
  expect(snapshot.get('title')).toBe('Conversation');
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
  await seedCallLog(getRateLimitPath(uid, 'guide'), 19);
  await sendMessage(uid, 'hello');

  await expect(sendMessage(uid, 'hello')).rejects.toMatchObject({
    code: 'rate-limited',
  });
});

test('crisis help is given after the limit on ordinary messages', async () => {
  const uid = await seedMember();
  await seedCallLog(getRateLimitPath(uid, 'guide'), 20);

  const replyKey = await sendMessage(uid, CRISIS_MESSAGE);

  expect(await requireGuideMessage(uid, replyKey)).toMatchObject({
    hasCrisisHelp: true,
  });
});

test('a refused message counts toward the limit on screening', async () => {
  const uid = await seedMember(0, {status: 'none'});
  await seedCallLog(getRateLimitPath(uid, 'guideScreening'), 59);
  await expect(sendMessage(uid, 'hello')).rejects.toMatchObject({
    code: 'membership-required',
  });

  await expect(sendMessage(uid, 'hello')).rejects.toMatchObject({
    code: 'rate-limited',
  });
});

test('a tenth message makes one read in its transaction', async () => {
  const uid = await seedMember(9);

  expect(await countTransactionReads(() => sendMessage(uid, 'hello'))).toBe(1);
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

test('hypnosis for bedtime gets the sleep ending on any theme', async () => {
  const uid = await seedMember();
  await sendMessage(uid, 'make me a hypnosis for confidence at work');
  const proposalKey = await sendMessage(uid, 'something for bedtime');

  await server.callFunction(uid, approveProposalContract, proposalKey);

  expect(await listRows(getUserPath(uid, 'sessions'))).toMatchObject([
    {modality: 'hypnosis', ending: 'sleep'},
  ]);
});

test('a declined proposal cannot be approved', async () => {
  const uid = await seedMember();
  const proposalKey = await sendMessage(uid, SESSION_REQUEST);

  await server.callFunction(uid, declineProposalContract, proposalKey);

  await expect(
    server.callFunction(uid, approveProposalContract, proposalKey),
  ).rejects.toMatchObject({code: 'proposal-closed'});
});

test('of a concurrent Approve and Decline one wins, and only Approve leaves a draft', async () => {
  const uid = await seedMember();
  const proposalKey = await sendMessage(uid, SESSION_REQUEST);

  const [approval, decline] = await Promise.allSettled([
    server.callFunction(uid, approveProposalContract, proposalKey),
    server.callFunction(uid, declineProposalContract, proposalKey),
  ]);

  const drafts = await listRows(getUserPath(uid, 'sessions'));
  expect([approval.status, decline.status, drafts.length]).toBeOneOf([
    ['fulfilled', 'rejected', 1],
    ['rejected', 'fulfilled', 0],
  ]);
});

test('the twenty-first spoken reply in a minute is refused', async () => {
  const uid = await seedMember();
  const replyKey = await sendMessage(uid, 'bye');
  await seedCallLog(getRateLimitPath(uid, 'spokenReply'), 20);

  await expect(
    server.callFunction(uid, speakReplyContract, replyKey),
  ).rejects.toMatchObject({code: 'rate-limited'});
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
