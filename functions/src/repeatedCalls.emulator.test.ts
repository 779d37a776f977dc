import {guideTurnContract} from '@sotto/domain/guide';
import {getUserPath} from '@sotto/domain/paths';
import {startProgramContract} from '@sotto/domain/practice';
import {getSessionPath} from '@sotto/domain/sessions';
import {expect, test} from 'vitest';

import {seedAccount} from '../../dev/seed/seedAccount';
import {seedCapsule} from '../../dev/seed/seedCapsule';
import {seedSession} from '../../dev/seed/seedSession';
import {purchaseTrial} from '../../dev/testing/server/billingSteps';
import {createTestClone} from '../../dev/testing/server/createTestClone';
import {createTestServer} from '../../dev/testing/server/createTestServer';
import {readDescendants} from '../../dev/testing/server/readDescendants';
import {FAKE_RENDER_RESULT} from '../../dev/testing/server/sessionTestSupport';
import {
  SESSION_ID,
  VALID_REQUESTS,
} from '../../dev/testing/server/validRequests';
import {getReference} from './platform/documents';

/** These refuse a repeat or need a mailed code. Their own tests repeat them. */
const EXCLUDED_NAMES = ['requestCode', 'verifyCode', 'deleteAccount'];

const server = await createTestServer({
  speechSynthesizer: {
    ...(await createTestServer()).services.speechSynthesizer,
    speakText: async () => FAKE_RENDER_RESULT,
  },
});

async function requestProposal(uid: string) {
  const {replyId} = await server.callFunction(uid, guideTurnContract, {
    conversationId: 'conversation',
    messageId: 'message',
    text: 'make me a 10 min sleep meditation',
  });
  return {messageId: replyId};
}

function startProgram(uid: string) {
  return server.callFunction(uid, startProgramContract, {
    enrollmentId: 'enrollment',
    focus: 'I want to speak up in meetings.',
  });
}

async function addDeliveredCapsule(uid: string) {
  await seedCapsule(uid, {id: 'capsule', status: 'delivered'});
}

/** By callable: stores what its request names, and returns any fields of the request to replace. */
const SETUPS: Record<string, (uid: string) => Promise<object | void>> = {
  approveProposal: requestProposal,
  declineProposal: requestProposal,
  speakReply: requestProposal,
  reportContent: requestProposal,
  deleteConversation: requestProposal,
  draftProgramSession: startProgram,
  completeProgramDay: startProgram,
  openCapsule: addDeliveredCapsule,
  deleteCapsule: addDeliveredCapsule,
  validateReceipt: async () => ({receipt: await purchaseTrial()}),
  deleteVoiceClone: uid => createTestClone(server, uid).enroll(),
  async rateSession(uid) {
    await getReference(getSessionPath(uid, SESSION_ID)).update({
      modality: 'eft',
      status: 'ready',
    });
  },
};

/** Leaves out the rate limits, which may count a repeat. */
async function readAccountData(uid: string) {
  const snapshots = await readDescendants(getReference(getUserPath(uid)));
  return snapshots
    .filter(({id}) => !id.endsWith('RateLimit'))
    .map(snapshot => [snapshot.ref.path, snapshot.data()]);
}

test.each(VALID_REQUESTS.filter(({name}) => !EXCLUDED_NAMES.includes(name)))(
  'a repeated $name stores and charges nothing more',
  async ({name, contract, request}) => {
    const {uid} = await seedAccount();
    await seedSession(uid, {id: SESSION_ID});
    const body = {...(request as object), ...(await SETUPS[name]?.(uid))};
    await server.callFunction(uid, contract, body);
    const expectedData = await readAccountData(uid);

    await server.callFunction(uid, contract, body);

    expect(await readAccountData(uid)).toEqual(expectedData);
  },
);
