import {getUserPath} from '@sotto/domain/paths';
import {affirmationSchema} from '@sotto/domain/profile';
import {getFirestore, type Transaction} from 'firebase-admin/firestore';

import {requireMembership} from '../billing/requireMembership';
import type {UserContext} from '../platform/context';
import {readQuery} from '../platform/documents';
import {consumeUserRateLimit} from '../platform/userRateLimits';
import {
  type GeneratedScript,
  generateScript,
  type ScriptRequest,
} from '../scriptGenerator/generateScript';
import {assertContentAllowed} from './assertContentAllowed';
import {readHeardPassageIds} from './heardPassages';

const MAX_USED_AFFIRMATION_COUNT = 20;

type AccountInputs = Required<
  Pick<ScriptRequest, 'focus' | 'affirmations' | 'heardPassageIds'>
>;

/**
 * Checks the membership, counts the call and reads what personalizes a script, in one round
 * trip. It writes, so start the transaction's other reads before awaiting it.
 */
export async function startGeneration(
  transaction: Transaction,
  {uid, profile, nowMs}: UserContext,
): Promise<AccountInputs> {
  const affirmationsQuery = getFirestore()
    .collection(getUserPath(uid, 'affirmations'))
    .orderBy('order')
    .limit(MAX_USED_AFFIRMATION_COUNT);
  const [affirmations, heardPassageIds] = await Promise.all([
    readQuery(affirmationsQuery, affirmationSchema),
    readHeardPassageIds(transaction, uid),
    requireMembership(uid, transaction),
    consumeUserRateLimit(transaction, {uid, nowMs}, 'generation'),
  ]);
  return {
    focus: profile.focus,
    affirmations: affirmations.map(({text}) => text),
    heardPassageIds,
  };
}

export async function generateUnlessRefused(
  request: ScriptRequest,
): Promise<GeneratedScript> {
  const generated = await generateScript(request);
  // The verdict `confirm` gives a script of authored lines, which needs no check-in.
  assertContentAllowed(generated, true);
  return generated;
}
