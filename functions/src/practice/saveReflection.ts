import {
  clampPracticeDate,
  getReflectionsPath,
  type Reflection,
  reflectionSchema,
} from '@sotto/domain/practice';

import {assertJournalAccess} from '../billing/assertJournalAccess';
import {readEntitlement} from '../billing/readEntitlement';
import type {UserContext} from '../platform/context';
import {
  getReference,
  readDocument,
  runUserTransaction,
} from '../platform/documents';
import {hadProgramAccess} from './hadProgramAccess';
import {recordPractice} from './recordPractice';

/** Stores the text however late it arrives. An edit changes only the answer. */
export async function saveReflection(
  context: UserContext,
  {id, ...reflection}: Reflection,
): Promise<Record<string, never>> {
  const {uid, profile, nowMs} = context;
  const {answer, editedAtMs, programDay} = reflection;
  const path = `${getReflectionsPath(uid)}/${id}`;
  await runUserTransaction(uid, async transaction => {
    const [entitlement, storedReflection] = await Promise.all([
      readEntitlement(uid, transaction),
      readDocument(path, reflectionSchema, transaction),
    ]);
    assertJournalAccess(entitlement);
    if (storedReflection === null) {
      const date = clampPracticeDate(reflection.date, nowMs, profile.timezone);
      const hasAccess = hadProgramAccess(entitlement, date, profile.timezone);
      await recordPractice(
        transaction,
        context,
        date,
        hasAccess ? programDay : null,
      );
      transaction.create(getReference(path), {...reflection, date});
    } else if (editedAtMs > storedReflection.editedAtMs) {
      transaction.update(getReference(path), {answer, editedAtMs});
    }
  });
  return {};
}
