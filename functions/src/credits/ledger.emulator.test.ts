import {ledgerEntrySchema} from '@sotto/domain/credits';
import {MEMBERSHIP_PRODUCT_ID, type Receipt} from '@sotto/domain/entitlement';
import {hasErrorCode} from '@sotto/domain/errors';
import {getUserPath} from '@sotto/domain/paths';
import {
  approveSessionContract,
  type Session,
  sessionSchema,
} from '@sotto/domain/sessions';
import fc from 'fast-check';
import {getFirestore} from 'firebase-admin/firestore';
import {assert, expect, test} from 'vitest';

import {listPeriods} from '../../../dev/billing/fakeSubscription';
import {updateServerSettings} from '../../../dev/functions/serverSettings';
import {getFakeStoreState} from '../../../dev/launcher/actions/getFakeStoreState';
import {SAMPLE_SCRIPTS} from '../../../dev/seed/sampleScripts';
import {seedAccount} from '../../../dev/seed/seedAccount';
import {seedSession} from '../../../dev/seed/seedSession';
import {
  advanceDays,
  connectStore,
  submitReceipt,
} from '../../../dev/testing/server/billingSteps';
import {createTestServer} from '../../../dev/testing/server/createTestServer';
import {releaseReceipts} from '../billing/releaseReceipts';
import {readQuery} from '../platform/documents';
import {renderSession} from '../sessions/render/renderSession';
import {readBalance} from './ledger';

const server = await createTestServer();

function readSessions(uid: string) {
  const sessions = getFirestore().collection(getUserPath(uid, 'sessions'));
  return readQuery(sessions.orderBy('createdAt'), sessionSchema);
}

async function requestApproval(
  uid: string,
  session: Session,
  attemptNumber: number,
) {
  try {
    await server.callFunction(uid, approveSessionContract, {
      sessionId: session.id,
      script: SAMPLE_SCRIPTS[session.modality],
      attemptNumber,
    });
  } catch (error) {
    if (!hasErrorCode(error, 'insufficient-credits', 'membership-required')) {
      throw error;
    }
  }
}

async function approveNewSession(uid: string, lengthMin: number) {
  await requestApproval(
    uid,
    await seedSession(uid, {modality: 'subliminal', lengthMin}),
    1,
  );
}

async function submitIssuedReceipt(uid: string, receipt: Receipt | null) {
  assert(receipt, 'The fake store issued no receipt');
  await submitReceipt(server, uid, receipt);
}

const STEPS = {
  purchase: async (uid: string) =>
    submitIssuedReceipt(
      uid,
      await connectStore(uid).purchase(MEMBERSHIP_PRODUCT_ID),
    ),
  restore: async (uid: string) =>
    submitIssuedReceipt(uid, await connectStore(uid).restore()),
  failRenewals: (uid: string) =>
    connectStore(uid).updateSubscription('failing'),
  cancelRenewal: (uid: string) =>
    connectStore(uid).updateSubscription('cancelled'),
  advance8Days: () => advanceDays(server, 8),
  advance32Days: () => advanceDays(server, 32),
  approveShortSession: (uid: string) => approveNewSession(uid, 20),
  // Together these cost more than the trial grants.
  async approveLongSessions(uid: string) {
    for (const lengthMin of [60, 60, 45]) {
      await approveNewSession(uid, lengthMin);
    }
  },
  async repeatApprovals(uid: string) {
    for (const session of await readSessions(uid)) {
      await requestApproval(uid, session, Math.max(session.attemptNumber, 1));
    }
  },
  // Includes attempts that have already ended, as a trigger that is delivered twice does.
  async failRenders(uid: string) {
    for (const {id: sessionId, attemptNumber} of await readSessions(uid)) {
      await renderSession(await server.createContext(), {
        uid,
        sessionId,
        attemptNumber,
      });
    }
  },
  async retryFailedSessions(uid: string) {
    for (const session of await readSessions(uid)) {
      if (session.status === 'failed') {
        await requestApproval(uid, session, session.attemptNumber + 1);
      }
    }
  },
};
type StepName = keyof typeof STEPS;

/** With equal weights, few sequences would reach a retry or an empty balance. */
const STEP_WEIGHTS: Partial<Record<StepName, number>> = {
  purchase: 2,
  approveLongSessions: 2,
  failRenders: 2,
  retryFailedSessions: 3,
};

function sumValues(values: number[]) {
  return values.reduce((total, value) => total + value, 0);
}

/** What the store's periods and the sessions' attempts imply, with no use of the ledger. */
async function calculateExpectedTotals(uid: string) {
  const {accountSubscription, nowMs} = await getFakeStoreState({
    uid,
    deviceTransactionId: null,
  });
  const periods = accountSubscription
    ? listPeriods(accountSubscription, nowMs)
    : [];
  const sessions = await readSessions(uid);
  const debited = sumValues(
    sessions.map(session => session.attemptNumber * session.creditCost),
  );
  const rendering = sessions.filter(({status}) => status === 'rendering');
  return {
    granted: sumValues(periods.map(({isTrial}) => (isTrial ? 30 : 100))),
    debited,
    refunded: debited - sumValues(rendering.map(({creditCost}) => creditCost)),
  };
}

async function assertInvariants(uid: string) {
  const entries = await readQuery(
    getFirestore().collection(getUserPath(uid, 'ledger')),
    ledgerEntrySchema,
  );
  const sumCredits = (reason: string) =>
    sumValues(
      entries
        .filter(entry => entry.reason === reason)
        .map(({delta}) => Math.abs(delta)),
    );
  const balance = await readBalance(uid);

  expect(balance).toBe(sumValues(entries.map(({delta}) => delta)));
  expect(balance).toBeGreaterThanOrEqual(0);
  expect({
    granted: sumCredits('grant'),
    debited: sumCredits('session'),
    refunded: sumCredits('refund'),
  }).toEqual(await calculateExpectedTotals(uid));
}

test('the balance equals the ledger, is never negative, and no grant or refund repeats', async () => {
  await updateServerSettings({isRenderFailing: true});
  const stepName = fc.oneof(
    ...(Object.keys(STEPS) as StepName[]).map(name => ({
      arbitrary: fc.constant(name),
      weight: STEP_WEIGHTS[name] ?? 1,
    })),
  );

  await fc.assert(
    fc.asyncProperty(
      fc.array(stepName, {minLength: 15, maxLength: 25}),
      async stepNames => {
        const {uid} = await seedAccount({status: 'none'});
        for (const name of ['purchase', ...stepNames] as const) {
          await STEPS[name](uid);
          await assertInvariants(uid);
        }
        // Later runs would otherwise keep renewing this account.
        await releaseReceipts(uid);
      },
    ),
    {seed: 6, numRuns: 8, unbiased: true},
  );
});
