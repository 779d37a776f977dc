import {getStatePath, getUserPath} from '@sotto/domain/paths';
import {affirmationSchema} from '@sotto/domain/profile';
import {getFirestore, type Transaction} from 'firebase-admin/firestore';

import {
  readUserContext,
  type TokenContext,
  type UserContext,
} from '../platform/context';
import {readQuery} from '../platform/documents';
import {getRateLimitPath} from '../platform/userRateLimits';
import type {ScriptRequest} from '../scriptGenerator/generateScript';
import {getHeardPassagesPath, readHeardPassageIds} from './heardPassages';

const MAX_USED_AFFIRMATION_COUNT = 20;

const affirmationTextRowSchema = affirmationSchema.pick({text: true});

export interface GenerationContext extends UserContext {
  /** What personalizes a script, besides its intention. */
  accountInputs: Required<
    Pick<ScriptRequest, 'focus' | 'affirmations' | 'heardPassageIds'>
  >;
}

async function readAffirmationTexts(uid: string): Promise<string[]> {
  const affirmations = await readQuery(
    getFirestore()
      .collection(getUserPath(uid, 'affirmations'))
      .orderBy('order')
      .limit(MAX_USED_AFFIRMATION_COUNT),
    affirmationTextRowSchema,
  );
  return affirmations.map(({text}) => text);
}

/** Extends `readUserContext` with all that composing a script reads, in the same round trip. */
export async function readGenerationContext(
  transaction: Transaction,
  tokenContext: TokenContext,
  prefetchPaths: string[],
): Promise<GenerationContext> {
  const {uid} = tokenContext;
  const [context, affirmations] = await Promise.all([
    readUserContext(transaction, tokenContext, [
      getStatePath(uid, 'entitlement'),
      getRateLimitPath(uid, 'generation'),
      getHeardPassagesPath(uid),
      ...prefetchPaths,
    ]),
    readAffirmationTexts(uid),
  ]);
  return {
    ...context,
    accountInputs: {
      focus: context.profile.focus,
      affirmations,
      heardPassageIds: await readHeardPassageIds(transaction, uid),
    },
  };
}
