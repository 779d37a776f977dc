import {
  applyDueDelivery,
  capsuleSchema,
  type EncryptedBody,
  encryptedBodySchema,
  getCapsuleBodyPath,
  getCapsulePath,
} from '@sotto/domain/capsules';
import {AppError} from '@sotto/domain/errors';
import {FieldValue} from 'firebase-admin/firestore';

import type {UserContext} from '../platform/context';
import {getReference, readDocument} from '../platform/documents';
import {runUserTransaction} from '../platform/transactions';

/** Does not wait for deliverCapsules, because a local notification can precede its next run. */
export function openCapsule(
  {uid, profile, nowMs}: UserContext,
  {capsuleId}: {capsuleId: string},
): Promise<EncryptedBody> {
  const path = getCapsulePath(uid, capsuleId);
  return runUserTransaction(uid, async transaction => {
    const [capsule, encryptedBody] = await Promise.all([
      readDocument(path, capsuleSchema, transaction),
      readDocument(
        getCapsuleBodyPath(uid, capsuleId),
        encryptedBodySchema,
        transaction,
      ),
    ]);
    if (!capsule || !encryptedBody) {
      throw new AppError('not-found', `capsuleId=${capsuleId} does not exist`);
    }
    if (
      applyDueDelivery(capsule, nowMs, profile.timezone).status === 'sealed'
    ) {
      throw new AppError(
        'capsule-sealed',
        `capsuleId=${capsuleId} is sealed until deliverOn=${capsule.deliverOn}`,
      );
    }
    transaction.update(getReference(path), {
      status: 'opened',
      dueAt: FieldValue.delete(),
    });
    return encryptedBody;
  });
}
