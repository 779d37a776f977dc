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
import {getPrivatePath} from '@sotto/domain/paths';
import {canWriteJournal} from '@sotto/domain/practice';
import type {LocalDate, ParsedRequest} from '@sotto/domain/schemas';
import {DAY_MS, getLocalDate} from '@sotto/domain/time';
import type {Transaction} from 'firebase-admin/firestore';

import {readEntitlement} from '../billing/readEntitlement';
import {consumeRateLimit} from '../platform/consumeRateLimit';
import type {UserContext} from '../platform/context';
import {
  getReference,
  readDocument,
  runUserTransaction,
} from '../platform/documents';

const RATE_LIMITS = [{maxCount: 50, windowMs: DAY_MS}];

function assertDeliveryDate(deliverOn: LocalDate, today: LocalDate): void {
  if (!createDeliveryDateSchema(today).safeParse(deliverOn).success) {
    throw new AppError(
      'date-out-of-range',
      `deliverOn=${deliverOn} is out of range for today=${today}`,
    );
  }
}

async function assertJournalAccess(
  uid: string,
  transaction: Transaction,
): Promise<void> {
  const entitlement = await readEntitlement(uid, transaction);
  if (!canWriteJournal(entitlement?.status ?? 'none')) {
    throw new AppError('membership-required', `uid=${uid} is in limited mode`);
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
    await assertJournalAccess(uid, transaction);
    await consumeRateLimit(
      transaction,
      getPrivatePath(uid, 'capsuleRateLimit'),
      RATE_LIMITS,
      nowMs,
    );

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
