import {
  type Capsule,
  capsuleSchema,
  createDeliveryDateSchema,
  getCapsuleBodyPath,
  getCapsulePath,
  getDeliveryMs,
  type sealCapsuleContract,
} from '@sotto/domain/capsules';
import {AppError} from '@sotto/domain/errors';
import type {LocalDate, ParsedRequest} from '@sotto/domain/schemas';
import {getLocalDate} from '@sotto/domain/time';

import {assertJournalAccess} from '../billing/assertJournalAccess';
import {readEntitlement} from '../billing/readEntitlement';
import type {UserContext} from '../platform/context';
import {getReference, readDocument} from '../platform/documents';
import {runUserTransaction} from '../platform/transactions';
import {consumeUserRateLimit} from '../platform/userRateLimits';

function assertDeliveryDate(deliverOn: LocalDate, today: LocalDate): void {
  if (!createDeliveryDateSchema(today).safeParse(deliverOn).success) {
    throw new AppError(
      'date-out-of-range',
      `deliverOn=${deliverOn} is out of range for today=${today}`,
    );
  }
}

export function sealCapsule(
  {uid, profile, nowMs}: UserContext,
  {
    capsuleId,
    title,
    deliverOn,
    encryptedBody,
  }: ParsedRequest<typeof sealCapsuleContract>,
): Promise<Capsule> {
  const path = getCapsulePath(uid, capsuleId);
  const sealedOn = getLocalDate(nowMs, profile.timezone);
  return runUserTransaction(uid, async transaction => {
    const storedCapsule = await readDocument(path, capsuleSchema, transaction);
    if (storedCapsule) {
      return storedCapsule;
    }
    assertDeliveryDate(deliverOn, sealedOn);
    assertJournalAccess(await readEntitlement(uid, transaction));
    await consumeUserRateLimit(transaction, {uid, nowMs}, 'capsule');

    const fields = {title, sealedOn, deliverOn, status: 'sealed'} as const;
    transaction.create(getReference(path), {
      ...fields,
      createdAt: new Date(nowMs),
      dueAt: new Date(getDeliveryMs(deliverOn, profile.timezone)),
    });
    transaction.create(
      getReference(getCapsuleBodyPath(uid, capsuleId)),
      encryptedBody,
    );
    return {id: capsuleId, ...fields};
  });
}
