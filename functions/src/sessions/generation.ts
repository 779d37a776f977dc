import {AppError} from '@sotto/domain/errors';
import {getPrivatePath, getUserPath} from '@sotto/domain/paths';
import {affirmationSchema} from '@sotto/domain/profile';
import {HOUR_MS} from '@sotto/domain/time';
import {getFirestore, type Transaction} from 'firebase-admin/firestore';

import {requireMembership} from '../billing/requireMembership';
import {consumeRateLimit} from '../platform/consumeRateLimit';
import type {UserContext} from '../platform/context';
import {readQuery} from '../platform/documents';
import {
  type GeneratedScript,
  generateScript,
  type ScriptRequest,
} from '../scriptGenerator/generateScript';
import {readHeardPassageIds} from './heardPassages';

const GENERATION_RATE_LIMIT = {maxCount: 60, windowMs: HOUR_MS};
const MAX_AFFIRMATION_COUNT = 20;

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
    .limit(MAX_AFFIRMATION_COUNT);
  const [affirmations, heardPassageIds] = await Promise.all([
    readQuery(affirmationsQuery, affirmationSchema),
    readHeardPassageIds(transaction, uid),
    requireMembership(uid, transaction),
    consumeRateLimit(
      transaction,
      getPrivatePath(uid, 'generationRateLimit'),
      [GENERATION_RATE_LIMIT],
      nowMs,
    ),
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
  if (generated.verdict === 'refuse') {
    const {safetyCategory} = generated;
    throw new AppError(
      'content-refused',
      `The intention was refused with safetyCategory=${safetyCategory}`,
      {safetyCategory},
    );
  }
  return generated;
}
