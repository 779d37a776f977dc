import {
  clampPracticeDate,
  getReflectionsPath,
  type Reflection,
  reflectionSchema,
} from '@sotto/domain/practice';

import type {UserContext} from '../platform/context';
import {
  getReference,
  readDocument,
  runUserTransaction,
} from '../platform/documents';
import {hadProgramAccess, recordPractice} from './recordPractice';

/** Stores the text whatever the membership and however late it arrives. An edit changes only the answer. */
export async function saveReflection(
  context: UserContext,
  {id, ...reflection}: Reflection,
): Promise<Record<string, never>> {
  const {uid, profile, nowMs} = context;
  const {answer, editedAtMs, programDay} = reflection;
  const path = `${getReflectionsPath(uid)}/${id}`;
  await runUserTransaction(uid, async transaction => {
    const storedReflection = await readDocument(
      path,
      reflectionSchema,
      transaction,
    );
    if (storedReflection === null) {
      const date = clampPracticeDate(reflection.date, nowMs, profile.timezone);
      const hasAccess = await hadProgramAccess(transaction, context, date);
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
