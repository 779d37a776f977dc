import {getStatePath} from '@sotto/domain/paths';
import {
  clampPracticeDate,
  getReflectionsPath,
  type Reflection,
  reflectionSchema,
  type saveReflectionContract,
} from '@sotto/domain/practice';
import type {CallableResponse} from '@sotto/domain/schemas';

import {assertJournalAccess} from '../billing/assertJournalAccess';
import {readEntitlement} from '../billing/readEntitlement';
import type {UserContext} from '../platform/context';
import {getReference, readDocument} from '../platform/documents';
import {runUserTransaction} from '../platform/transactions';
import {
  consumeUserRateLimit,
  getRateLimitPath,
} from '../platform/userRateLimits';
import {hadProgramAccess} from './hadProgramAccess';
import {recordPractice} from './recordPractice';

/** Stores the text however late it arrives. An edit changes only the answer. */
export async function saveReflection(
  context: UserContext,
  {id, ...reflection}: Reflection,
): Promise<CallableResponse<typeof saveReflectionContract>> {
  const {uid, profile, nowMs} = context;
  const {answer, editedAtMs, programDay} = reflection;
  const path = `${getReflectionsPath(uid)}/${id}`;
  const prefetchPaths = [
    path,
    getStatePath(uid, 'entitlement'),
    getStatePath(uid, 'streak'),
    getRateLimitPath(uid, 'reflection'),
  ];
  await runUserTransaction(
    uid,
    async transaction => {
      const [entitlement, storedReflection] = await Promise.all([
        readEntitlement(uid, transaction),
        readDocument(path, reflectionSchema, transaction),
      ]);
      assertJournalAccess(entitlement);
      if (storedReflection === null) {
        const date = clampPracticeDate(
          reflection.date,
          nowMs,
          profile.timezone,
        );
        const hasAccess = hadProgramAccess(entitlement, date, profile.timezone);
        await recordPractice(
          transaction,
          context,
          date,
          hasAccess ? programDay : null,
        );
        await consumeUserRateLimit(transaction, context, 'reflection');
        transaction.create(getReference(path), {...reflection, date});
      } else if (editedAtMs > storedReflection.editedAtMs) {
        transaction.update(getReference(path), {answer, editedAtMs});
      }
    },
    prefetchPaths,
  );
  return {};
}
